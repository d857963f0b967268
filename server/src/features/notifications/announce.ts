import type { NotificationKind } from '@nightlife/contract';
import { eq, sql } from 'drizzle-orm';
import type { Context, Reactions } from '../../core/context';
import {
  announcements,
  comments,
  events,
  posts,
  teamInvitations,
} from '../../core/database/schema';

export const ANNOUNCEMENT_CHANNEL = 'nightlife_announcements';

type Announcement = Omit<typeof announcements.$inferInsert, 'createdAt'>;

/** All that the request pays for, whatever the size of the audience: one row and a signal. */
async function announce({ db, now, viewer }: Context, announcement: Announcement) {
  await db
    .insert(announcements)
    .values({ actorId: viewer?.id, createdAt: now, ...announcement })
    .onConflictDoNothing();
  await db.execute(sql`select pg_notify(${ANNOUNCEMENT_CHANNEL}, '')`);
}

const aboutEvent =
  (kind: NotificationKind, { once = false, evenIfOver = false } = {}) =>
  async (tx: Context, { eventId }: { eventId: string }) => {
    const [event] = await tx.db.select().from(events).where(eq(events.id, eventId));
    if (!event || (event.endsAt <= tx.now && !evenIfOver)) return;
    await announce(tx, {
      kind,
      fromType: event.promoterId ? 'promoter' : 'venue',
      fromId: event.promoterId ?? event.venueId,
      eventId,
      onceKey: once ? `${kind} ${eventId}` : null,
    });
  };

export const announcing: Reactions = {
  eventPublished: aboutEvent('new_event', { once: true }),
  eventChanged: aboutEvent('event_changed'),
  eventCancelled: aboutEvent('event_cancelled', { once: true }),
  galleryOpened: aboutEvent('gallery', { once: true, evenIfOver: true }),
  removalRequested: aboutEvent('removal_request', { evenIfOver: true }),

  async postCreated(tx, { postId }) {
    const [post] = await tx.db.select().from(posts).where(eq(posts.id, postId));
    if (!post?.isPromotion) return;
    await announce(tx, {
      kind: 'special',
      fromType: post.authorType,
      fromId: post.authorId,
      postId,
    });
  },

  async commentAdded(tx, { commentId }) {
    const [comment] = await tx.db.select().from(comments).where(eq(comments.id, commentId));
    if (!comment) return;
    const { authorType: fromType, authorId: fromId, postId } = comment;
    const about = { fromType, fromId, postId, commentId };
    await announce(tx, { kind: 'comment', ...about });
    if (comment.parentId) await announce(tx, { kind: 'reply', ...about });
  },

  async teamInvited(tx, { invitationId }) {
    const [invitation] = await tx.db
      .select()
      .from(teamInvitations)
      .where(eq(teamInvitations.id, invitationId));
    if (!invitation?.userId) return;
    await announce(tx, {
      kind: 'invitation',
      fromType: invitation.hostType,
      fromId: invitation.hostId,
      actorId: invitation.invitedBy,
      invitationId,
      onceKey: `invitation ${invitationId}`,
    });
  },
};
