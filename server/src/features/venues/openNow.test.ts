import { weekdays } from '@nightlife/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { signUpOrganiser } from '../../../test/builders/accounts';
import { createVenue, SAN_FRANCISCO } from '../../../test/builders/venues';
import { startTestServer } from '../../../test/testServer';
import { DAY, MINUTE } from '../../core/clock';

const server = await startTestServer();

/** Each is the day before a change of clocks, where the zone has them. */
const EVES = [
  ['Europe/London', '2027-03-27'],
  ['Europe/London', '2027-10-30'],
  ['America/Los_Angeles', '2027-03-13'],
  ['America/St_Johns', '2027-11-06'],
  ['America/Santiago', '2027-04-03'],
  ['Australia/Lord_Howe', '2027-04-03'],
  ['Pacific/Chatham', '2027-09-25'],
  ['Asia/Kathmandu', '2027-12-31'],
];

/** What a clock on the wall shows at each minute of four days, from the day before the eve. */
function wallClock(timeZone, eve) {
  const format = new Intl.DateTimeFormat('sv', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  return Array.from({ length: 4 * 24 * 60 }, (_, minute) => {
    const instant = Date.parse(eve) - DAY + minute * MINUTE;
    return { instant, shows: format.format(instant) };
  });
}

const dateAfter = (date, days) =>
  new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);

/** The plain model: a door is open once the clock has shown its opening time and not yet its close. */
function openByMinute({ hours, hourExceptions }, clock, eve) {
  const openings = [-3, -2, -1, 0, 1, 2, 3].flatMap((days) => {
    const date = dateAfter(eve, days);
    const weekday = weekdays[(new Date(date).getUTCDay() + 6) % 7];
    const intervals = hourExceptions.find((it) => it.date === date)?.intervals ?? hours[weekday];
    return intervals.map(({ open, close }) => [
      `${date} ${open}`,
      `${close > open ? date : dateAfter(date, 1)} ${close}`,
    ]);
  });
  let latest = '';
  return clock.map(({ shows }) => {
    if (shows > latest) latest = shows;
    return openings.some(([open, close]) => open <= latest && latest < close);
  });
}

const time = fc
  .tuple(
    fc.constantFrom('00', '01', '02', '03', '06', '12', '22', '23'),
    fc.constantFrom('00', '30', '59'),
  )
  .map((parts) => parts.join(':'));
const intervals = fc.array(fc.record({ open: time, close: time }), { maxLength: 2 });

const scheduleAround = (eve) =>
  fc.record({
    hours: fc.record(Object.fromEntries(weekdays.map((day) => [day, intervals]))),
    hourExceptions: fc.uniqueArray(
      fc.record({ date: fc.integer({ min: -2, max: 2 }).map((n) => dateAfter(eve, n)), intervals }),
      { maxLength: 2, selector: ({ date }) => date },
    ),
  });

test.each(EVES)(
  '"open now" agrees with a minute-by-minute model in %s around %s',
  async (timeZone, eve) => {
    const seed = Date.parse(eve) / DAY + timeZone.length;
    const place = {
      ...SAN_FRANCISCO,
      lng: EVES.findIndex((it) => it.join() === `${timeZone},${eve}`),
    };
    const clock = wallClock(timeZone, eve);
    server.clock.stopAt(new Date(clock[0].instant));
    const asker = await signUpOrganiser(server);
    const models = new Map();
    for (const schedule of fc.sample(scheduleAround(eve), { seed, numRuns: 12 })) {
      const { id } = await createVenue(asker, { ...place, ...schedule, timeZone });
      models.set(id, openByMinute(schedule, clock, eve));
    }

    const tick = (minute) => Date.parse(`${clock[minute].shows}Z`) - clock[minute].instant;
    const change = Math.max(
      2000,
      clock.findIndex((_, minute) => tick(minute) !== tick(0)),
    );
    const nearChange = [-61, -31, -30, -1, 0, 1, 29, 30, 59, 60].map((by) => change + by);
    const anyTime = fc.sample(fc.noBias(fc.nat(3 * 24 * 60)), { seed, numRuns: 10 });

    for (const minute of [...nearChange, ...anyTime]) {
      server.clock.stopAt(new Date(clock[minute].instant + 30_000));
      const list = async (openNow) =>
        (await asker.api.listVenues({ query: { ...place, openNow } })).items;
      const expected = [...models.keys()].filter((id) => models.get(id)[minute]).sort();
      expect((await list(true)).map(({ id }) => id).sort()).toEqual(expected);

      for (const { id, openNow, opening } of await list(false)) {
        const model = models.get(id);
        expect(openNow).toBe(model[minute]);
        const flip = model.indexOf(!openNow, minute);
        if (flip >= 0) expect(Date.parse(opening.changesAt)).toBe(clock[flip].instant);
      }
    }
  },
);
