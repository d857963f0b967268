import { formatAgo, formatCount, formatDateTime, formatDuration, formatSpan } from './format';

const MINUTE = 60_000;
const now = new Date('2027-03-06T04:00:00Z');

test('counts are shortened and never rounded up', () => {
  const counts = [0, 999, 1000, 1299, 9999, 34_900, 999_999, 1_250_000];
  expect(counts.map(formatCount)).toEqual([
    '0',
    '999',
    '1K',
    '1.2K',
    '9.9K',
    '34K',
    '999K',
    '1.2M',
  ]);
});

test('an age is one unit, and a time just ahead of this clock is now', () => {
  const ages = [-1, 0.9, 5, 179, 2880].map((minutes) =>
    formatAgo(new Date(+now - minutes * MINUTE), now),
  );
  expect(ages).toEqual(['now', 'now', '5m', '2h', '2d']);
});

test('time left never reads as none while there is some', () => {
  expect([1, 59.5 * MINUTE, 125 * MINUTE, 3000 * MINUTE].map(formatSpan)).toEqual([
    '1m',
    '1h',
    '2h 5m',
    '2d',
  ]);
  expect([59_600, 65_000].map(formatDuration)).toEqual(['1:00', '1:05']);
});

test('an instant shows in the zone that is asked for', () => {
  expect(formatDateTime(now, 'America/Los_Angeles')).toMatch(/^Fri, Mar 5 · 8:00\sPM$/);
  expect(formatDateTime(now, 'Europe/London')).toMatch(/^Sat, Mar 6 · 4:00\sAM$/);
});
