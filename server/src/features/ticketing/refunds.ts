import { and, eq, sql, type SQL } from 'drizzle-orm';
import { afterCommit, type Context } from '../../core/context';
import { orders, tickets, ticketTypes } from '../../core/database/schema';
import type { Charge } from '../../core/ports/payments';

export const chargeOf = ({ id, totalMinor, currency }: typeof orders.$inferSelect): Charge => ({
  orderId: id,
  amountMinor: totalMinor,
  currency,
});

/**
 * Runs in the transaction that cancels, under the event's lock, so all of it happens or none. Only
 * the calls to the gateway come later, from the `refundOwed` marks.
 */
export async function refundEvent(tx: Context, { eventId }: { eventId: string }) {
  const ofEvent = eq(orders.eventId, eventId);
  await tx.db
    .update(tickets)
    .set({ status: 'void', voidReason: 'event_cancelled' })
    .where(eq(tickets.eventId, eventId));
  await tx.db
    .update(orders)
    .set({ status: 'refunded', refundedAt: tx.now, refundOwed: sql`${orders.totalMinor} > 0` })
    .where(and(ofEvent, eq(orders.status, 'paid')));
  await tx.db
    .update(orders)
    .set({ status: 'failed' })
    .where(and(ofEvent, eq(orders.status, 'pending')));
  await tx.db.update(ticketTypes).set({ sold: 0, held: 0 }).where(eq(ticketTypes.eventId, eventId));
  afterCommit(tx, (ctx) => sendOwedRefunds(ctx, ofEvent));
}

/** A refund that the gateway does not confirm stays owed, and the next sweep asks again. */
export async function sendOwedRefunds({ db, ports, log }: Context, which?: SQL) {
  if (!ports.payments) return;
  const owed = await db
    .select()
    .from(orders)
    .where(and(sql`${orders.refundOwed}`, which));
  for (const order of owed) {
    try {
      await ports.payments.refund(chargeOf(order));
    } catch (err) {
      log.warn({ err, orderId: order.id }, 'The payment gateway did not confirm a refund');
      continue;
    }
    await db.update(orders).set({ refundOwed: false }).where(eq(orders.id, order.id));
  }
}

/** Orders and receipts stay for the books, with nothing that leads back to the person. */
export async function anonymiseBuyer({ db }: Context, { userId }: { userId: string }) {
  await db
    .update(tickets)
    .set({ status: 'void', voidReason: 'account_closed' })
    .where(and(eq(tickets.holderId, userId), eq(tickets.status, 'valid')));
  await db.update(orders).set({ userId: null, paymentRef: null }).where(eq(orders.userId, userId));
}
