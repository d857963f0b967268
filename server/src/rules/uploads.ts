import { and, eq, inArray, ne } from 'drizzle-orm';
import type { ViewerContext } from '../core/context';
import { media } from '../core/database/schema';
import { invalidField } from '../core/refusal';

/**
 * The viewer's own uploads, in the order asked, held until the transaction ends so that none is
 * swept while it is being attached. `field` names the request's field in a refusal.
 */
export async function requireOwnUploads(
  tx: ViewerContext,
  field: string,
  mediaIds: string[],
  { photosOnly = false } = {},
) {
  if (!mediaIds.length) return [];
  const owned = await tx.db
    .select()
    .from(media)
    .where(
      and(
        inArray(media.id, mediaIds),
        eq(media.uploaderId, tx.viewer.id),
        ne(media.status, 'failed'),
      ),
    )
    .for('key share');
  return mediaIds.map((id) => {
    const upload = owned.find((each) => each.id === id);
    if (!upload) throw invalidField(field, 'unknown_upload', 'Attach only your own uploads.');
    if (photosOnly && upload.kind !== 'photo')
      throw invalidField(field, 'not_a_photo', 'Use a photo.');
    return upload;
  });
}
