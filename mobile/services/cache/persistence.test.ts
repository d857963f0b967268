import { serializeCache } from './persistence';

const query = (key, data, dataUpdatedAt, meta?) => ({
  queryKey: [key],
  meta,
  state: { data, dataUpdatedAt },
});
const stored = (...queries) =>
  JSON.parse(serializeCache({ clientState: { queries } })).clientState.queries;

test('a list keeps its first page unless it asks for more, so a launch makes one request', () => {
  const data = { pages: [1, 2, 3], pageParams: [null, 'b', 'c'] };
  const kept = stored(query('feed', data, 2), query('gallery', data, 1, { persistPages: 2 }));
  expect(kept.map(({ state }) => state.data.pages)).toEqual([[1], [1, 2]]);
});

test('past the size limit the oldest queries go', () => {
  const large = 'x'.repeat(400_000);
  const kept = stored(query('old', large, 1), query('new', large, 3), query('middle', large, 2));
  expect(kept.map(({ queryKey }) => queryKey[0])).toEqual(['new', 'middle']);
});
