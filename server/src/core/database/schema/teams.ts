import type { HostType } from '@nightlife/contract';
import { boolean, index, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { ownedByUser, users } from './accounts';
import { instant, primaryId, storedCount } from './columns';
import { media } from './media';
import { venueReference } from './venues';

export const promoters = pgTable(
  'promoters',
  {
    id: primaryId(),
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    name: text().notNull(),
    bio: text().notNull(),
    avatarId: uuid().references(() => media.id, { onDelete: 'set null' }),
    /** False once nobody is left to run it. */
    listed: boolean().notNull().default(true),
    followerCount: storedCount(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.ownerId), index().on(table.avatarId)],
);

/** Those who accepted an invitation. The owner is on the venue or promoter itself. */
export const teamMembers = pgTable(
  'team_members',
  {
    hostType: text().$type<HostType>().notNull(),
    hostId: uuid().notNull(),
    userId: ownedByUser(),
    role: text({ enum: ['manager', 'photographer'] }).notNull(),
    joinedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.hostId, table.userId] }), index().on(table.userId)],
);

export const teamInvitations = pgTable(
  'team_invitations',
  {
    id: primaryId(),
    hostType: text().$type<HostType>().notNull(),
    hostId: uuid().notNull(),
    mobile: text().notNull(),
    /** Null until the number signs up. */
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    invitedBy: ownedByUser(),
    role: text({ enum: ['manager', 'photographer'] }).notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique().on(table.mobile, table.hostId),
    index().on(table.hostId),
    index().on(table.userId),
  ],
);

export const promoterApprovals = pgTable(
  'promoter_approvals',
  {
    venueId: venueReference(),
    promoterId: uuid()
      .notNull()
      .references(() => promoters.id),
  },
  (table) => [
    primaryKey({ columns: [table.venueId, table.promoterId] }),
    index().on(table.promoterId),
  ],
);
