import { and, eq, inArray, lte } from 'drizzle-orm';
import { before, MINUTE } from '../../core/clock';
import { afterCommit, inTransaction, type Context, type ViewerContext } from '../../core/context';
import { orders, receipts, tickets } from '../../core/database/schema';
import { onlyRow } from '../../core/database/statement';
import type { PaymentGateway } from '../../core/ports/payments';
import { Refusal } from '../../core/refusal';
import { lockEvent } from '../../rules/ticketLocks';
import { chargeOf, sendOwedRefunds } from './refunds';
import { obstacleTo, readOffer, releaseHolds, shiftStock } from './stock';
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

async function recordPayment(tx: Context, orderId: string, outcome: Partial<OrderRow>) {
  await tx.db
    .update(orders)
    .set({ ...outcome, paidAt: tx.now, paymentAskedAt: null })
    .where(eq(orders.id, orderId));
  await tx.db.insert(receipts).values({ orderId, issuedAt: tx.now });
}

/** Turns an order into tickets and a receipt. Needs the event's lock. */
export async function fulfil(tx: Context, order: OrderRow, paymentRef: string | null) {
  await shiftStock(tx, order.lines, { held: order.status === 'pending' ? -1 : 0, sold: 1 });
  await recordPayment(tx, order.id, { status: 'paid', paymentRef });
  await tx.db.insert(tickets).values(
    order.lines.flatMap(({ ticketTypeId, name, quantity }) =>
      Array.from({ length: quantity }, () => ({
        orderId: order.id,
        eventId: order.eventId,
        ticketTypeId,
        typeName: name,
        holderId: order.userId,
        status: 'valid' as const,
      })),
    ),
  );
}

async function giveBack(tx: Context, order: OrderRow, paymentRef: string) {
  if (order.status === 'pending') await shiftStock(tx, order.lines, { held: -1 });
  await recordPayment(tx, order.id, {
    status: 'refunded',
    paymentRef,
    refundedAt: tx.now,
    refundOwed: true,
  });
  afterCommit(tx, (ctx) => sendOwedRefunds(ctx, eq(orders.id, order.id)));
}

async function canFulfil(tx: Context, order: OrderRow): Promise<boolean> {
  const offer = await readOffer(tx, order);
  if (!offer.selling || order.userId === null) return false;
  // A live hold is a promise. Without one, the order must be sellable afresh.
  if (order.status === 'pending') return true;
  return offer.stock[0]?.currency === order.currency && !obstacleTo(order.lines, offer, tx.now);
}

/** A confirmed payment ends as tickets or as a refund, once. */
function settle(ctx: Context, { id, eventId }: OrderRow, paymentRef: string) {
  return inTransaction(ctx, async (tx) => {
    await lockEvent(tx, eventId);
    await releaseHolds(tx, eventId);
    const order = onlyRow(await tx.db.select().from(orders).where(eq(orders.id, id)));
    if (!UNPAID.includes(order.status)) return;
    await ((await canFulfil(tx, order)) ? fulfil : giveBack)(tx, order, paymentRef);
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
