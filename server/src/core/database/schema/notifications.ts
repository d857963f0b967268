import type { AuthorType, NotificationKind } from '@nightlife/contract';
import { sql } from 'drizzle-orm';
import {
  bigint,
  bigserial,
  boolean,
  index,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { ownedByUser, sessions, users } from './accounts';
import { instant } from './columns';
import { events } from './events';
import { comments, posts } from './posts';
import { teamInvitations } from './teams';

/** One thing to tell, stored once. It holds no words, so it follows edits and goes with its subject. */
export const announcements = pgTable(
  'announcements',
  {
    seq: bigserial({ mode: 'number' }).primaryKey(),
    id: uuid().notNull().defaultRandom().unique(),
    kind: text().$type<NotificationKind>().notNull(),
    fromType: text().$type<AuthorType>().notNull(),
    fromId: uuid().notNull(),
    /** Whoever caused it, and so is not told. */
    actorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    eventId: uuid().references(() => events.id, { onDelete: 'cascade' }),
    postId: uuid().references(() => posts.id, { onDelete: 'cascade' }),
    commentId: uuid().references(() => comments.id, { onDelete: 'cascade' }),
    invitationId: uuid().references(() => teamInvitations.id, { onDelete: 'cascade' }),
    /** Set on what is told only once, however often it happens. */
    onceKey: text().unique(),
    delivered: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    index()
      .on(table.seq)
      .where(sql`not delivered`),
    index().on(table.createdAt),
    index().on(table.postId),
    index().on(table.commentId),
    index().on(table.invitationId),
  ],
);

export const notifications = pgTable(
  'notifications',
  {
    userId: ownedByUser(),
    seq: bigint({ mode: 'number' })
      .notNull()
      .references(() => announcements.seq, { onDelete: 'cascade' }),
    read: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.seq] }),
    index().on(table.seq, table.userId),
  ],
);

/** Tied to a sign-in, so that whatever ends one also stops its pushes. */
export const pushDevices = pgTable('push_devices', {
  sessionId: uuid()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  token: text().notNull().unique(),
});
