import { beforeEach, expect, test } from 'vitest';
import { nextMobile, signUp, signUpOrganiser } from '../../../test/builders/accounts';
import {
  addScanner,
  buyTickets,
  cancelEvent,
  createEvent,
  scan,
} from '../../../test/builders/events';
import { createVenue } from '../../../test/builders/venues';
import { refusalOf, START, startTestServer } from '../../../test/testServer';
import { MINUTE } from '../../core/clock';
import { ticketCode } from './ticketCode';

const server = await startTestServer();
const organiser = await signUpOrganiser(server);
const { id: venueId } = await createVenue(organiser);
const [guest, scanner, colleague] = await Promise.all([1, 2, 3].map(() => signUp(server)));
beforeEach(() => server.setClock(START));

async function doorWithTicket() {
  const event = await createEvent(organiser, { venueId });
  await addScanner(organiser, event, scanner);
  await addScanner(organiser, event, colleague);
  const [ticket] = (await buyTickets(guest, event)).tickets;
  const params = { id: event.id };
  return { event, params, ticket, activity: (query?) => scanner.api.listScans({ params, query }) };
}

const ticketType = 'General admission';

test('a ticket admits once, then gives the first time, and both show in the activity', async () => {
  const { event, params, ticket, activity } = await doorWithTicket();
  expect(await scan(scanner, event, ticket.code)).toEqual({ result: 'admitted', ticketType });
  await server.advanceClock(5 * MINUTE);
  expect(await scan(scanner, event, ` ${ticket.code}\n`)).toEqual({
    result: 'already_used',
    firstScannedAt: START.toISOString(),
    ticketType,
  });
  const newest = await activity({ limit: 1 });
  expect(newest).toMatchObject({
    admittedCount: 1,
    items: [{ result: 'already_used', ticketType }],
  });
  expect(await activity({ cursor: newest.nextCursor })).toMatchObject({
    items: [{ result: 'admitted', ticketId: ticket.id, scannedAt: START.toISOString() }],
    nextCursor: null,
  });
  expect(await organiser.api.getSales({ params })).toMatchObject({
    soldCount: 1,
    admittedCount: 1,
    takingsMinor: 2000,
  });
});

test('a retry after a lost reply is green again; another scanner gets amber', async () => {
  const { event, ticket, activity } = await doorWithTicket();
  const tries = await Promise.all([1, 2].map(() => scan(scanner, event, ticket.code, 'key')));
  expect(tries.map((it) => it.result)).toEqual(['admitted', 'admitted']);
  expect((await scan(colleague, event, ticket.code, 'key')).result).toBe('already_used');
  expect((await activity()).items).toHaveLength(2);
});

test('a ticket for another event is refused there and stays valid', async () => {
  const [a, b] = [await doorWithTicket(), await doorWithTicket()];
  expect(await scan(scanner, b.event, a.ticket.code)).toEqual({ result: 'wrong_event' });
  expect((await b.activity()).items).toMatchObject([{ ticketId: null, ticketType: null }]);
  expect((await scan(scanner, a.event, a.ticket.code)).result).toBe('admitted');
});

test('only a code that this server signed is a ticket', async () => {
  const { event, ticket } = await doorWithTicket();
  const { code, id } = ticket;
  const changedAt = (at) => code.slice(0, at) + (code[at] === 'A' ? 'B' : 'A') + code.slice(at + 1);
  const texts = [
    ...[0, 21, 23, 44].map(changedAt),
    ticketCode({ secret: 'another server' }, id),
    ticketCode(server.context(), crypto.randomUUID()),
    ...[id, '', '\0', '🎟'.repeat(22), 'https://example.com/menu'],
  ];
  for (const text of texts) {
    expect(await scan(scanner, event, text)).toEqual({ result: 'invalid', reason: 'not_a_ticket' });
  }
  expect((await scan(scanner, event, code)).result).toBe('admitted');
});

test('a void ticket is invalid, with the reason', async () => {
  const { event, ticket } = await doorWithTicket();
  await cancelEvent(organiser, event);
  expect(await scan(scanner, event, ticket.code)).toEqual({
    result: 'invalid',
    reason: 'event_cancelled',
    ticketType,
  });
});

test('a number is added masked, scans once it signs up, and stops when it is removed', async () => {
  const { event, params, ticket } = await doorWithTicket();
  const mobile = nextMobile();
  const added = await addScanner(organiser, event, { mobile });
  expect(added).toEqual({ id: expect.any(String), maskedMobile: `••• ${mobile.slice(-4)}` });
  const respelt = mobile.replace(/^\+1(\d{3})/, '+1 ($1) ');
  expect(await addScanner(organiser, event, { mobile: respelt })).toEqual(added);
  expect((await organiser.api.listScanners({ params })).items).toHaveLength(3);

  const newcomer = await signUp(server, { mobile });
  expect((await newcomer.api.getMe()).roles).toContain('scanner');
  expect((await newcomer.api.listScannerEvents()).items).toMatchObject([{ id: event.id }]);
  expect((await scan(newcomer, event, 'x')).result).toBe('invalid');

  await organiser.api.removeScanner({ params: { ...params, scannerId: added.id } });
  const refused = [
    () => scan(newcomer, event, ticket.code),
    () => scan(guest, event, ticket.code),
    () => newcomer.api.listScans({ params }),
    () => addScanner(scanner, event, newcomer),
    () => scanner.api.getSales({ params }),
  ];
  for (const call of refused) expect((await refusalOf(call())).status).toBe(403);
  expect((await newcomer.api.listScannerEvents()).items).toEqual([]);
});
