import type { ReportTargetType } from '@nightlife/contract';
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
    targetType: text().$type<ReportTargetType>().notNull(),
    targetId: uuid().notNull(),
    reason: text().notNull(),
    createdAt: instant().notNull(),
    /** Set once the operator has answered. The row stays, to keep the target hidden. */
    closedAt: instant(),
  },
  (table) => [unique().on(table.reporterId, table.targetId), index().on(table.targetId)],
);
