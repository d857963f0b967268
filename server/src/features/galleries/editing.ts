import type { endpoints, Received } from '@nightlife/contract';
import { and, eq, isNull, type SQL } from 'drizzle-orm';
import { emit, inTransaction, type Context, type ViewerContext } from '../../core/context';
import {
  galleries,
  galleryItems,
  hiddenMedia,
  removalRequests,
  removedFiles,
} from '../../core/database/schema';
import { invalidField, notAllowed } from '../../core/refusal';
import { mayEdit, requireTeam } from './access';
import { lockGallery } from './delivery';
import { findItem, readItem } from './items';
import { readOutline } from './outline';

export const setCredit = ({ db }: Context, which: SQL | undefined, credit: string) =>
  db
    .update(galleryItems)
    .set({ credit: credit || null })
    .where(which);

export async function updateGallery(
  ctx: ViewerContext,
  { params: { id: eventId }, body }: Received<typeof endpoints.updateGallery>,
) {
  const { coverItemId, credit } = body;
  await inTransaction(ctx, async (tx) => {
    await requireTeam(tx, eventId);
    if (coverItemId) {
      if ((await requireEditable(tx, coverItemId)).eventId !== eventId) {
        throw invalidField('coverItemId', 'invalid', 'Choose the cover from this gallery.');
      }
      await tx.db.update(galleries).set({ coverItemId }).where(eq(galleries.eventId, eventId));
    }
    if (credit !== undefined) {
      const own = and(eq(galleryItems.eventId, eventId), eq(galleryItems.uploaderId, tx.viewer.id));
      await setCredit(tx, own, credit);
    }
  });
  return readOutline(ctx, eventId);
}

async function requireEditable(ctx: ViewerContext, itemId: string) {
  const { item, access } = await findItem(ctx, itemId);
  if (!mayEdit(access, ctx.viewer.id, item.uploaderId)) {
    throw notAllowed("Only the event's managers and whoever added this can change it.");
  }
  return item;
}

export function creditItem(ctx: ViewerContext, itemId: string, credit: string) {
  return inTransaction(ctx, async (tx) => {
    await requireEditable(tx, itemId);
    await setCredit(tx, eq(galleryItems.id, itemId), credit);
    return readItem(tx, itemId);
  });
}

/** Deletes items and releases their files. With `bar`, those files cannot be added again. */
export async function dropItems(tx: Context, which: SQL, { bar = false } = {}) {
  const dropped = await tx.db.delete(galleryItems).where(which).returning();
  if (!dropped.length) return;
  if (bar) {
    const files = dropped.map(({ eventId, contentHash }) => ({ eventId, contentHash }));
    await tx.db.insert(removedFiles).values(files).onConflictDoNothing();
  }
  await emit(tx, 'mediaReleased', { mediaIds: dropped.map((item) => item.mediaId) });
}

export function deleteItem(ctx: ViewerContext, itemId: string) {
  return inTransaction(ctx, async (tx) => {
    const { eventId } = await requireEditable(tx, itemId);
    await lockGallery(tx, eventId);
    const openRequests = await tx.db.$count(
      removalRequests,
      and(eq(removalRequests.itemId, itemId), isNull(removalRequests.keptAt)),
    );
    await dropItems(tx, eq(galleryItems.id, itemId), { bar: openRequests > 0 });
  });
}

export function hideItem(ctx: ViewerContext, itemId: string) {
  return inTransaction(ctx, async (tx) => {
    await findItem(tx, itemId);
    await tx.db.insert(hiddenMedia).values({ userId: tx.viewer.id, itemId }).onConflictDoNothing();
  });
}
