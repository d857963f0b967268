import { and, eq, inArray, lt, notExists, sql, type SQL } from 'drizzle-orm';
import { before, DAY } from '../../core/clock';
import { emit, type Context } from '../../core/context';
import { postMedia, postRemovals, posts } from '../../core/database/schema';
import { broadcast } from '../../core/live';

/** When many go at once, older ones are unlikely to be on anyone's screen. */
const MOST_ANNOUNCED = 100;

const REMOVAL_MEMORY = 7 * DAY;

/** Tells streams, open now or catching up later, that these posts are gone. */
export async function announceRemoval(tx: Context, which: SQL | undefined): Promise<void> {
  const gone = await tx.db
    .select({ postId: posts.id, authorId: posts.authorId, cell: posts.cell })
    .from(posts)
    .where(which)
    .orderBy(sql`created_at desc`)
    .limit(MOST_ANNOUNCED);
  if (!gone.length) return;
  const removals = await tx.db
    .insert(postRemovals)
    .values(
      gone.map((post) => ({ ...post, seq: sql`nextval('posts_seq_seq')`, removedAt: tx.now })),
    )
    .returning();
  for (const { postId, seq, authorId, cell } of removals) {
    await broadcast(tx, { type: 'removed', id: postId, seq, authorId, cell });
  }
}

/** Deletes posts with their likes and comments, and lets their files go. */
export async function removePosts(tx: Context, which: SQL | undefined): Promise<void> {
  await announceRemoval(tx, which);
  const doomed = tx.db.select({ id: posts.id }).from(posts).where(which).for('update');
  const released = await tx.db
    .delete(postMedia)
    .where(inArray(postMedia.postId, doomed))
    .returning();
  await tx.db.delete(posts).where(which);
  const mediaIds = released.map(({ mediaId }) => mediaId);
  if (mediaIds.length) await emit(tx, 'mediaReleased', { mediaIds });
}

/** A video that could not be converted leaves its posts, and a post left empty goes with it. */
export async function dropFailedMedia(tx: Context, { mediaId }: { mediaId: string }) {
  const dropped = await tx.db.delete(postMedia).where(eq(postMedia.mediaId, mediaId)).returning();
  const attachments = tx.db.select().from(postMedia).where(eq(postMedia.postId, posts.id));
  for (const { postId } of dropped) {
    await removePosts(tx, and(eq(posts.id, postId), eq(posts.text, ''), notExists(attachments)));
  }
}

export const sweepRemovals = ({ db, now }: Context) =>
  db.delete(postRemovals).where(lt(postRemovals.removedAt, before(now, REMOVAL_MEMORY)));
