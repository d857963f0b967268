import fc from 'fast-check';
import { expect, test } from 'vitest';
import { signUp, signUpOrganiser } from '../../../test/builders/accounts';
import {
  addScanner,
  cancelEvent,
  createEvent,
  pay,
  scan,
  seeEvent,
  ticketType,
} from '../../../test/builders/events';
import { createVenue } from '../../../test/builders/venues';
import { testGateway } from '../../../test/gateway';
import { startTestServer } from '../../../test/testServer';
import { after, MINUTE } from '../../core/clock';

const gateway = testGateway();
const server = await startTestServer({ ports: { payments: gateway } });
const organiser = await signUpOrganiser(server);
const { id: venueId } = await createVenue(organiser);

/** Each run starts here, so that its purchases and refunds fall on both sides of a month's end. */
const RUN_START = new Date('2027-03-31T23:40:00Z');
const TYPES = [
  { name: 'Floor', priceMinor: 1010, capacity: 6 },
  { name: 'Guest list', priceMinor: 0, capacity: 4 },
];

// The model is a list of orders, and works everything else out from it with none of the server's code.

const now = () => server.clock.now();
const sum = (numbers) => numbers.reduce((a, b) => a + b, 0);
const isHeld = (order) => order.state === 'pending' && now() - order.placedAt < 10 * MINUTE;
const isPaid = (order) => order.state === 'paid';
const countIn = (orders, event, type) =>
  sum(orders.filter((it) => it.event === event).map((it) => it.quantities[type]));
const remaining = (orders, event, type) =>
  TYPES[type].capacity -
  countIn(
    orders.filter((it) => isPaid(it) || isHeld(it)),
    event,
    type,
  );
const fits = (orders, { event, quantities }) =>
  quantities.every((quantity, type) => quantity <= remaining(orders, event, type));
const pick = (list, index) => list[index % list.length];

function markPaid(order, reply) {
  Object.assign(order, { state: 'paid', paidAt: now() });
  order.tickets = reply.tickets.map(({ code }) => ({ code, order, used: false }));
  expect(order.tickets).toHaveLength(sum(order.quantities));
}

/** Each step acts on the server, checks its answer against the model, and names what happened. */
const steps = {
  async order({ orders, events, buyers }, { who, which, quantities }) {
    const [buyer, event] = [pick(buyers, who), pick(events, which)];
    const items = event.ticketTypes
      .map(({ id }, type) => ({ ticketTypeId: id, quantity: quantities[type] }))
      .filter((item) => item.quantity > 0);
    const reply = await buyer.api
      .createOrder({ body: { eventId: event.id, items } })
      .catch((it) => it);
    const replaced = orders.filter((it) => it.buyer === buyer && it.event === event && isHeld(it));
    const total = Math.round((quantities[0] * 1010 * 105) / 100);
    const order = {
      id: reply.id,
      buyer,
      event,
      quantities,
      total,
      state: 'pending',
      placedAt: now(),
      tickets: [],
    };
    if (
      event.cancelled ||
      !fits(
        orders.filter((it) => !replaced.includes(it)),
        order,
      )
    ) {
      expect(reply.code).toBe(event.cancelled ? 'sales_ended' : 'sold_out');
      return reply.code;
    }
    expect(reply).toMatchObject({ status: total ? 'pending' : 'paid', totalMinor: total });
    for (const each of replaced) each.state = 'failed';
    if (!total) markPaid(order, reply);
    orders.push(order);
    return replaced.length ? 'replaced' : reply.status;
  },

  async pay({ orders }, { which }) {
    const order = pick(orders.slice(-4), which);
    if (!order) return;
    const reply = await pay(order.buyer, order);
    const when = order.paidAt ? 'again' : isHeld(order) ? 'in time' : 'late';
    if (when === 'in time' || (when === 'late' && !order.event.cancelled && fits(orders, order))) {
      markPaid(order, reply);
    } else if (when === 'late') {
      Object.assign(order, { state: 'refunded', paidAt: now(), refundedAt: now() });
    }
    expect(reply.status).toBe(order.state);
    return `${order.state} ${when}`;
  },

  async wait(_, { minutes, sweep }) {
    server.clock.stopAt(after(now(), minutes * MINUTE));
    if (sweep) await server.runSweeps();
  },

  async scan({ orders, events }, { who, which }) {
    const ticket = pick(
      orders.flatMap((order) => order.tickets.slice(0, 1)),
      who,
    );
    if (!ticket) return;
    const door = pick(events, which);
    let expected = ticket.used ? 'already_used' : 'admitted';
    if (!isPaid(ticket.order)) expected = 'invalid';
    if (ticket.order.event !== door) expected = 'wrong_event';
    expect((await scan(organiser, door, ticket.code)).result).toBe(expected);
    ticket.used ||= expected === 'admitted';
    return expected;
  },

  async cancel({ orders, events }, { which }) {
    const event = pick(events, which);
    await cancelEvent(organiser, event);
    event.cancelled = true;
    for (const order of orders.filter((it) => it.event === event)) {
      if (isPaid(order)) Object.assign(order, { state: 'refunded', refundedAt: now() });
      if (order.state === 'pending') order.state = 'failed';
    }
  },
};

async function expectStockToAgree({ orders, events }) {
  for (const event of events) {
    expect((await seeEvent(organiser, event)).ticketTypes).toMatchObject(
      TYPES.map((_, type) => ({
        sold: countIn(orders.filter(isPaid), event, type),
        remaining: remaining(orders, event, type),
      })),
    );
  }
}

async function expectWalletToAgree(world, buyer) {
  const { api } = buyer;
  const orders = world.orders.filter((order) => order.buyer === buyer);
  const page = { query: { limit: 100 } };
  const statusOf = ({ order, used }) => (!isPaid(order) ? 'void' : used ? 'used' : 'valid');
  const tickets = (await api.listTickets(page)).items;
  expect(tickets.map((it) => `${it.code} ${it.status}`).sort()).toEqual(
    orders.flatMap((order) => order.tickets.map((it) => `${it.code} ${statusOf(it)}`)).sort(),
  );

  const settled = orders.filter((order) => order.paidAt);
  const receipts = (await api.listReceipts(page)).items;
  expect(receipts.map((it) => [it.orderId, it.totalMinor, !!it.refundedAt]).sort()).toEqual(
    settled.map((it) => [it.id, it.total, !!it.refundedAt]).sort(),
  );

  const wallet = await api.getWallet();
  [wallet.thisMonth, wallet.lastMonth].forEach((totals, monthsAgo) => {
    const counts = (instant) => Number(instant?.getUTCMonth() === now().getUTCMonth() - monthsAgo);
    expect(sum(totals.map((it) => it.totalMinor))).toBe(
      sum(settled.map((it) => it.total * (counts(it.paidAt) - counts(it.refundedAt)))),
    );
  });

  for (const order of orders.filter((it) => it.total > 0)) {
    expect(gateway.charged.get(order.id)).toBe(order.paidAt && order.total);
    expect(gateway.refundsOf(order)).toEqual(order.refundedAt ? [order.total] : []);
  }
}

async function newWorld() {
  server.clock.stopAt(RUN_START);
  const world = { orders: [], events: [], buyers: [] };
  while (world.buyers.length < 3) world.buyers.push(await signUp(server));
  while (world.events.length < 2) {
    const ticketTypes = TYPES.map(ticketType);
    const event = await createEvent(organiser, { venueId, inHours: 48, ticketTypes });
    await addScanner(organiser, event, organiser);
    world.events.push(event);
  }
  return world;
}

const weights = { order: 12, pay: 9, wait: 5, scan: 7, cancel: 1 };
const step = fc.record({
  kind: fc.oneof(
    ...Object.entries(weights).map(([kind, weight]) => ({ arbitrary: fc.constant(kind), weight })),
  ),
  who: fc.nat(11),
  which: fc.nat(11),
  quantities: fc.tuple(fc.nat(4), fc.nat(2)).filter((it) => sum(it) > 0),
  minutes: fc.constantFrom(1, 5, 9, 10),
  sweep: fc.boolean(),
});

test(
  'stock, tickets, receipts, wallets and the gateway always agree',
  { timeout: 120_000 },
  async () => {
    const happened = new Set();
    await fc.assert(
      fc.asyncProperty(fc.array(step, { minLength: 30, maxLength: 40 }), async (run) => {
        const world = await newWorld();
        for (const each of run) {
          happened.add(await steps[each.kind](world, each));
          await expectStockToAgree(world);
          await expectWalletToAgree(world, pick(world.buyers, each.who));
        }
        for (const buyer of world.buyers) await expectWalletToAgree(world, buyer);
      }),
      {
        seed: Number(process.env.MODEL_SEED ?? 6),
        numRuns: Number(process.env.MODEL_RUNS ?? 6),
        unbiased: true,
        endOnFailure: true,
      },
    );
    // The runs are only worth something if they reach the awkward cases.
    expect([...happened]).toEqual(
      expect.arrayContaining([
        ...['sold_out', 'sales_ended', 'replaced', 'paid in time', 'paid late', 'refunded late'],
        ...['paid again', 'admitted', 'already_used', 'wrong_event', 'invalid'],
      ]),
    );
  },
);
