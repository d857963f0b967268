import type { AuthorType } from '@nightlife/contract';
import { sql } from 'drizzle-orm';
import {
  bigint,
  bigserial,
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { ownedByUser, users } from './accounts';
import { instant, primaryId, storedCount } from './columns';
import { eventReference, events } from './events';
import { media } from './media';
import { venues } from './venues';

const sequenceNumber = () => bigserial({ mode: 'number' });

export const posts = pgTable(
  'posts',
  {
    id: primaryId(),
    /** Orders posts that share an instant, and tells a stream what it has missed. */
    seq: sequenceNumber(),
    authorType: text().$type<AuthorType>().notNull(),
    authorId: uuid().notNull(),
    text: text().notNull(),
    venueId: uuid().references(() => venues.id),
    eventId: uuid().references(() => events.id, { onDelete: 'set null' }),
    announcesGallery: boolean().notNull().default(false),
    /** The coarse map cell where the post is placed. */
    cell: integer(),
    isPromotion: boolean().notNull().default(false),
    promoEndsAt: instant(),
    likeCount: storedCount(),
    commentCount: storedCount(),
    createdAt: instant().notNull(),
    editedAt: instant(),
  },
  (table) => [
    index().on(table.seq),
    index().on(table.authorId, table.createdAt, table.seq),
    index().on(table.cell, table.createdAt, table.seq),
    index()
      .on(table.authorId, table.promoEndsAt)
      .where(sql`is_promotion`),
    index()
      .on(table.cell, table.promoEndsAt)
      .where(sql`is_promotion`),
    index()
      .on(table.venueId)
      .where(sql`venue_id is not null`),
    index()
      .on(table.eventId)
      .where(sql`event_id is not null`),
  ],
);

const ownedByPost = () =>
  uuid()
    .notNull()
    .references(() => posts.id, { onDelete: 'cascade' });

export const postMedia = pgTable(
  'post_media',
  {
    postId: ownedByPost(),
    position: smallint().notNull(),
    mediaId: uuid()
      .notNull()
      .references(() => media.id, { onDelete: 'cascade' }),
    altText: text().notNull().default(''),
  },
  (table) => [primaryKey({ columns: [table.postId, table.position] }), index().on(table.mediaId)],
);

export const likes = pgTable('likes', { userId: ownedByUser(), postId: ownedByPost() }, (table) => [
  primaryKey({ columns: [table.userId, table.postId] }),
  index().on(table.postId),
]);

export const comments = pgTable(
  'comments',
  {
    id: primaryId(),
    seq: sequenceNumber(),
    postId: ownedByPost(),
    /** Who typed it. An answer from a venue or promoter outlives that person's account. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    authorType: text().$type<AuthorType>().notNull(),
    authorId: uuid().notNull(),
    parentId: uuid().references((): AnyPgColumn => comments.id, { onDelete: 'set null' }),
    /** The parent's `seq`, which sorts a reply into its thread. */
    parentSeq: bigint({ mode: 'number' }),
    text: text().notNull(),
    /** Whether it is part of the post's count; false while its author's account is hidden. */
    counted: boolean().notNull().default(true),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('comments_in_thread_order').on(table.postId, sql`coalesce(parent_seq, seq)`, table.seq),
    index().on(table.userId),
    index()
      .on(table.parentId)
      .where(sql`parent_id is not null`),
  ],
);

export const commentBars = pgTable(
  'comment_bars',
  { hostId: uuid().notNull(), userId: ownedByUser() },
  (table) => [primaryKey({ columns: [table.hostId, table.userId] }), index().on(table.userId)],
);

/** Outlives its post, so that a gallery is announced only once. */
export const announcedGalleries = pgTable('announced_galleries', {
  eventId: eventReference().primaryKey(),
});

/** Lets a stream that was asleep learn what has gone. `seq` comes from the posts' sequence. */
export const postRemovals = pgTable(
  'post_removals',
  {
    seq: bigint({ mode: 'number' }).primaryKey(),
    postId: uuid().notNull(),
    authorId: uuid().notNull(),
    cell: integer(),
    removedAt: instant().notNull(),
  },
  (table) => [index().on(table.removedAt)],
);

/** Lets the later pages of a feed see a person's follows as they stood at its first page. */
export const followChanges = pgTable(
  'follow_changes',
  {
    userId: ownedByUser(),
    seq: sequenceNumber(),
    hostId: uuid().notNull(),
    following: boolean().notNull(),
    changedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.seq] }), index().on(table.changedAt)],
);

/** What the posting limits count. Deleting a post or comment does not earn it back. */
export const recentWrites = pgTable(
  'recent_writes',
  {
    userId: ownedByUser(),
    kind: text({ enum: ['post', 'comment'] }).notNull(),
    writtenAt: instant().notNull(),
  },
  (table) => [index().on(table.userId, table.kind, table.writtenAt)],
);
