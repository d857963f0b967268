import { index, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { ownedByUser } from './accounts';
import { instant, primaryId } from './columns';

export const blocks = pgTable(
  'blocks',
  { blockerId: ownedByUser(), blockedId: ownedByUser(), createdAt: instant().notNull() },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index().on(table.blockedId, table.blockerId),
  ],
);

export const reports = pgTable(
  'reports',
  {
    id: primaryId(),
    reporterId: ownedByUser(),
    /** `media` is a gallery item. */
    targetType: text({ enum: ['post', 'comment', 'media', 'user'] }).notNull(),
    targetId: uuid().notNull(),
    reason: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [unique().on(table.reporterId, table.targetId)],
);
