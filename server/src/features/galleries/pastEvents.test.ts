import { beforeEach, expect, test } from 'vitest';
import { signUp } from '../../../test/builders/accounts';
import { buyTickets, cancelEvent, createEvent, orderTickets } from '../../../test/builders/events';
import { addPhoto, addVideo, hide } from '../../../test/builders/galleries';
import { approvePromoter, createPromoter } from '../../../test/builders/teams';
import { createVenue } from '../../../test/builders/venues';
import { setGalleryScene } from '../../../test/galleryScene';
import { refusalOf, START, startTestServer } from '../../../test/testServer';

const server = await startTestServer();
const { manager, guest, pastEvent } = await setGalleryScene(server);
const promoter = await createPromoter(manager);

beforeEach(() => server.setClock(START));

const ids = ({ items }) => items.map(({ id }) => id);
const pastOf = async ({ api }) => ids(await api.listPastEvents());

async function tonight(overrides = {}) {
  const venue = await createVenue(manager);
  await approvePromoter(manager, venue.id, promoter.id);
  return createEvent(manager, { venueId: venue.id, ...overrides });
}

const follow = ({ api }, event) => api.followVenue({ params: { id: event.venueId } });
const attend = ({ api }, event) => api.attendVenue({ params: { id: event.venueId } });

test.each([
  ['a ticket', (person, event) => buyTickets(person, event)],
  ['an RSVP', ({ api }, { id }) => api.rsvp({ params: { id } })],
  ['a save', ({ api }, { id }) => api.saveEvent({ params: { id } })],
  ['going to the venue that night', attend],
  ['following the venue', follow],
  ['following the promoter', ({ api }) => api.followPromoter({ params: { id: promoter.id } })],
])('%s makes an event a past one at its end, by the clock alone', async (_, tie) => {
  const event = await tonight({ promoterId: promoter.id });
  const person = await signUp(server);
  await tie(person, event);
  server.clock.stopAt(new Date(Date.parse(event.endsAt) - 1));
  expect(await pastOf(person)).toEqual([]);
  server.clock.stopAt(new Date(event.endsAt));
  const { items } = await person.api.listPastEvents();
  expect(items).toContainEqual(
    expect.objectContaining({ id: event.id, status: 'ended', cover: null }),
  );
  expect(await pastOf(guest)).toEqual([]);
});

test('an unpaid order, a draft and a cancelled event make none', async () => {
  const person = await signUp(server);
  await orderTickets(person, await tonight());
  await follow(person, await tonight({ status: 'draft' }));
  const cancelled = await tonight();
  await follow(person, cancelled);
  await cancelEvent(manager, cancelled);
  await server.setClock('2027-03-08T00:00:00Z');
  expect(await pastOf(person)).toEqual([]);
});

test("going on Friday covers that night's small hours, and not Saturday morning", async () => {
  const late = await tonight({ startsAt: '2027-03-06T05:59:00-08:00' });
  await createEvent(manager, { venueId: late.venueId, startsAt: '2027-03-06T06:00:00-08:00' });
  await pastEvent({ venueId: late.venueId });
  const person = await signUp(server);
  await attend(person, late);
  await server.setClock('2027-03-08T00:00:00Z');
  expect(await pastOf(person)).toEqual([late.id]);
});

test('pages hold each event once, the latest first, however many ties and equal ends', async () => {
  const [here, there] = [await createVenue(manager), await createVenue(manager)];
  const person = await signUp(server);
  const events = [];
  for (const hoursAgo of [24, 24, 24, 48, 72]) {
    for (const { id: venueId } of [here, there])
      events.push(await pastEvent({ venueId, hoursAgo }));
  }
  for (const event of events.slice(0, 2)) await follow(person, event);
  await person.api.saveEvent({ params: { id: events[0].id } });
  const seen = [];
  let cursor;
  do {
    const page = await person.api.listPastEvents({ query: { cursor, limit: 3 } });
    seen.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  expect(ids({ items: seen }).sort()).toEqual(ids({ items: events }).sort());
  expect(seen.map(({ endsAt }) => endsAt)).toEqual(events.map(({ endsAt }) => endsAt));
});

test("a host's list has covers and counts, and can leave out what shows nothing", async () => {
  const { venueId } = await tonight();
  const promoted = await pastEvent({ venueId, promoterId: promoter.id });
  const bare = await pastEvent({ venueId, hoursAgo: 48 });
  const photo = await addPhoto(manager, promoted);
  await addVideo(manager, promoted);
  await hide(guest, await addPhoto(manager, bare));
  const atVenue = (withMedia) =>
    guest.api.listVenuePastEvents({ params: { id: venueId }, query: { withMedia } });
  expect((await atVenue(false)).items).toMatchObject([
    { id: promoted.id, mediaCount: 2, videoCount: 1, cover: { id: photo.id } },
    { id: bare.id, mediaCount: 0, cover: null },
  ]);
  expect(ids(await atVenue(true))).toEqual([promoted.id]);
  expect(ids(await guest.api.listPromoterPastEvents({ params: { id: promoter.id } }))).toEqual([
    promoted.id,
  ]);
});

test('the past events of a venue or promoter that does not exist are not found', async () => {
  const params = { id: guest.id };
  for (const list of [guest.api.listVenuePastEvents, guest.api.listPromoterPastEvents]) {
    expect(await refusalOf(list({ params }))).toMatchObject({ status: 404 });
  }
});
