import { and, eq, sql } from 'drizzle-orm';
import type { Context, Reactions } from '../../core/context';
import {
  announcedGalleries,
  comments,
  events,
  postRemovals,
  posts,
} from '../../core/database/schema';
import { onlyRow } from '../../core/database/statement';
import { removeComment } from './comments';
import { recordFollowChange } from './feed';
import { cellOfVenue, movePostsWithVenue } from './placement';
import { announceRemoval, dropFailedMedia, removePosts } from './removal';
import { publish } from './writing';

/** Takes a person's likes and comments out of every count, or puts them back. */
async function setCounted({ db }: Context, userId: string, counted: boolean) {
  const step = counted ? 1 : -1;
  await db.execute(sql`
    update posts set like_count = like_count + ${step}::int
    where id in (select post_id from likes where user_id = ${userId})`);
  await db.execute(sql`
    with changed as (
      update comments set counted = ${counted}
      where user_id = ${userId} and author_type = 'user' and counted <> ${counted}
      returning post_id)
    update posts set comment_count = comment_count + ${step}::int * tally.comments
    from (select post_id, count(*)::int as comments from changed group by post_id) tally
    where posts.id = tally.post_id`);
}

async function announceGallery(tx: Context, { eventId }: { eventId: string }) {
  const first = await tx.db
    .insert(announcedGalleries)
    .values({ eventId })
    .onConflictDoNothing()
    .returning();
  if (!first.length) return;
  const { venueId, promoterId } = onlyRow(
    await tx.db.select().from(events).where(eq(events.id, eventId)),
  );
  await publish(tx, {
    authorType: promoterId ? 'promoter' : 'venue',
    authorId: promoterId ?? venueId,
    text: '',
    venueId,
    eventId,
    announcesGallery: true,
    cell: await cellOfVenue(tx, venueId),
  });
}

export const postReactions: Reactions = {
  async accountHidden(tx, { userId }) {
    await setCounted(tx, userId, false);
    await announceRemoval(tx, eq(posts.authorId, userId));
  },
  accountRestored: (tx, { userId }) => setCounted(tx, userId, true),
  async accountErased(tx, { userId }) {
    await removePosts(tx, eq(posts.authorId, userId));
    await tx.db.delete(postRemovals).where(eq(postRemovals.authorId, userId));
    await tx.db
      .delete(comments)
      .where(and(eq(comments.userId, userId), eq(comments.authorType, 'user')));
  },
  async contentTakenDown(tx, { targetType, targetId }) {
    if (targetType === 'post') await removePosts(tx, eq(posts.id, targetId));
    if (targetType === 'comment') await removeComment(tx, targetId);
  },
  followChanged: recordFollowChange,
  galleryOpened: announceGallery,
  mediaFailed: dropFailedMedia,
  venueMoved: movePostsWithVenue,
};
