import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uuid, type AnyPgColumn } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { instant, primaryId, storedCount } from './columns';

/** Any foreign key to this table counts as a use, and keeps the upload and its files. */
export const media = pgTable(
  'media',
  {
    id: primaryId(),
    uploaderId: uuid().references((): AnyPgColumn => users.id, { onDelete: 'set null' }),
    /** The unguessable part of the files' URLs. */
    fileKey: text().notNull().unique(),
    kind: text({ enum: ['photo', 'video'] }).notNull(),
    status: text({ enum: ['ready', 'processing', 'failed'] }).notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    durationMs: integer(),
    thumbhash: text().notNull(),
    /** SHA-256 of the upload as sent, in hex. */
    contentHash: text().notNull(),
    /** ISO 8601 as the camera wrote it, so it may lack an offset. */
    capturedAt: text(),
    createdAt: instant().notNull(),
    /** When to check next that something still uses it. */
    useCheckAt: instant(),
    /** Until then, the server that is converting it has it to itself. */
    leasedUntil: instant(),
    conversionTries: storedCount(),
  },
  (table) => [
    index().on(table.uploaderId),
    index().on(table.useCheckAt),
    index('media_awaiting_conversion')
      .on(table.createdAt)
      .where(sql`status = 'processing'`),
  ],
);

/** What each account uploaded in the last day. Deleting an upload gives no allowance back. */
export const uploadLog = pgTable(
  'upload_log',
  {
    userId: uuid()
      .notNull()
      .references((): AnyPgColumn => users.id, { onDelete: 'cascade' }),
    bytes: integer().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId, table.createdAt), index().on(table.createdAt)],
);

/** Files that no upload owns. A row outlives crashes and outages until its file is gone. */
export const fileRemovals = pgTable(
  'file_removals',
  { key: text().primaryKey(), dueAt: instant().notNull() },
  (table) => [index().on(table.dueAt)],
);
