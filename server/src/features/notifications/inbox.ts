import type { Notification } from '@nightlife/contract';
import { and, desc, eq, lt, lte, not, sql } from 'drizzle-orm';
import * as z from 'zod';
import { inTransaction, type ViewerContext } from '../../core/context';
import { cutPage, decodeCursor, type PageRequest } from '../../core/cursor';
import { announcements, notifications, pushDevices } from '../../core/database/schema';
import { lockKey } from '../../core/database/statement';
import { announcementVisible } from '../../rules/visibility/notifications';
import { authorView } from '../../views/author';
import { contentColumns, excerpt } from './contents';
import { kinds } from './kinds';

/** A badge says "99+" from here on, so counting further would be wasted. */
const MOST_COUNTED = 100;

export async function listNotifications(
  { db, now, origin, viewer }: ViewerContext,
  { cursor, limit }: PageRequest,
) {
  const last = decodeCursor(cursor, z.int().positive());
  const joined = eq(announcements.seq, notifications.seq);
  const shown = and(eq(notifications.userId, viewer.id), announcementVisible(viewer.id, now));
  const rows = await db
    .select({ announcement: announcements, read: notifications.read, ...contentColumns })
    .from(notifications)
    .innerJoin(announcements, joined)
    .where(and(shown, last ? lt(notifications.seq, last) : undefined))
    .orderBy(desc(notifications.seq))
    .limit(limit + 1);
  const unread = await db
    .select({ seq: notifications.seq })
    .from(notifications)
    .innerJoin(announcements, joined)
    .where(and(shown, not(notifications.read)))
    .limit(MOST_COUNTED);
  const page = cutPage(rows, limit, {
    positionOf: ({ announcement }) => announcement.seq,
    toItem: ({ announcement, read, from, subject }): Notification => ({
      id: announcement.id,
      kind: announcement.kind,
      from: authorView(origin, from),
      subject: excerpt(subject),
      path: kinds[announcement.kind].path(announcement),
      read,
      createdAt: announcement.createdAt.toISOString(),
    }),
  });
  return { ...page, unreadCount: unread.length };
}

export async function markRead({ db, viewer }: ViewerContext, upTo: string): Promise<void> {
  const newest = sql`(select seq from announcements where id = ${upTo})`;
  await db
    .update(notifications)
    .set({ read: true })
    .where(
      and(
        eq(notifications.userId, viewer.id),
        not(notifications.read),
        lte(notifications.seq, newest),
      ),
    );
}

/** A device that changes hands stops getting its last user's pushes. */
export const registerDevice = (ctx: ViewerContext, token: string) =>
  inTransaction(ctx, async ({ db, viewer: { sessionId } }) => {
    await lockKey(db, `push ${token}`);
    await db.delete(pushDevices).where(eq(pushDevices.token, token));
    await db
      .insert(pushDevices)
      .values({ sessionId, token })
      .onConflictDoUpdate({ target: pushDevices.sessionId, set: { token } });
  });
