import { beforeEach, describe, expect, test } from 'vitest';
import { deactivate, reactivate, signUp, signUpOrganiser } from '../../../test/builders/accounts';
import { cancelEvent, createEvent, editEvent, seeEvent } from '../../../test/builders/events';
import { createVenue } from '../../../test/builders/venues';
import { refusalOf, START, startTestServer } from '../../../test/testServer';
import { HOUR } from '../../core/clock';

const server = await startTestServer();
const organiser = await signUpOrganiser(server);
const guest = await signUp(server);
beforeEach(() => server.setClock(START));

let placesUsed = 0;

/** A venue with an area to itself. */
async function newPlace(fields = {}) {
  const position = { lat: 10 + 2 * placesUsed++, lng: -118 };
  const venue = await createVenue(organiser, {
    ...position,
    timeZone: 'America/Los_Angeles',
    ...fields,
  });
  const list = (query = {}) => guest.api.listEvents({ query: { ...position, ...query } });
  return {
    ...position,
    list,
    put: (title, event = {}) => createEvent(organiser, { venueId: venue.id, title, ...event }),
    titles: async (query?) => (await list(query)).items.map((event) => event.title),
  };
}

describe('the list of events', () => {
  test('a night runs from 06:00 to 06:00 at the venue', async () => {
    const { put, titles } = await newPlace();
    const starts = {
      'Sat 01:00': '06T01:00',
      'Fri 22:00': '05T22:00',
      'Sat 06:00': '06T06:00',
      'Mon 05:59': '08T05:59',
      'Mon 06:00': '08T06:00',
    };
    for (const [title, start] of Object.entries(starts)) {
      await put(title, { startsAt: `2027-03-${start}:00-08:00` });
    }
    expect(await titles({ when: 'tonight' })).toEqual(['Fri 22:00', 'Sat 01:00']);
    expect(await titles({ when: '2027-03-06' })).toEqual(['Sat 06:00']);
    expect(await titles({ when: 'weekend' })).toEqual([
      'Fri 22:00',
      'Sat 01:00',
      'Sat 06:00',
      'Mon 05:59',
    ]);
    await server.setClock('2027-03-06T00:30:00-08:00');
    expect(await titles({ when: 'tonight' })).toEqual(['Sat 01:00']);
  });

  test('neighbours in two time zones each keep their own night', async () => {
    const { put, titles, lat, lng } = await newPlace();
    const east = await createVenue(organiser, { lat, lng, timeZone: 'America/Denver' });
    const startsAt = '2027-03-06T05:30:00-08:00';
    await put('West', { startsAt });
    await put('East', { startsAt, venueId: east.id });
    expect(await titles({ when: 'tonight' })).toEqual(['West']);
  });

  test('22:00–04:00 is upcoming, then on now, then ended', async () => {
    const { put, titles } = await newPlace();
    const event = await put('Party');
    await put('Later', { inHours: 5 });
    await put('Tomorrow', { inHours: 26 });
    expect(await titles({ when: 'now' })).toEqual([]);

    await server.setClock('2027-03-05T23:30:00-08:00');
    expect(await titles()).toEqual(['Later', 'Tomorrow']);
    expect(await titles({ when: 'now' })).toEqual(['Party']);
    expect(await titles({ when: 'now_or_tonight' })).toEqual(['Party', 'Later']);
    expect(await titles({ when: 'not_ended' })).toEqual(['Party', 'Later', 'Tomorrow']);

    await server.setClock(event.endsAt);
    expect(await titles({ when: 'now' })).toEqual(['Later']);
    expect((await seeEvent(guest, event)).status).toBe('ended');
  });

  test('filters by any of the moods and by distance, and leaves out drafts and cancellations', async () => {
    const { put, titles, lat, lng } = await newPlace();
    const elevenKmAway = await createVenue(organiser, { lat: lat + 0.1, lng });
    await put('Chill', { moodTags: ['chill'], inHours: 1 });
    await put('Roof', { moodTags: ['rooftop', 'dance'], inHours: 2 });
    await put('Far', { venueId: elevenKmAway.id, inHours: 3 });
    await put('Draft', { status: 'draft' });
    await cancelEvent(organiser, await put('Cancelled'));
    expect(await titles()).toEqual(['Chill', 'Roof']);
    expect(await titles({ radiusKm: 12 })).toEqual(['Chill', 'Roof', 'Far']);
    expect(await titles({ radiusKm: 12, mood: 'dance,lounge' })).toEqual(['Roof', 'Far']);
    expect(await titles({ radiusKm: 12, venueId: elevenKmAway.id })).toEqual(['Far']);
    expect(await titles({ lat: -60, when: 'tonight' })).toEqual([]);
  });

  test('pages join up to the whole list when many events share a start', async () => {
    const { put, list, titles } = await newPlace();
    for (const index of [0, 1, 2, 3, 4, 5, 6]) await put(`${index}`, { inHours: 1 + (index % 2) });
    const paged = [];
    for (let cursor; cursor !== null;) {
      const page = await list({ limit: 2, cursor });
      paged.push(...page.items.map((event) => event.title));
      cursor = page.nextCursor;
    }
    expect(paged).toHaveLength(7);
    expect(paged).toEqual(await titles());
  });

  test.each([{ when: 'soon' }, { when: '2027-02-30' }, { mood: 'loud' }, { cursor: 'WzFd' }])(
    'refuses %j',
    async (query) => {
      expect(await refusalOf(guest.api.listEvents({ query }))).toMatchObject({ status: 422 });
    },
  );
});

describe('RSVPs', () => {
  const rsvp = (account, { id }) => account.api.rsvp({ params: { id } });

  test('count each person once, make no ticket, and leave with a deactivated account', async () => {
    const event = await (await newPlace()).put('Party');
    const other = await signUp(server);
    await Promise.all([rsvp(guest, event), rsvp(guest, event), rsvp(other, event)]);
    expect(await seeEvent(guest, event)).toMatchObject({ rsvpCount: 2, viewer: { rsvped: true } });
    expect((await guest.api.listTickets()).items).toEqual([]);

    await deactivate(other);
    expect((await seeEvent(guest, event)).rsvpCount).toBe(1);
    await reactivate(server, other);
    const withdraw = () => guest.api.withdrawRsvp({ params: { id: event.id } });
    await withdraw();
    expect(await withdraw()).toMatchObject({ rsvpCount: 1, viewer: { rsvped: false } });
  });

  test('are refused by a draft, cancelled or ended event', async () => {
    const { put } = await newPlace();
    const draft = await put('Draft', { status: 'draft' });
    const cancelled = await cancelEvent(organiser, await put('Off'));
    const ended = await put('Over', { inHours: -6 });
    const codeOf = async (account, event) => (await refusalOf(rsvp(account, event))).code;
    expect(await codeOf(guest, draft)).toBe('not_found');
    expect(await codeOf(organiser, draft)).toBe('event_not_published');
    expect(await codeOf(guest, cancelled)).toBe('event_cancelled');
    expect(await codeOf(guest, ended)).toBe('event_ended');
  });
});

test('saved events go soonest first, then the past, once each though one ends between pages', async () => {
  const { put } = await newPlace();
  const saver = await signUp(server);
  const saved = {};
  for (const inHours of [30, -40, 1, -20, 9, 50]) {
    saved[inHours] = await put(`${inHours}`, { inHours });
    await saver.api.saveEvent({ params: { id: saved[inHours].id } });
  }
  await saver.api.unsaveEvent({ params: { id: saved[9].id } });
  await editEvent(organiser, saved[50], { status: 'draft' });

  const first = await saver.api.listSavedEvents({ query: { limit: 1 } });
  await server.advanceClock(8 * HOUR);
  const rest = await saver.api.listSavedEvents({ query: { cursor: first.nextCursor } });
  expect([...first.items, ...rest.items].map((it) => it.title)).toEqual(['1', '30', '-20', '-40']);
});
