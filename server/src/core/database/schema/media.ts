import { integer, pgTable, text, uuid, type AnyPgColumn } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { instant, primaryId } from './columns';

export const media = pgTable('media', {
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
});
