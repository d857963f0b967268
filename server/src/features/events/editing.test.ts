import { beforeEach, describe, expect, test } from 'vitest';
import { deactivate, signUp, signUpOrganiser } from '../../../test/builders/accounts';
import {
  buyTickets,
  cancelEvent,
  createEvent,
  editEvent,
  orderTickets,
  seeEvent,
  ticketType,
} from '../../../test/builders/events';
import { uploadPhoto } from '../../../test/builders/media';
import { addTeamMember, approvePromoter, createPromoter } from '../../../test/builders/teams';
import { createVenue } from '../../../test/builders/venues';
import { refusalOf, START, startTestServer } from '../../../test/testServer';
import { DAY, MINUTE } from '../../core/clock';

const server = await startTestServer();
const owner = await signUpOrganiser(server);
const rival = await signUpOrganiser(server);
const guest = await signUp(server);
const { id: venueId } = await createVenue(owner);
const photographer = await addTeamMember(owner, venueId, await signUp(server), 'photographer');
beforeEach(() => server.setClock(START));

const put = (fields = {}) => createEvent(owner, { venueId, ...fields });
const codeOf = async (call) => (await refusalOf(call)).code;
const problemsOf = async (call) => (await refusalOf(call)).details.fields;

describe('who puts an event on', () => {
  test("a venue's managers, or a promoter once it is approved", async () => {
    const { id: promoterId } = await createPromoter(rival);
    expect(await codeOf(createEvent(rival, { venueId }))).toBe('not_allowed');
    expect(await codeOf(createEvent(photographer, { venueId }))).toBe('not_allowed');
    expect(await codeOf(createEvent(rival, { venueId, promoterId }))).toBe('promoter_not_approved');
    expect(await codeOf(put({ promoterId }))).toBe('promoter_not_approved');

    await approvePromoter(owner, venueId, promoterId);
    const event = await createEvent(rival, { venueId, promoterId });
    expect((await editEvent(owner, event, { title: 'Renamed' })).promoter.id).toBe(promoterId);
    expect(await codeOf(editEvent(rival, event, { promoterId: null }))).toBe('not_allowed');
    const query = { promoterId, when: 'tonight' };
    expect((await guest.api.listEvents({ query })).items).toMatchObject([{ id: event.id }]);
  });

  test("an event cannot be moved to somebody else's venue", async () => {
    const theirs = await createVenue(rival);
    expect(await codeOf(editEvent(owner, await put(), { venueId: theirs.id }))).toBe('not_allowed');
  });

  test('a draft is its team’s alone, also once cancelled', async () => {
    const draft = await put({ status: 'draft' });
    const manages = async ({ api }) =>
      (await api.listManagedEvents()).items.some((event) => event.id === draft.id);
    expect([await manages(owner), await manages(rival)]).toEqual([true, false]);
    expect((await seeEvent(photographer, draft)).viewer.canManage).toBe(false);
    expect(await codeOf(editEvent(photographer, draft, { title: 'Mine' }))).toBe('not_allowed');
    expect(await codeOf(editEvent(rival, draft, { title: 'Mine' }))).toBe('not_found');
    expect(await codeOf(orderTickets(guest, draft))).toBe('not_found');
    await cancelEvent(owner, draft);
    expect(await codeOf(seeEvent(guest, draft))).toBe('not_found');
  });
});

describe('editing', () => {
  test('leaves alone what is not sent', async () => {
    const event = await put();
    expect(await editEvent(owner, event, { title: ' Dusk  till dawn ' })).toEqual({
      ...event,
      title: 'Dusk till dawn',
    });
  });

  test('names the field that is wrong', async () => {
    const event = await put();
    const types = (...list) => put({ ticketTypes: list.map(ticketType) });
    expect(await problemsOf(put({ hours: 0 }))).toEqual({ endsAt: 'before_start' });
    expect(await problemsOf(editEvent(owner, event, { startsAt: event.endsAt }))).toEqual({
      endsAt: 'before_start',
    });
    expect(await problemsOf(types({}, { currency: 'EUR' }))).toEqual({
      ticketTypes: 'mixed_currency',
    });
    expect(await problemsOf(types({ currency: 'XYZ', priceMinor: 9.5 }))).toEqual({
      'ticketTypes.0.currency': 'unknown_currency',
      'ticketTypes.0.priceMinor': 'invalid',
    });
    expect((await types({ currency: ' jpy' })).ticketTypes[0].currency).toBe('JPY');
  });

  test('an event returns to draft only while it has no order or RSVP', async () => {
    const [untouched, answered, ordered] = [await put(), await put(), await put()];
    await guest.api.rsvp({ params: { id: answered.id } });
    await orderTickets(guest, ordered);
    const withdraw = (event) => editEvent(owner, event, { status: 'draft' });
    expect((await withdraw(untouched)).status).toBe('draft');
    expect(await codeOf(withdraw(answered))).toBe('event_has_guests');
    expect(await codeOf(withdraw(ordered))).toBe('event_has_guests');
  });

  test('only cancelling cancels, and it is final', async () => {
    const event = await put();
    expect(await codeOf(editEvent(owner, event, { status: 'cancelled' }))).toBe('invalid_input');
    await cancelEvent(owner, event);
    expect(await codeOf(editEvent(owner, event, { status: 'published' }))).toBe('event_cancelled');
  });

  test('a night that has happened is neither cancelled nor moved', async () => {
    const event = await put();
    await buyTickets(guest, event);
    await server.setClock(event.endsAt);
    const endsAt = '2027-04-01T00:00:00Z';
    expect(await codeOf(cancelEvent(owner, event))).toBe('event_ended');
    expect(await codeOf(editEvent(owner, event, { endsAt }))).toBe('event_ended');
    expect((await editEvent(owner, event, { title: 'Corrected' })).status).toBe('ended');
  });

  test("a copy may keep the team's flyer, whose files go with its last use", async () => {
    const manager = await addTeamMember(owner, venueId, await signUp(server));
    const { id: flyerId } = await uploadPhoto(owner);
    const original = await put({ flyerId });
    const copy = await createEvent(manager, {
      venueId,
      flyerId,
      ticketTypes: original.ticketTypes,
    });
    expect(copy.ticketTypes[0].id).not.toBe(original.ticketTypes[0].id);
    const elsewhere = { venueId: (await createVenue(rival)).id, flyerId };
    expect(await problemsOf(createEvent(rival, elsewhere))).toEqual({ flyerId: 'unknown_upload' });

    const upload = () => owner.api.getMedia({ params: { id: flyerId } });
    await editEvent(owner, original, { flyerId: null });
    expect((await upload()).id).toBe(flyerId);
    await editEvent(owner, copy, { flyerId: null });
    expect(await codeOf(upload())).toBe('not_found');
  });
});

describe('ticket types', () => {
  test('are edited by id, added, dropped and reordered', async () => {
    const event = await put({ ticketTypes: ['A', 'B'].map((name) => ticketType({ name })) });
    const [, b] = event.ticketTypes;
    const { ticketTypes } = await editEvent(owner, event, {
      ticketTypes: [ticketType({ name: 'C' }), { ...b, name: 'B2', capacity: 5 }],
    });
    expect(ticketTypes).toMatchObject([{ name: 'C' }, { id: b.id, name: 'B2', remaining: 5 }]);
    const foreign = { ticketTypes: (await put()).ticketTypes };
    expect(await problemsOf(editEvent(owner, event, foreign))).toEqual({
      'ticketTypes.0.id': 'invalid',
    });
  });

  test('keep room for what is sold or held, and a refused edit changes nothing', async () => {
    const event = await put();
    const [type] = event.ticketTypes;
    await buyTickets(guest, event, 2);
    await orderTickets(guest, event, 3);
    const offer = (...ticketTypes) => editEvent(owner, event, { title: 'Changed', ticketTypes });
    expect(await refusalOf(offer({ ...type, capacity: 4 }))).toMatchObject({
      code: 'capacity_below_sales',
      details: { limit: 5 },
    });
    expect(await codeOf(offer())).toBe('ticket_type_has_sales');
    expect(await codeOf(offer({ ...type, currency: 'EUR' }))).toBe('ticket_type_has_sales');
    expect((await seeEvent(owner, event)).title).toBe(event.title);

    await server.advanceClock(10 * MINUTE);
    expect((await offer({ ...type, capacity: 2 })).ticketTypes[0].remaining).toBe(0);
  });
});

test('sales stop once nobody is left to run the venue or the promoter', async () => {
  const leaver = await signUpOrganiser(server);
  const [venue, promoter] = [await createVenue(leaver), await createPromoter(leaver)];
  await approvePromoter(owner, venueId, promoter.id);
  const inHours = 40 * 24;
  const atVenue = await createEvent(leaver, { venueId: venue.id, inHours });
  const byPromoter = await createEvent(leaver, { venueId, promoterId: promoter.id, inHours });
  await deactivate(leaver);
  expect((await buyTickets(guest, atVenue)).status).toBe('paid');

  await server.advanceClock(31 * DAY);
  for (const event of [atVenue, byPromoter]) {
    expect(await codeOf(orderTickets(guest, event))).toBe('sales_ended');
    expect((await seeEvent(guest, event)).ticketTypes[0].onSale).toBe(false);
  }
  expect((await guest.api.listEvents({ query: { venueId: venue.id } })).items).toEqual([]);
});
