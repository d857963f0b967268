import {
  idField,
  instantField,
  type Order,
  type Receipt,
  type Ticket,
  type Wallet,
} from '@nightlife/contract';
import { and, desc, eq, lt, sql } from 'drizzle-orm';
import { DateTime } from 'luxon';
import * as z from 'zod';
import type { ViewerContext } from '../../core/context';
import { cutPage, decodeCursor, type PageRequest } from '../../core/cursor';
import { events, orders, receipts, tickets } from '../../core/database/schema';
import { isoInstant, selectRows, statement } from '../../core/database/statement';
import { found } from '../../core/refusal';
import { eventBriefView, storedEventBrief, type StoredEventBrief } from '../../views/event';
import { ticketCode } from './ticketCode';

type StoredTicket = Omit<Ticket, 'code' | 'event'>;
type StoredOrder = Omit<Order, 'event' | 'tickets'> & { event: StoredEventBrief };

const storedTicket = sql<StoredTicket>`json_build_object('id', tickets.id, 'orderId', order_id,
  'eventId', tickets.event_id, 'ticketTypeId', ticket_type_id, 'ticketType', type_name,
  'holderId', holder_id, 'status', tickets.status, 'usedAt', ${isoInstant(sql`used_at`)})`;

const ticketView = (ctx: ViewerContext, ticket: StoredTicket, event: StoredEventBrief): Ticket => ({
  ...ticket,
  code: ticketCode(ctx, ticket.id),
  event: eventBriefView(ctx, event),
});

/** What an order and its receipt both say. */
const chargeFields = sql`'currency', currency, 'subtotalMinor', total_minor - fee_minor,
  'feeMinor', fee_minor, 'totalMinor', total_minor, 'simulated', simulated,
  'refundedAt', ${isoInstant(sql`refunded_at`)}, 'event', ${storedEventBrief(sql`orders.event_id`)}`;

const selectOrder = statement<
  { id: string; userId: string; now: Date },
  { stored: StoredOrder; issued: StoredTicket[] }
>(
  ({ id, userId, now }) => sql`
    select json_build_object('id', id, 'userId', user_id, 'eventId', event_id, 'items', lines,
        'status', case when status = 'pending' and expires_at <= ${now} then 'failed' else status end,
        'paymentRef', payment_ref, 'createdAt', ${isoInstant(sql`created_at`)},
        'expiresAt', ${isoInstant(sql`expires_at`)}, ${chargeFields}) as stored,
      (select coalesce(json_agg(${storedTicket} order by seq), '[]')
        from tickets where order_id = orders.id) as issued
    from orders where id = ${id} and user_id = ${userId}`,
);

export async function readOrder(ctx: ViewerContext, id: string): Promise<Order> {
  const [row] = await selectOrder(ctx.db, { id, userId: ctx.viewer.id, now: ctx.now });
  const { stored, issued } = found(row, 'order');
  return {
    ...stored,
    event: eventBriefView(ctx, stored.event),
    tickets: issued.map((ticket) => ticketView(ctx, ticket, stored.event)),
  };
}

export async function listTickets(ctx: ViewerContext, { cursor, limit }: PageRequest) {
  const last = decodeCursor(cursor, z.tuple([instantField, idField, z.int()]));
  const pastCursor =
    last &&
    sql`((${events.startsAt}, ${events.id}, -${tickets.seq})
      < (${last[0]}::timestamptz, ${last[1]}::uuid, ${-last[2]}::bigint))`;
  const rows = await ctx.db
    .select({ seq: tickets.seq, ticket: storedTicket, event: storedEventBrief(events.id) })
    .from(tickets)
    .innerJoin(events, eq(events.id, tickets.eventId))
    .where(and(eq(tickets.holderId, ctx.viewer.id), pastCursor))
    .orderBy(desc(events.startsAt), desc(events.id), tickets.seq)
    .limit(limit + 1);
  return cutPage(rows, limit, {
    positionOf: ({ seq, event }) => [event.startsAt, event.id, seq],
    toItem: ({ ticket, event }) => ticketView(ctx, ticket, event),
  });
}

const storedReceipt = sql<Omit<Receipt, 'event'> & { event: StoredEventBrief }>`json_build_object(
  'id', receipts.id, 'orderId', orders.id, 'lineItems', lines,
  'issuedAt', ${isoInstant(sql`issued_at`)}, ${chargeFields})`;

export async function listReceipts(ctx: ViewerContext, { cursor, limit }: PageRequest) {
  const last = decodeCursor(cursor, z.int());
  const rows = await ctx.db
    .select({ seq: receipts.seq, receipt: storedReceipt })
    .from(orders)
    .innerJoin(receipts, eq(receipts.orderId, orders.id))
    .where(and(eq(orders.userId, ctx.viewer.id), last ? lt(receipts.seq, last) : undefined))
    .orderBy(desc(receipts.seq))
    .limit(limit + 1);
  return cutPage(rows, limit, {
    positionOf: ({ seq }) => seq,
    toItem: ({ receipt }): Receipt => ({ ...receipt, event: eventBriefView(ctx, receipt.event) }),
  });
}

/** A refund counts in the month when it was made, so a month's total can be negative. */
export async function readWallet(
  { db, now, viewer }: ViewerContext,
  timeZone: string,
): Promise<Wallet> {
  const spentIn = (months: number) => {
    const month = DateTime.fromJSDate(now, { zone: timeZone }).plus({ months });
    return selectRows<Wallet['thisMonth'][number]>(
      db,
      sql`select currency, sum(movement.amount)::float8 as "totalMinor"
        from orders,
          lateral (values (paid_at, total_minor), (refunded_at, -total_minor)) movement (at, amount)
        where user_id = ${viewer.id} and total_minor > 0 and movement.at
          between ${month.startOf('month').toJSDate()} and ${month.endOf('month').toJSDate()}
        group by currency order by currency`,
    );
  };
  return { thisMonth: await spentIn(0), lastMonth: await spentIn(-1) };
}
