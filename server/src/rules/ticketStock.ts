import { sql, type SQL } from 'drizzle-orm';
import type { Operand } from '../core/database/statement';

/** A ticket type as a buyer finds it. */
export interface Stock {
  id: string;
  name: string;
  priceMinor: number;
  currency: string;
  capacity: number;
  sold: number;
  remaining: number;
  heldByViewer: number;
  salesEndAt: string | null;
}

/** Each line of these orders as a row of `ticketTypeId`, `priceMinor` and `quantity`. */
export const linesIn = (orders: SQL) => sql`(
  select _l.* from (${orders}) _o,
    jsonb_to_recordset(_o.lines) _l ("ticketTypeId" uuid, "priceMinor" bigint, quantity int))`;

/**
 * One buyer's orders for an event. `offset 0` keeps the planner to the buyer's index: its statistics
 * predate a rush, so it would think the event's pending orders few and read them all.
 */
export const buyersOrders = (
  userId: Operand<string | null>,
  eventId: Operand<string>,
  status: 'pending' | 'paid',
) => sql`select * from (
    select id, status, lines, expires_at from orders
    where user_id = ${userId} and event_id = ${eventId} offset 0) _b
  where status = ${sql.raw(`'${status}'`)}`;

export const lapsedOrders = (eventId: Operand<string>, now: Operand<Date>) => sql`
  select id, lines from orders
  where event_id = ${eventId} and status = 'pending' and expires_at <= ${now}`;

/** An event's `Stock` list. A lapsed hold counts as free whether or not it has been released. */
export const stockOf = (
  eventId: Operand<string>,
  viewerId: Operand<string | null>,
  now: Operand<Date>,
) => {
  const heldIn = (orders: SQL) => sql`case when _tt.held = 0 then 0 else (
    select coalesce(sum(quantity), 0) from ${linesIn(orders)} _h where "ticketTypeId" = _tt.id) end`;
  const viewersHold = sql`${buyersOrders(viewerId, eventId, 'pending')} and expires_at > ${now}`;
  return sql<Stock[]>`(
    select coalesce(json_agg(json_build_object(
      'id', _tt.id, 'name', _tt.name, 'priceMinor', _tt.price_minor, 'currency', _tt.currency,
      'capacity', _tt.capacity, 'sold', _tt.sold, 'salesEndAt', _tt.sales_end_at,
      'remaining', _tt.capacity - _tt.sold - _tt.held + ${heldIn(lapsedOrders(eventId, now))},
      'heldByViewer', ${heldIn(viewersHold)}
    ) order by _tt.position), '[]')
    from ticket_types _tt where _tt.event_id = ${eventId})`;
};

export const salesAreOpen = ({ salesEndAt }: Stock, now: Date) =>
  salesEndAt === null || now < new Date(salesEndAt);
