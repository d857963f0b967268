import { expect, test } from 'vitest';
import { after, DAY } from '../core/clock';
import { VENUES } from './city/venues';
import { planDemo } from '.';

const MORNING = new Date('2027-03-05T18:00:00Z');

const dueKeys = (now) =>
  planDemo(now)
    .filter(({ at }) => at <= now)
    .map(({ key }) => key);

test.each([0, 1, 2, 3, 4, 5, 6, 7, 8])('a first start on day %i fills the city', (day) => {
  const keys = dueKeys(after(MORNING, day * DAY));
  const count = (pattern) => keys.filter((key) => pattern.test(key)).length;
  expect(new Set(keys).size).toBe(keys.length);
  expect(VENUES.length).toBeGreaterThanOrEqual(30);
  expect(count(/^event /)).toBeGreaterThanOrEqual(40);
  expect(count(/^(fresh )?post /)).toBeGreaterThanOrEqual(150);
  expect(count(/^gallery /)).toBeGreaterThanOrEqual(20);
});

test('the next day adds its own night and keeps the venues', () => {
  const done = new Set(dueKeys(MORNING));
  const added = dueKeys(after(MORNING, DAY)).filter((key) => !done.has(key));
  expect(added).toEqual(expect.arrayContaining(['event 2027-03-06 1', 'event 2027-03-27 0']));
  expect(added).not.toContain(VENUES[0].name);
});
