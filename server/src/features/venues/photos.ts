import { eq, sql } from 'drizzle-orm';
import { emit, type ViewerContext } from '../../core/context';
import { venuePhotos, venues } from '../../core/database/schema';
import { requireOwnUploads } from '../../rules/uploads';
import { storedMedia } from '../../views/media';

/** A manager adds only their own uploads, and may keep or reorder those of the others. */
export async function setPhotos(tx: ViewerContext, venueId: string, photoIds: string[]) {
  const removed = await tx.db
    .delete(venuePhotos)
    .where(eq(venuePhotos.venueId, venueId))
    .returning();
  const earlierIds = removed.map(({ mediaId }) => mediaId);
  const addedIds = photoIds.filter((id) => !earlierIds.includes(id));
  await requireOwnUploads(tx, 'photoIds', addedIds, { photosOnly: true });
  if (photoIds.length) {
    await tx.db.insert(venuePhotos).values(photoIds.map((mediaId) => ({ venueId, mediaId })));
  }
  const copies = photoIds.map((id) => storedMedia(sql`${id}`));
  await tx.db
    .update(venues)
    .set({
      coverId: photoIds[0] ?? null,
      photos: sql`json_build_array(${sql.join(copies, sql`,`)})`,
    })
    .where(eq(venues.id, venueId));
  const mediaIds = earlierIds.filter((id) => !photoIds.includes(id));
  if (mediaIds.length) await emit(tx, 'mediaReleased', { mediaIds });
}
