import { describe, expect, test } from 'vitest';
import { normaliseTime, weekdays } from './hours';
import { openingAt } from './opening';

const at = (instant, hours, more = {}) =>
  openingAt(
    { hours, hourExceptions: [], timeZone: 'Europe/London', temporarilyClosed: false, ...more },
    new Date(instant),
  );

const from = (open, close) => [{ open, close }];

describe('Friday 22:00–04:00, Saturday closed', () => {
  const hours = { fri: from('22:00', '04:00') };

  test('is open on Saturday at 01:30, which is still Friday night', () => {
    expect(at('2027-01-09T01:30Z', hours)).toEqual({
      state: 'open',
      changesAt: '2027-01-09T04:00:00.000Z',
      closedTonight: false,
      night: '2027-01-08',
    });
  });

  test('is closed on Friday at 01:30, and for the rest of that night', () => {
    expect(at('2027-01-08T01:30Z', hours)).toMatchObject({
      state: 'closed',
      changesAt: '2027-01-08T22:00:00.000Z',
      closedTonight: true,
    });
  });

  test('on Friday afternoon it is closed, but not for the night', () => {
    expect(at('2027-01-08T15:00Z', hours)).toMatchObject({ state: 'closed', closedTonight: false });
  });

  test("an exception replaces its own date's openings, not the end of the night before", () => {
    const closedOn = (date) => ({ hourExceptions: [{ date, intervals: [] }] });
    expect(at('2027-01-09T01:30Z', hours, closedOn('2027-01-09')).state).toBe('open');
    expect(at('2027-01-09T01:30Z', hours, closedOn('2027-01-08'))).toMatchObject({
      state: 'closed',
      changesAt: '2027-01-15T22:00:00.000Z',
    });
  });

  test('temporarily closed outranks the hours', () => {
    const { state } = at('2027-01-09T01:30Z', hours, { temporarilyClosed: true });
    expect(state).toBe('temporarily_closed');
  });
});

test.each(['23:59:30', '06:00:00'])('open all day reads as such at %s', (time) => {
  const hours = Object.fromEntries(weekdays.map((day) => [day, from('00:00', '00:00')]));
  expect(at(`2027-01-08T${time}Z`, hours)).toMatchObject({
    state: 'open_all_day',
    changesAt: null,
  });
});

test('openings that touch are one stretch', () => {
  const hours = { fri: from('18:00', '00:00'), sat: from('00:00', '03:00') };
  expect(at('2027-01-08T23:30Z', hours).changesAt).toBe('2027-01-09T03:00:00.000Z');
});

test('no hours means unknown, with no warning about tonight', () => {
  expect(at('2027-01-08T23:30Z', { mon: [] })).toMatchObject({
    state: 'unknown',
    closedTonight: false,
  });
});

describe('when the clocks change in London', () => {
  test('22:00–04:00 on 27 March 2027 closes at 03:00 UTC, after five hours', () => {
    const { changesAt } = at('2027-03-27T22:00Z', { sat: from('22:00', '04:00') });
    expect(changesAt).toBe('2027-03-28T03:00:00.000Z');
  });

  test('a closing time that is skipped takes effect at the jump', () => {
    const { changesAt } = at('2027-03-27T22:00Z', { sat: from('22:00', '01:30') });
    expect(changesAt).toBe('2027-03-28T01:00:00.000Z');
  });

  test('a venue that has closed does not reopen for the repeated hour', () => {
    const hours = { sat: from('22:00', '01:30') };
    expect(at('2027-10-31T00:15Z', hours).changesAt).toBe('2027-10-31T00:30:00.000Z');
    expect(at('2027-10-31T01:15Z', hours).state).toBe('closed');
  });
});

test.each([
  ['9:30', '09:30'],
  ['2200', '22:00'],
  [' 10 PM ', '22:00'],
  ['12am', '00:00'],
  ['24:00', '00:00'],
  ['٢٢:٣٠', '22:30'],
  ['24:30', null],
  ['13pm', null],
  ['9:75', null],
])('the time %j is read as %j', (typed, time) => {
  expect(normaliseTime(typed)).toBe(time);
});
