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
import { cutPage, decodeCursor } from '../../core/cursor';
import { events, orders, receipts, tickets } from '../../core/database/schema';
import { selectRows } from '../../core/database/statement';
import { found } from '../../core/refusal';
import { eventBriefView, storedEventBrief, type StoredEventBrief } from '../../views/event';
import { ticketCode } from './ticketCode';

interface Paging {
  cursor?: string;
  limit: number;
}

const orderWithEvent = { order: orders, event: storedEventBrief(sql`orders.event_id`) };

const ticketView = (
  ctx: ViewerContext,
  ticket: typeof tickets.$inferSelect,
  event: StoredEventBrief,
): Ticket => ({
  id: ticket.id,
  orderId: ticket.orderId,
  eventId: ticket.eventId,
  ticketTypeId: ticket.ticketTypeId,
  ticketType: ticket.typeName,
  holderId: ctx.viewer.id,
  code: ticketCode(ctx, ticket.id),
  status: ticket.status,
  usedAt: ticket.usedAt?.toISOString() ?? null,
  event: eventBriefView(ctx, event),
});

const chargeView = (
  ctx: ViewerContext,
  order: typeof orders.$inferSelect,
  event: StoredEventBrief,
) => ({
  currency: order.currency,
  subtotalMinor: order.totalMinor - order.feeMinor,
  feeMinor: order.feeMinor,
  totalMinor: order.totalMinor,
  simulated: order.simulated,
  refundedAt: order.refundedAt?.toISOString() ?? null,
  event: eventBriefView(ctx, event),
});

export async function readOrder(ctx: ViewerContext, orderId: string): Promise<Order> {
  const [row] = await ctx.db
    .select(orderWithEvent)
    .from(orders)
    .where(and(eq(orders.id, orderId), eq(orders.userId, ctx.viewer.id)));
  const { order, event } = found(row, 'order');
  const issued = order.paidAt
    ? await ctx.db.select().from(tickets).where(eq(tickets.orderId, orderId)).orderBy(tickets.seq)
    : [];
  const lapsed = order.status === 'pending' && order.expiresAt <= ctx.now;
  return {
    id: order.id,
    userId: ctx.viewer.id,
    eventId: order.eventId,
    status: lapsed ? 'failed' : order.status,
    items: order.lines,
    ...chargeView(ctx, order, event),
    paymentRef: order.paymentRef,
    createdAt: order.createdAt.toISOString(),
    expiresAt: order.expiresAt.toISOString(),
    tickets: issued.map((ticket) => ticketView(ctx, ticket, event)),
  };
}

export async function listTickets(ctx: ViewerContext, { cursor, limit }: Paging) {
  const last = decodeCursor(cursor, z.tuple([instantField, idField, z.int()]));
  const pastCursor =
    last &&
    sql`((${events.startsAt}, ${events.id}, -${tickets.seq})
      < (${last[0]}::timestamptz, ${last[1]}::uuid, ${-last[2]}::bigint))`;
  const rows = await ctx.db
    .select({ ticket: tickets, event: storedEventBrief(events.id) })
    .from(tickets)
    .innerJoin(events, eq(events.id, tickets.eventId))
    .where(and(eq(tickets.holderId, ctx.viewer.id), pastCursor))
    .orderBy(desc(events.startsAt), desc(events.id), tickets.seq)
    .limit(limit + 1);
  return cutPage(rows, limit, {
    positionOf: ({ ticket, event }) => [event.startsAt, event.id, ticket.seq],
    toItem: ({ ticket, event }) => ticketView(ctx, ticket, event),
  });
}

export async function listReceipts(ctx: ViewerContext, { cursor, limit }: Paging) {
  const last = decodeCursor(cursor, z.int());
  const rows = await ctx.db
    .select({ receipt: receipts, ...orderWithEvent })
    .from(orders)
    .innerJoin(receipts, eq(receipts.orderId, orders.id))
    .where(and(eq(orders.userId, ctx.viewer.id), last ? lt(receipts.seq, last) : undefined))
    .orderBy(desc(receipts.seq))
    .limit(limit + 1);
  return cutPage(rows, limit, {
    positionOf: ({ receipt }) => receipt.seq,
    toItem: ({ receipt, order, event }): Receipt => ({
      id: receipt.id,
      orderId: order.id,
      lineItems: order.lines,
      ...chargeView(ctx, order, event),
      issuedAt: receipt.issuedAt.toISOString(),
    }),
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
