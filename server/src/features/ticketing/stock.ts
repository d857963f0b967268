import { limits, ticketCountOf, type NewOrder, type OrderLine } from '@nightlife/contract';
import { sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { statement, type Operand } from '../../core/database/statement';
import { found, invalidField, Refusal } from '../../core/refusal';
import {
  buyersOrders,
  lapsedOrders,
  linesIn,
  salesAreOpen,
  stockOf,
  type Stock,
} from '../../rules/ticketStock';
import { eventSelling, eventVisible } from '../../rules/visibility/events';

// Every write here needs the event's lock.

interface Buying {
  eventId: string;
  userId: string | null;
}

/** An event as one buyer finds it. */
export interface Offer {
  visible: boolean;
  selling: boolean;
  stock: Stock[];
  freeTicketsTaken: number;
}

const selectOffer = statement<Buying & { now: Date }, Offer>(({ eventId, userId, now }) => {
  const event = sql`events.id`;
  return sql`
    select ${eventVisible(userId)} as visible, ${eventSelling(now)} as selling,
      ${stockOf(event, userId, now)} as stock,
      (select coalesce(sum(quantity), 0)::int from ${linesIn(buyersOrders(userId, event, 'paid'))} line
        where "priceMinor" = 0) as "freeTicketsTaken"
    from events where id = ${eventId}`;
});

export const readOffer = async ({ db, now }: Context, { eventId, userId }: Buying) =>
  found((await selectOffer(db, { eventId, userId, now }))[0], 'event');

export function linesFor({ stock }: Offer, items: NewOrder['items']): OrderLine[] {
  return items.map(({ ticketTypeId, quantity }, index) => {
    const type = stock.find((each) => each.id === ticketTypeId);
    if (!type) {
      const message = 'This event has no such ticket type.';
      throw invalidField(`items.${index}.ticketTypeId`, 'invalid', message);
    }
    return { ticketTypeId, name: type.name, priceMinor: type.priceMinor, quantity };
  });
}

/** Why these lines cannot be sold, if they cannot. `available` says what each type can give. */
export function obstacleTo(
  lines: OrderLine[],
  { selling, stock, freeTicketsTaken }: Offer,
  now: Date,
  available = (type: Stock) => type.remaining,
): Refusal | undefined {
  for (const { ticketTypeId, name, quantity } of lines) {
    const type = stock.find((each) => each.id === ticketTypeId);
    if (!selling || !type || !salesAreOpen(type, now)) {
      return new Refusal('sales_ended', `Sales of ${name} have ended.`, { ticketTypeId });
    }
    const remaining = available(type);
    if (quantity > remaining) {
      return new Refusal('sold_out', `${name} has ${remaining} left.`, { ticketTypeId, remaining });
    }
  }
  const free = ticketCountOf(lines.filter((line) => line.priceMinor === 0));
  const limit = limits.freeTicketsPerEvent;
  if (free > 0 && freeTicketsTaken + free > limit) {
    const message = `An account gets at most ${limit} free tickets to an event.`;
    return new Refusal('free_ticket_limit', message, { limit });
  }
}

/** The update that adds (1) or takes away (-1) the quantities in `orders` from each count. */
export const shiftStock = (
  orders: string,
  by: { held: Operand<number>; sold: Operand<number> },
) => sql`
  update ticket_types
  set held = held + moved.quantity * ${by.held}::int, sold = sold + moved.quantity * ${by.sold}::int
  from (
    select "ticketTypeId", sum(quantity) as quantity
    from ${linesIn(sql`select lines from ${sql.raw(orders)}`)} line group by 1) moved
  where event_id = (select event_id from ${sql.raw(orders)} limit 1) and id = moved."ticketTypeId"`;

const release = statement<Buying & { now: Date }, unknown>(
  ({ eventId, userId, now }) => sql`
    with released as (
      update orders set status = 'failed'
      where id = any(array(
        select id from (${lapsedOrders(eventId, now)}) lapsed
        union all select id from (${buyersOrders(userId, eventId, 'pending')}) replaced))
      returning event_id, lines)
    ${shiftStock('released', { held: -1, sold: 0 })}`,
);

/**
 * Fails the event's lapsed orders, and the pending one of `replacedFor`, and frees their stock.
 * Writing it down means that a server whose clock is behind cannot sell the same stock again.
 */
export const releaseHolds = (tx: Context, eventId: string, replacedFor: string | null = null) =>
  release(tx.db, { eventId, userId: replacedFor, now: tx.now });
