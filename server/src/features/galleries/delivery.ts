import { limits, type endpoints, type Received } from '@nightlife/contract';
import { and, eq, inArray } from 'drizzle-orm';
import { emit, inTransaction, type Context, type ViewerContext } from '../../core/context';
import { galleries, galleryItems, removedFiles, type media } from '../../core/database/schema';
import { lockKey, onlyRow } from '../../core/database/statement';
import { Refusal } from '../../core/refusal';
import { requireOwnUploads } from '../../rules/uploads';
import { requireUploader } from './access';
import { readItem } from './items';
import { takenAtOf } from './takenAt';

type Upload = typeof media.$inferSelect;

/** Additions and removals take turns, so that the limit and the removed files hold in a race. */
export const lockGallery = (tx: Context, eventId: string) => lockKey(tx.db, `gallery ${eventId}`);

async function knownFiles({ db }: Context, eventId: string, hashes: string[]) {
  const matching = (table: typeof galleryItems | typeof removedFiles) =>
    and(eq(table.eventId, eventId), inArray(table.contentHash, hashes));
  return {
    present: await db.select().from(galleryItems).where(matching(galleryItems)),
    removed: await db.select().from(removedFiles).where(matching(removedFiles)),
  };
}

export async function findFiles(ctx: ViewerContext, eventId: string, hashes: string[]) {
  await requireUploader(ctx, eventId);
  const { present, removed } = await knownFiles(ctx, eventId, hashes);
  return {
    present: present.map((row) => row.contentHash),
    removed: removed.map((row) => row.contentHash),
  };
}

async function requireRoomFor(tx: Context, eventId: string, upload: Upload) {
  const { galleryVideoMs, videoSlackMs, galleryItems: maxItems } = limits;
  if ((upload.durationMs ?? 0) > galleryVideoMs + videoSlackMs) {
    const message = `A video in a gallery lasts at most ${galleryVideoMs / 60_000} minutes.`;
    throw new Refusal('gallery_video_too_long', message, { limit: galleryVideoMs / 60_000 });
  }
  if ((await tx.db.$count(galleryItems, eq(galleryItems.eventId, eventId))) >= maxItems) {
    const message = `A gallery holds at most ${maxItems} photos and videos.`;
    throw new Refusal('gallery_full', message, { limit: maxItems });
  }
}

async function announceIfNew(tx: Context, eventId: string) {
  const opened = await tx.db
    .insert(galleries)
    .values({ eventId })
    .onConflictDoNothing()
    .returning();
  if (opened.length) await emit(tx, 'galleryOpened', { eventId });
}

export async function addItem(
  ctx: ViewerContext,
  { params: { id: eventId }, body }: Received<typeof endpoints.addGalleryItem>,
) {
  const added = await inTransaction(ctx, async (tx) => {
    const { timeZone } = await requireUploader(tx, eventId);
    await lockGallery(tx, eventId);
    const upload = onlyRow(await requireOwnUploads(tx, 'mediaId', [body.mediaId]));
    const { present, removed } = await knownFiles(tx, eventId, [upload.contentHash]);
    const [existing] = present;
    if (existing || removed.length) {
      // The same upload again is a retry after a lost reply, and no duplicate.
      const duplicate = existing?.mediaId !== upload.id;
      if (duplicate) await emit(tx, 'mediaReleased', { mediaIds: [upload.id] });
      return (
        existing && { ...(await readItem(tx, existing.id, { evenIfHidden: true })), duplicate }
      );
    }
    await requireRoomFor(tx, eventId, upload);
    const rows = await tx.db
      .insert(galleryItems)
      .values({
        eventId,
        mediaId: upload.id,
        uploaderId: tx.viewer.id,
        kind: upload.kind,
        contentHash: upload.contentHash,
        credit: body.credit || null,
        takenAt: takenAtOf(upload, timeZone),
        createdAt: tx.now,
      })
      .returning({ id: galleryItems.id });
    await announceIfNew(tx, eventId);
    return { ...(await readItem(tx, onlyRow(rows).id)), duplicate: false };
  });
  // Refused only after the commit, so that the new copy of the removed file is deleted too.
  if (added) return added;
  throw new Refusal('removed_on_request', 'This file was removed on request and cannot return.');
}
