import { sql } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { deactivate, reactivate, signUp, signUpOrganiser } from '../../../test/builders/accounts';
import {
  addScanner,
  buyTickets,
  cancelEvent,
  createEvent,
  orderTickets,
  scan,
  ticketType,
} from '../../../test/builders/events';
import { createVenue } from '../../../test/builders/venues';
import { refusalOf, START, startTestServer } from '../../../test/testServer';
import { DAY } from '../../core/clock';
import { selectRows } from '../../core/database/statement';
import { placeOrder } from './ordering';

const server = await startTestServer();
const organiser = await signUpOrganiser(server);
const { id: venueId } = await createVenue(organiser);
beforeEach(() => server.setClock(START));

const selling = (type = {}, inHours = 60 * 24) =>
  createEvent(organiser, { venueId, inHours, ticketTypes: [ticketType(type)] });
const usd = (totalMinor) => ({ currency: 'USD', totalMinor });

test("spending is per currency and calendar month in the phone's zone, less refunds", async () => {
  const buyer = await signUp(server);
  const wallet = (timeZone) => buyer.api.getWallet({ query: { timeZone } });
  const [dollars, yen] = [await selling(), await selling({ currency: 'JPY', priceMinor: 1000 })];
  await orderTickets(buyer, await selling());
  await buyTickets(buyer, await selling({ priceMinor: 0, currency: 'EUR' }));
  expect(await wallet('UTC')).toEqual({ thisMonth: [], lastMonth: [] });

  await server.setClock('2027-03-31T23:30:00-07:00');
  await buyTickets(buyer, dollars);
  await buyTickets(buyer, yen);
  await server.setClock('2027-04-10T12:00:00Z');
  await cancelEvent(organiser, dollars);
  const spentYen = { currency: 'JPY', totalMinor: 1050 };
  expect(await wallet('America/Los_Angeles')).toEqual({
    thisMonth: [usd(-2100)],
    lastMonth: [spentYen, usd(2100)],
  });
  expect(await wallet('UTC')).toEqual({ thisMonth: [spentYen, usd(0)], lastMonth: [] });
  expect(await refusalOf(wallet('Mars/Olympus'))).toMatchObject({ status: 422 });
});

test('tickets and receipts page without loss, and a receipt says that no money moved', async () => {
  const buyer = await signUp(server);
  const orders = [];
  for (const inHours of [5, 9, 5])
    orders.push(await buyTickets(buyer, await selling({}, inHours), 2));
  async function everyPage(list) {
    const items = [];
    for (let cursor; cursor !== null;) {
      const page = await list({ query: { limit: 1, cursor } });
      items.push(...page.items);
      cursor = page.nextCursor;
    }
    return items;
  }
  const tickets = await everyPage(buyer.api.listTickets);
  expect(tickets).toEqual((await buyer.api.listTickets()).items);
  expect(tickets).toHaveLength(6);
  expect(tickets.slice(0, 2)).toEqual(orders[1].tickets);
  expect(await everyPage(buyer.api.listReceipts)).toMatchObject(
    orders.reverse().map((it) => ({ orderId: it.id, lineItems: it.items, simulated: true })),
  );
});

test('tickets wait out a deactivation; erasure voids them and anonymises the receipt', async () => {
  const event = await selling();
  await addScanner(organiser, event, organiser);
  const buyer = await signUp(server);
  const order = await buyTickets(buyer, event);
  await deactivate(buyer);
  await server.advanceClock(29 * DAY);
  const returned = await reactivate(server, buyer);
  expect((await returned.api.listTickets()).items).toEqual(order.tickets);

  await deactivate(returned);
  await server.advanceClock(30 * DAY);
  const books = sql`select user_id, payment_ref, total_minor::int, holder_id
    from receipts join orders on orders.id = order_id join tickets using (order_id)
    where order_id = ${order.id}`;
  expect(await selectRows(server.db, books)).toEqual([
    { user_id: null, payment_ref: null, total_minor: 2100, holder_id: null },
  ]);
  expect(await scan(organiser, event, order.tickets[0].code)).toMatchObject({
    result: 'invalid',
    reason: 'account_closed',
  });
});

test('with no gateway, free tickets sell and priced ones say why not', async () => {
  const { id } = await signUp(server);
  const ctx = server.context();
  const unpaid = { ...ctx, viewer: { id }, ports: { ...ctx.ports, payments: null } };
  const order = (event) =>
    placeOrder(unpaid, {
      eventId: event.id,
      items: [{ ticketTypeId: event.ticketTypes[0].id, quantity: 1 }],
    });
  expect((await order(await selling({ priceMinor: 0 }))).status).toBe('paid');
  expect(await refusalOf(order(await selling()))).toMatchObject({ code: 'payments_off' });
});
