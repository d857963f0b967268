import { and, eq, inArray, lte, sql } from 'drizzle-orm';
import { before, MINUTE } from '../../core/clock';
import { afterCommit, inTransaction, type Context, type ViewerContext } from '../../core/context';
import { orders } from '../../core/database/schema';
import { onlyRow, statement } from '../../core/database/statement';
import type { PaymentGateway } from '../../core/ports/payments';
import { Refusal } from '../../core/refusal';
import { lockEvent } from '../../rules/ticketLocks';
import { eventSelling } from '../../rules/visibility/events';
import { recordPayment } from './orderWrites';
import { chargeOf, sendOwedRefunds } from './refunds';
import { obstacleTo, readOffer, releaseHolds } from './stock';
import { readOrder } from './wallet';

type OrderRow = typeof orders.$inferSelect;

const UNPAID: OrderRow['status'][] = ['pending', 'failed'];

export function requireGateway({ ports }: Context): PaymentGateway {
  if (ports.payments) return ports.payments;
  throw new Refusal(
    'payments_off',
    'This server has no payment gateway, so only free tickets sell.',
  );
}

const selectStanding = statement<
  { id: string; now: Date },
  Pick<OrderRow, 'status' | 'userId'> & { live: boolean; selling: boolean }
>(
  ({ id, now }) => sql`
    select orders.status, user_id as "userId", ${eventSelling(now)} as selling,
      orders.status = 'pending' and expires_at > ${now} as live
    from orders join events on events.id = event_id where orders.id = ${id}`,
);

async function isSellableAfresh(tx: Context, order: OrderRow): Promise<boolean> {
  const offer = await readOffer(tx, order);
  return offer.stock[0]?.currency === order.currency && !obstacleTo(order.lines, offer, tx.now);
}

/** A confirmed payment ends as tickets or as a refund, once. */
function settle(ctx: Context, order: OrderRow, paymentRef: string) {
  const { id, eventId } = order;
  return inTransaction(ctx, async (tx) => {
    await lockEvent(tx, eventId);
    const { status, userId, live, selling } = onlyRow(
      await selectStanding(tx.db, { id, now: tx.now }),
    );
    if (!UNPAID.includes(status)) return;
    if (!live) await releaseHolds(tx, eventId);
    const fulfilled = selling && userId !== null && (live || (await isSellableAfresh(tx, order)));
    await recordPayment(tx, { orderId: id, paymentRef, wasHeld: live, fulfilled });
    if (!fulfilled) afterCommit(tx, (later) => sendOwedRefunds(later, eq(orders.id, id)));
  });
}

/** Asks the gateway, with no transaction open, and acts on its answer. */
async function collect(ctx: Context, order: OrderRow): Promise<'settled' | 'declined' | 'unknown'> {
  const gateway = requireGateway(ctx);
  let paymentRef: string | null;
  try {
    paymentRef = await gateway.confirm(chargeOf(order));
  } catch (err) {
    ctx.log.warn({ err }, 'The payment gateway gave no answer');
    return 'unknown';
  }
  if (paymentRef !== null) {
    await settle(ctx, order, paymentRef);
    return 'settled';
  }
  // A later attempt may be in flight, and keeps its own mark.
  const thisAttempt = lte(orders.paymentAskedAt, order.paymentAskedAt ?? ctx.now);
  await ctx.db
    .update(orders)
    .set({ paymentAskedAt: null })
    .where(and(eq(orders.id, order.id), thisAttempt));
  return 'declined';
}

export async function payOrder(ctx: ViewerContext, orderId: string) {
  const [unpaid] = await ctx.db
    .update(orders)
    .set({ paymentAskedAt: ctx.now })
    .where(
      and(eq(orders.id, orderId), eq(orders.userId, ctx.viewer.id), inArray(orders.status, UNPAID)),
    )
    .returning();
  const outcome = unpaid && (await collect(ctx, unpaid));
  if (outcome === 'declined') throw new Refusal('payment_declined', 'The payment was declined.');
  if (outcome === 'unknown') {
    throw new Refusal('unavailable', 'The payment is not confirmed yet. Check the order shortly.');
  }
  return readOrder(ctx, orderId);
}

/** Finishes payments that a crash or a silent gateway left open. */
export async function sweepPayments(ctx: Context) {
  if (!ctx.ports.payments) return;
  const open = await ctx.db
    .select()
    .from(orders)
    .where(lte(orders.paymentAskedAt, before(ctx.now, MINUTE)))
    .orderBy(orders.paymentAskedAt);
  for (const order of open) await collect(ctx, order);
}
