import { sql } from 'drizzle-orm';
import { bigint, index, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { ownedByUser, users } from './accounts';
import { instant, primaryId } from './columns';
import { eventReference } from './events';
import { media } from './media';

export const galleryItems = pgTable(
  'gallery_items',
  {
    id: primaryId(),
    /** Orders the shots of a burst, which share a capture time. */
    seq: bigint({ mode: 'number' }).generatedByDefaultAsIdentity(),
    eventId: eventReference(),
    mediaId: uuid()
      .notNull()
      .references(() => media.id),
    uploaderId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** Copied from the upload, like its hash, so that counting a gallery needs no join. */
    kind: text({ enum: ['photo', 'video'] }).notNull(),
    contentHash: text().notNull(),
    /** Null shows the uploader's name. */
    credit: text(),
    takenAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.eventId, table.takenAt, table.seq, table.kind, table.id),
    unique().on(table.eventId, table.contentHash),
    index().on(table.mediaId),
    index().on(table.uploaderId),
  ],
);

const itemReference = () =>
  uuid()
    .notNull()
    .references(() => galleryItems.id, { onDelete: 'cascade' });

/** Made with an event's first item and never deleted, so that a gallery is announced once. */
export const galleries = pgTable(
  'galleries',
  {
    eventId: eventReference().primaryKey(),
    coverItemId: uuid().references(() => galleryItems.id, { onDelete: 'set null' }),
  },
  (table) => [index().on(table.coverItemId)],
);

export const hiddenMedia = pgTable(
  'hidden_media',
  { userId: ownedByUser(), itemId: itemReference() },
  (table) => [primaryKey({ columns: [table.userId, table.itemId] }), index().on(table.itemId)],
);

/** A granted request goes with its item; a declined one stays, with `keptAt`. */
export const removalRequests = pgTable(
  'removal_requests',
  {
    itemId: itemReference(),
    requesterId: ownedByUser(),
    note: text().notNull(),
    createdAt: instant().notNull(),
    keptAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.itemId, table.requesterId] }),
    index().on(table.requesterId),
    index()
      .on(table.createdAt)
      .where(sql`kept_at is null`),
  ],
);

/** Files that were removed on request or by the operator, and may not be added again. */
export const removedFiles = pgTable(
  'removed_files',
  { eventId: eventReference(), contentHash: text().notNull() },
  (table) => [primaryKey({ columns: [table.eventId, table.contentHash] })],
);
