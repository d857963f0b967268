import { attachmentProblem, limits, type PostChanges } from '@nightlife/contract';
import { eq, inArray } from 'drizzle-orm';
import { SECOND } from '../../core/clock';
import { emit, type ViewerContext } from '../../core/context';
import { media, postMedia } from '../../core/database/schema';
import { invalidField } from '../../core/refusal';
import { requireOwnUploads } from '../../rules/uploads';

const RULE = `A post takes up to ${limits.photosPerPost} photos, or one video of up to ${limits.postVideoMs / SECOND} s.`;

/**
 * Makes a post's attachments those that the request asks for, and gives their number. What is
 * already attached may stay, whichever of a venue's managers uploaded it.
 */
export async function attach(tx: ViewerContext, postId: string, asked: PostChanges) {
  const ofThisPost = eq(postMedia.postId, postId);
  const earlier = await tx.db
    .select()
    .from(postMedia)
    .where(ofThisPost)
    .orderBy(postMedia.position);
  const earlierTexts = new Map(earlier.map(({ mediaId, altText }) => [mediaId, altText]));
  const mediaIds = asked.mediaIds ?? [...earlierTexts.keys()];
  const added = mediaIds.filter((id) => !earlierTexts.has(id));
  const dropped = [...earlierTexts.keys()].filter((id) => !mediaIds.includes(id));

  if (added.length) {
    await requireOwnUploads(tx, 'mediaIds', added);
    const files = await tx.db.select().from(media).where(inArray(media.id, mediaIds));
    const problem = attachmentProblem(files);
    if (problem) throw invalidField('mediaIds', problem, RULE);
  }
  if (earlier.length) await tx.db.delete(postMedia).where(ofThisPost);
  const rows = mediaIds.map((mediaId, position) => ({
    postId,
    position,
    mediaId,
    altText: asked.altTexts?.[mediaId] ?? earlierTexts.get(mediaId),
  }));
  if (rows.length) await tx.db.insert(postMedia).values(rows);
  if (dropped.length) await emit(tx, 'mediaReleased', { mediaIds: dropped });
  return rows.length;
}
