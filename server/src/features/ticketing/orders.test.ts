import { beforeEach, describe, expect, test } from 'vitest';
import { signUp, signUpOrganiser } from '../../../test/builders/accounts';
import {
  buyTickets,
  cancelEvent,
  createEvent,
  editEvent,
  orderTickets,
  pay,
  seeEvent,
  seeOrder,
  ticketType,
} from '../../../test/builders/events';
import { createVenue } from '../../../test/builders/venues';
import { testGateway } from '../../../test/gateway';
import { refusalOf, START, startTestServer } from '../../../test/testServer';
import { after, MINUTE } from '../../core/clock';

const gateway = testGateway();
const server = await startTestServer({ ports: { payments: gateway } });
const organiser = await signUpOrganiser(server);
const { id: venueId } = await createVenue(organiser);
const [ann, bob] = [await signUp(server), await signUp(server)];

beforeEach(() => {
  gateway.recover();
  return server.setClock(START);
});

const selling = (...types) =>
  createEvent(organiser, { venueId, ticketTypes: types.map(ticketType) });
const stock = async (event, account = organiser) => (await seeEvent(account, event)).ticketTypes[0];
const codeOf = async (call) => (await refusalOf(call)).code;

/** Runs `work` while the database fails on this kind of write, as if the server had stopped there. */
async function stoppingAt(write, work) {
  const table = write.split(' ').at(-1);
  await server.db.execute(`create or replace function stop() returns trigger language plpgsql
    as $$ begin raise 'stopped'; end $$`);
  await server.db.execute(`create trigger stop before ${write} execute function stop()`);
  const level = server.app.log.level;
  server.app.log.level = 'silent';
  try {
    return await work();
  } finally {
    server.app.log.level = level;
    await server.db.execute(`drop trigger stop on ${table}`);
  }
}

describe('ordering', () => {
  test('3 × 1010 is charged and refunded as 3182, at the price that it was sold at', async () => {
    const event = await selling({ priceMinor: 1010 });
    const order = await orderTickets(ann, event, 3);
    expect(order).toMatchObject({
      status: 'pending',
      feeMinor: 152,
      totalMinor: 3182,
      tickets: [],
    });
    const dearer = { ...event.ticketTypes[0], name: 'Dearer', priceMinor: 5000 };
    await editEvent(organiser, event, { ticketTypes: [dearer] });

    const paid = await pay(ann, order);
    expect(paid).toMatchObject({ status: 'paid', items: order.items, simulated: false });
    expect(new Set(paid.tickets.map((ticket) => ticket.code)).size).toBe(3);
    expect(gateway.charged.get(order.id)).toBe(3182);
    await cancelEvent(organiser, event);
    expect(gateway.refundsOf(order)).toEqual([3182]);
  });

  test('one ticket left and 20 orders at once: one sale and 19 sold out', async () => {
    const event = await selling({ capacity: 1 });
    const buyers = await Promise.all(Array.from({ length: 20 }, () => signUp(server)));
    const outcomes = await Promise.all(
      buyers.map((buyer) =>
        buyTickets(buyer, event).then(
          (it) => it.status,
          (it) => it.code,
        ),
      ),
    );
    expect(outcomes.sort()).toEqual(['paid', ...Array(19).fill('sold_out')]);
  });

  test('stock is held for exactly ten minutes, whether or not a sweep has run', async () => {
    const event = await selling({ capacity: 2 });
    const order = await orderTickets(ann, event, 2);
    server.clock.stopAt(after(START, 10 * MINUTE - 1));
    expect(await refusalOf(orderTickets(bob, event))).toMatchObject({
      status: 409,
      code: 'sold_out',
    });
    server.clock.stopAt(after(START, 10 * MINUTE));
    expect((await seeOrder(ann, order)).status).toBe('failed');
    expect((await stock(event)).remaining).toBe(2);
    expect((await orderTickets(bob, event, 2)).status).toBe('pending');
  });

  test('a new order replaces the pending one, unless it is refused', async () => {
    const event = await selling({ capacity: 3 });
    const first = await orderTickets(ann, event, 3);
    expect(await stock(event, ann)).toMatchObject({ remaining: 0, heldByViewer: 3 });
    expect((await refusalOf(orderTickets(ann, event, 4))).details.remaining).toBe(3);
    expect((await seeOrder(ann, first)).status).toBe('pending');
    await orderTickets(ann, event, 2);
    expect((await seeOrder(ann, first)).status).toBe('failed');
    expect(await stock(event)).toMatchObject({ remaining: 1, heldByViewer: 0 });
  });

  test('sales end at their instant, may run past the start, and stop with the event', async () => {
    const early = await selling({ salesEndAt: START.toISOString() });
    const late = await selling({ salesEndAt: '2030-01-01T00:00:00Z' });
    expect(await codeOf(orderTickets(ann, early))).toBe('sales_ended');
    await server.setClock(late.startsAt);
    expect((await buyTickets(ann, late)).status).toBe('paid');
    await server.setClock(late.endsAt);
    expect(await codeOf(orderTickets(ann, late))).toBe('sales_ended');
  });

  test('bad baskets are refused', async () => {
    const event = await selling({}, {});
    const [a, b] = event.ticketTypes.map((type) => type.id);
    const foreign = (await selling({})).ticketTypes[0].id;
    const baskets = [
      [],
      [[a, 0]],
      [[a, -1]],
      [[a, 1.5]],
      [
        [a, 6],
        [b, 5],
      ],
      [
        [a, 1],
        [a, 1],
      ],
      [[foreign, 1]],
    ];
    for (const basket of baskets) {
      const items = basket.map(([ticketTypeId, quantity]) => ({ ticketTypeId, quantity }));
      const order = ann.api.createOrder({ body: { eventId: event.id, items } });
      expect(await codeOf(order)).toBe('invalid_input');
    }
  });

  test('free tickets skip the gateway, come once per key, and stop at ten an account', async () => {
    const event = await selling({ priceMinor: 0 });
    const items = [{ ticketTypeId: event.ticketTypes[0].id, quantity: 6 }];
    const send = () =>
      ann.api.createOrder({ body: { eventId: event.id, items }, idempotencyKey: 'k' });
    const [order, twin] = await Promise.all([send(), send()]);
    expect(order).toMatchObject({ id: twin.id, status: 'paid', totalMinor: 0, paymentRef: null });
    expect(gateway.charged.has(order.id)).toBe(false);
    expect(await codeOf(orderTickets(ann, event, 5))).toBe('free_ticket_limit');
    expect((await orderTickets(ann, event, 4)).tickets).toHaveLength(4);
  });

  test("another person's order is not there to read or pay", async () => {
    const order = await orderTickets(ann, await selling({}));
    expect(await codeOf(seeOrder(bob, order))).toBe('not_found');
    expect(await codeOf(pay(bob, order))).toBe('not_found');
    expect(gateway.charged.has(order.id)).toBe(false);
  });
});

describe('paying', () => {
  test('twice at once issues one set of tickets', async () => {
    const event = await selling({});
    const order = await orderTickets(ann, event, 2);
    const [first, second] = await Promise.all([pay(ann, order), pay(ann, order)]);
    expect(first.tickets).toHaveLength(2);
    expect(second).toEqual(first);
    expect(await stock(event)).toMatchObject({ sold: 2, remaining: 98 });
  });

  test("the gateway's word counts, not the phone's", async () => {
    const order = await orderTickets(ann, await selling({}));
    gateway.declines = true;
    expect(await codeOf(pay(ann, order))).toBe('payment_declined');
    gateway.recover();
    await server.advanceClock(2 * MINUTE);
    expect(await seeOrder(ann, order)).toMatchObject({ status: 'pending', tickets: [] });
    expect((await pay(ann, order)).status).toBe('paid');
  });

  test('late gets tickets if stock remains, and else a refund', async () => {
    const event = await selling({ capacity: 2 });
    const [anns, bobs] = [await orderTickets(ann, event), await orderTickets(bob, event)];
    await server.advanceClock(11 * MINUTE);
    await orderTickets(organiser, event);
    expect((await pay(ann, anns)).status).toBe('paid');
    expect(await pay(bob, bobs)).toMatchObject({ status: 'refunded', tickets: [] });
    expect(gateway.refundsOf(bobs)).toEqual([2100]);
  });

  test('a server whose clock is behind cannot revive a hold that was sold on', async () => {
    const event = await selling({ capacity: 1 });
    const order = await orderTickets(ann, event);
    server.clock.stopAt(after(START, 10 * MINUTE));
    await buyTickets(bob, event);
    server.clock.stopAt(after(START, 9 * MINUTE));
    expect((await pay(ann, order)).status).toBe('refunded');
  });

  test('a lost answer from the gateway still ends in tickets', async () => {
    const order = await orderTickets(ann, await selling({}));
    gateway.losesAnswers = true;
    expect(await refusalOf(pay(ann, order))).toMatchObject({ status: 503 });
    gateway.recover();
    await server.advanceClock(MINUTE);
    expect((await seeOrder(ann, order)).tickets).toHaveLength(1);
  });

  test.each([
    ['a ticket', false, 'paid', []],
    ['a refund if it has sold out since', true, 'refunded', [2100]],
  ])('a stop between payment and ticket ends in %s', async (_, sellsOut, status, refunds) => {
    const event = await selling({ capacity: 1 });
    const order = await orderTickets(ann, event);
    await stoppingAt('insert on tickets', () => refusalOf(pay(ann, order)));
    expect(gateway.charged.has(order.id)).toBe(true);
    expect((await seeOrder(ann, order)).status).toBe('pending');

    server.clock.stopAt(after(START, 15 * MINUTE));
    if (sellsOut) await buyTickets(bob, event);
    await server.runSweeps();
    expect((await seeOrder(ann, order)).status).toBe(status);
    expect(gateway.refundsOf(order)).toEqual(refunds);
  });
});

describe('cancelling', () => {
  test('voids tickets and refunds once, also for a payment that comes after', async () => {
    const event = await selling({});
    const [paid, pending] = [await buyTickets(ann, event), await orderTickets(bob, event)];
    await Promise.all([cancelEvent(organiser, event), cancelEvent(organiser, event)]);
    expect(await seeOrder(ann, paid)).toMatchObject({
      status: 'refunded',
      tickets: [{ status: 'void', event: { status: 'cancelled' } }],
    });
    expect((await seeOrder(bob, pending)).status).toBe('failed');
    expect((await pay(bob, pending)).status).toBe('refunded');
    await pay(ann, paid);
    await server.advanceClock(5 * MINUTE);
    expect([paid, pending].map(gateway.refundsOf)).toEqual([[2100], [2100]]);
  });

  test('a stop halfway leaves it undone, and a stop before the refunds leaves them owed', async () => {
    const event = await selling({});
    const order = await buyTickets(ann, event);
    await stoppingAt('update on ticket_types', () => refusalOf(cancelEvent(organiser, event)));
    expect(await seeOrder(ann, order)).toEqual(order);

    gateway.refusesRefunds = true;
    await cancelEvent(organiser, event);
    expect(gateway.refundsOf(order)).toEqual([]);
    gateway.recover();
    await server.runSweeps();
    await server.runSweeps();
    expect(gateway.refundsOf(order)).toEqual([2100]);
  });
});
