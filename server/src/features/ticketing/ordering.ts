import { limits, priceOrder, type NewOrder } from '@nightlife/contract';
import { and, eq, lte } from 'drizzle-orm';
import { after, MINUTE } from '../../core/clock';
import { inTransaction, type Context, type ViewerContext } from '../../core/context';
import { orders } from '../../core/database/schema';
import { onlyRow } from '../../core/database/statement';
import { notFound } from '../../core/refusal';
import { lockEvent } from '../../rules/ticketLocks';
import { holdStock, recordPayment } from './orderWrites';
import { requireGateway } from './payment';
import { linesFor, obstacleTo, readOffer, releaseHolds } from './stock';
import { readOrder } from './wallet';

async function quote(ctx: ViewerContext, { eventId, items }: NewOrder) {
  const offer = await readOffer(ctx, { eventId, userId: ctx.viewer.id });
  if (!offer.visible) throw notFound('event');
  const lines = linesFor(offer, items);
  const obstacle = obstacleTo(lines, offer, ctx.now, (type) => type.remaining + type.heldByViewer);
  if (obstacle) throw obstacle;
  const { feeMinor, totalMinor } = priceOrder(lines);
  const simulated = totalMinor > 0 && requireGateway(ctx).simulated;
  return { lines, currency: onlyRow(offer.stock).currency, feeMinor, totalMinor, simulated };
}

export async function placeOrder(ctx: ViewerContext, wanted: NewOrder) {
  const { eventId } = wanted;
  // Most of a rush is turned away here, without queueing for the lock.
  await quote(ctx, wanted);
  const orderId = await inTransaction(ctx, async (tx) => {
    await lockEvent(tx, eventId);
    await releaseHolds(tx, eventId, tx.viewer.id);
    const priced = await quote(tx, wanted);
    const expiresAt = after(tx.now, limits.holdMinutes * MINUTE);
    const id = await holdStock(tx, { ...priced, userId: tx.viewer.id, eventId, expiresAt });
    if (priced.totalMinor === 0) {
      await recordPayment(tx, { orderId: id, paymentRef: null, wasHeld: true, fulfilled: true });
    }
    return id;
  });
  return readOrder(ctx, orderId);
}

/** Only keeps reads short: a lapsed hold counts as released from the moment that it lapses. */
export async function sweepHolds(ctx: Context) {
  const lapsed = await ctx.db
    .selectDistinct({ eventId: orders.eventId })
    .from(orders)
    .where(and(eq(orders.status, 'pending'), lte(orders.expiresAt, ctx.now)));
  for (const { eventId } of lapsed) {
    await inTransaction(ctx, async (tx) => {
      await lockEvent(tx, eventId);
      await releaseHolds(tx, eventId);
    });
  }
}
