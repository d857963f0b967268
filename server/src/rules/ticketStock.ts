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

const inPendingOrders = (which: SQL) => sql`(
  select coalesce(sum(_l.quantity), 0)
  from orders _o, jsonb_to_recordset(_o.lines) _l ("ticketTypeId" uuid, quantity int)
  where _o.event_id = _tt.event_id and _o.status = 'pending' and ${which}
    and _l."ticketTypeId" = _tt.id)`;

/** An event's `Stock` list. A lapsed hold counts as free whether or not it has been released. */
export const stockOf = (
  eventId: Operand<string>,
  viewerId: Operand<string | null>,
  now: Operand<Date>,
) => {
  const whileHeld = (which: SQL) =>
    sql`case when _tt.held = 0 then 0 else ${inPendingOrders(which)} end`;
  return sql<Stock[]>`(
    select coalesce(json_agg(json_build_object(
      'id', _tt.id, 'name', _tt.name, 'priceMinor', _tt.price_minor, 'currency', _tt.currency,
      'capacity', _tt.capacity, 'sold', _tt.sold, 'salesEndAt', _tt.sales_end_at,
      'remaining', _tt.capacity - _tt.sold - _tt.held + ${whileHeld(sql`_o.expires_at <= ${now}`)},
      'heldByViewer', ${whileHeld(sql`_o.user_id = ${viewerId} and _o.expires_at > ${now}`)}
    ) order by _tt.position), '[]')
    from ticket_types _tt where _tt.event_id = ${eventId})`;
};

export const salesAreOpen = ({ salesEndAt }: Stock, now: Date) =>
  salesEndAt === null || now < new Date(salesEndAt);
