import { feedRows, withOwnComments, withSuggestions } from './feedRows';
import { isRightToLeft, splitLinks } from './postText';

const NOW = new Date('2027-03-10T00:00:00Z');
const post = (id, section, day) => ({
  id,
  section,
  author: {},
  createdAt: `2027-03-0${day}T00:00:00.000Z`,
});
const ids = (rows) => rows.map(({ id }) => id).join(' ');

const posts = [
  post('new', 'following', 9),
  post('old', 'following', 1),
  post('a', 'nearby', 9),
  post('b', 'nearby', 8),
];

test('markers stand where followed posts pass a week and where nearby ones begin', () => {
  expect(ids(feedRows([], posts, 'all', NOW))).toBe('new caughtUp old nearby a b');
  expect(ids(withSuggestions(feedRows([], posts.slice(2), 'all', NOW)))).toBe(
    'nearby a suggestions b',
  );
});

test('a pinned post shows once, on top', () => {
  expect(ids(feedRows([posts[2]], posts, 'all', NOW))).toBe('a new caughtUp old nearby b');
});

test('a new reply joins the end of its thread, and shows once when its page arrives', () => {
  const loaded = [{ id: 'a' }, { id: 'a1', parentId: 'a' }, { id: 'b' }];
  const own = [{ id: 'c' }, { id: 'a2', parentId: 'a' }, { id: 'b' }];
  expect(ids(withOwnComments(loaded, own))).toBe('a a1 a2 b c');
});

test.each([
  ['See example.com/menu.', ['https://example.com/menu']],
  ['(http://example.com/a?b=1)', ['http://example.com/a?b=1']],
  ['javascript:alert(1) file:///etc/a.txt sam@example.com 10.30pm', []],
])('the links in %s', (text, urls) => {
  const parts = splitLinks(text);
  expect(parts.flatMap(({ url }) => url ?? [])).toEqual(urls);
  expect(parts.map((part) => part.text).join('')).toBe(text);
});

test('the first letter sets the direction', () => {
  expect(['🎉 22:00 مرحبا DJ', 'שלום', 'DJ مرحبا', '🎉'].map(isRightToLeft)).toEqual([
    true,
    true,
    false,
    false,
  ]);
});
