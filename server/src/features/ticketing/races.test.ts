import { sql } from 'drizzle-orm';
import pg from 'pg';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { signUp, signUpOrganiser } from '../../../test/builders/accounts';
import {
  addScanner,
  buyTickets,
  cancelEvent,
  createEvent,
  orderTickets,
  pay,
  scan,
  seeOrder,
  ticketType,
} from '../../../test/builders/events';
import { createVenue } from '../../../test/builders/venues';
import { testGateway } from '../../../test/gateway';
import { startTestServer } from '../../../test/testServer';
import { onPostgres } from '../../../test/testStore';
import { selectRows } from '../../core/database/statement';
import { lockEvent, lockTicket } from '../../rules/ticketLocks';

// Each race runs twice: as shipped, and as a control with its lock taken out.
vi.mock('../../rules/ticketLocks', { spy: true });

const GATE = 6;

describe.runIf(onPostgres)('on PostgreSQL', { timeout: 120_000 }, async () => {
  if (!onPostgres) return void test.skip('races');
  const gateway = testGateway();
  const server = await startTestServer({ ports: { payments: gateway } });
  const organiser = await signUpOrganiser(server);
  const { id: venueId } = await createVenue(organiser);
  const people = [];
  while (people.length < 200) people.push(await signUp(server));
  const [{ name }] = await selectRows(server.db, sql`select current_database() as name`);
  const url = Object.assign(new URL(process.env.TEST_DATABASE_URL), { pathname: name }).href;
  await server.db.execute(`create function gate() returns trigger language plpgsql
    as $$ begin perform pg_advisory_xact_lock_shared(${GATE}); return new; end $$`);
  afterEach(() => vi.resetAllMocks());

  const selling = (capacity) =>
    createEvent(organiser, { venueId, ticketTypes: [ticketType({ capacity })] });
  const tally = (words) =>
    words.reduce((counts, word) => ({ ...counts, [word]: (counts[word] ?? 0) + 1 }), {});

  /**
   * Forces the worst interleaving, so that neither a test nor its control depends on luck: `write`
   * is held back while `start` sets requests off and waits for so many of them to be stuck.
   */
  async function holdingBack(write, start) {
    const keeper = new pg.Client(url);
    await keeper.connect();
    await keeper.query(`create trigger gate before ${write} for each row execute function gate()`);
    await keeper.query(`select pg_advisory_lock(${GATE})`);
    const stuck = `select from pg_stat_activity where datname = $1 and wait_event_type = 'Lock'`;
    const untilStuck = (count) =>
      vi.waitUntil(async () => (await keeper.query(stuck, [name])).rowCount >= count, 60_000);
    try {
      const requests = await start(untilStuck);
      await keeper.query(`select pg_advisory_unlock(${GATE})`);
      return await Promise.all(requests);
    } finally {
      await keeper.query(`drop trigger gate on ${write.split(' ').at(-1)}`);
      await keeper.end();
    }
  }

  async function twentyScannersOnOneTicket() {
    const event = await selling(1);
    const scanners = people.slice(0, 20);
    for (const scanner of scanners) await addScanner(organiser, event, scanner);
    const [{ code }] = (await buyTickets(organiser, event)).tickets;
    const verdicts = await holdingBack('update on tickets', async (untilStuck) => {
      const scans = scanners.map((scanner) => scan(scanner, event, code));
      await untilStuck(5);
      return scans;
    });
    return tally(verdicts.map((verdict) => verdict.result));
  }

  test('20 scanners on one ticket admit once', async () => {
    expect(await twentyScannersOnOneTicket()).toEqual({ admitted: 1, already_used: 19 });
  });

  test('control: without the ticket lock they admit more', async () => {
    vi.mocked(lockTicket).mockResolvedValue();
    expect((await twentyScannersOnOneTicket()).admitted).toBeGreaterThan(1);
  });

  /** The cancellation comes while one payment is about to issue its tickets; ten more follow. */
  async function cancelRacingPayments() {
    const event = await selling(50);
    const buyers = people.slice(0, 11);
    const orders = await Promise.all(buyers.map((buyer) => orderTickets(buyer, event)));
    const payment = (index) => pay(buyers[index], orders[index]);
    await holdingBack('insert on receipts', async (untilStuck) => {
      const first = payment(0);
      await untilStuck(1);
      const cancelling = cancelEvent(organiser, event);
      await untilStuck(2);
      return [first, cancelling];
    });
    await Promise.all(buyers.map((_, index) => payment(index)));
    const settled = await Promise.all(orders.map((order, index) => seeOrder(buyers[index], order)));
    return {
      validTickets: settled.flatMap((it) => it.tickets).filter((it) => it.status === 'valid')
        .length,
      unrefunded: settled.filter((it) => !gateway.refundsOf(it).includes(it.totalMinor)).length,
    };
  }

  test('cancel racing payment leaves no valid ticket and no unrefunded order', async () => {
    expect(await cancelRacingPayments()).toEqual({ validTickets: 0, unrefunded: 0 });
  });

  test('control: without the event lock a paid ticket outlives the cancellation', async () => {
    vi.mocked(lockEvent).mockResolvedValue();
    expect(await cancelRacingPayments()).toEqual({ validTickets: 1, unrefunded: 1 });
  });

  /** All at once up to `unhindered`; the rest then meet at the gate, with stock nearly gone. */
  async function twoHundredBuyersForFifty(unhindered) {
    const event = await selling(50);
    const buy = (buyer) =>
      buyTickets(buyer, event).then(
        (order) => order.status,
        (refusal) => refusal.code,
      );
    const outcomes = await Promise.all(people.slice(0, unhindered).map(buy));
    const rest = people.slice(unhindered);
    outcomes.push(
      ...(await holdingBack('insert on orders', async (untilStuck) => {
        const purchases = rest.map(buy);
        await untilStuck(Math.min(5, rest.length));
        return purchases;
      })),
    );
    const issued = sql`select count(*)::int as tickets from tickets where event_id = ${event.id}`;
    return { ...tally(outcomes), ...(await selectRows(server.db, issued))[0] };
  }

  test.each([
    ['all at once', 200],
    ['meeting at the last ticket', 49],
  ])('200 buyers for 50 tickets get exactly 50, %s', async (_, unhindered) => {
    expect(await twoHundredBuyersForFifty(unhindered)).toEqual({
      paid: 50,
      sold_out: 150,
      tickets: 50,
    });
  });

  test('control: without the event lock, and the constraint behind it, they get more', async () => {
    vi.mocked(lockEvent).mockResolvedValue();
    await server.db.execute('alter table ticket_types drop constraint stock_in_bounds');
    expect((await twoHundredBuyersForFifty(49)).tickets).toBeGreaterThan(50);
  });
});
