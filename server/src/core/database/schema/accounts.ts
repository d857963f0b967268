import type { NotificationTopic } from '@nightlife/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  serial,
  text,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { instant, primaryId } from './columns';
import { media } from './media';

export const users = pgTable(
  'users',
  {
    id: primaryId(),
    name: text().notNull(),
    email: text().notNull().unique(),
    mobile: text().notNull().unique(),
    dob: date().notNull(),
    avatarId: uuid().references((): AnyPgColumn => media.id, { onDelete: 'set null' }),
    isOrganiser: boolean().notNull().default(false),
    status: text({ enum: ['active', 'deactivated', 'suspended'] })
      .notNull()
      .default('active'),
    /** Outlasts a suspension, so that lifting one does not reactivate the account. */
    deactivatedAt: instant(),
    mutedTopics: text().array().$type<NotificationTopic[]>().notNull().default([]),
    createdAt: instant().notNull(),
  },
  (table) => [
    index()
      .on(table.deactivatedAt)
      .where(sql`deactivated_at is not null`),
    index().on(table.avatarId),
  ],
);

/** A column for a row that is erased with its user. */
export const ownedByUser = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    userId: ownedByUser(),
    tokenHash: text().notNull().unique(),
    lastUsedAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** Destinations, network addresses and codes are kept only as keyed hashes. */
export const oneTimeCodes = pgTable(
  'one_time_codes',
  {
    id: serial().primaryKey(),
    destinationHash: text().notNull(),
    networkHash: text().notNull(),
    purpose: text().notNull(),
    codeHash: text().notNull(),
    wrongTries: integer().notNull().default(0),
    used: boolean().notNull().default(false),
    sentAt: instant().notNull(),
  },
  (table) => [
    index().on(table.destinationHash, table.id),
    index().on(table.networkHash, table.sentAt),
    index().on(table.purpose, table.sentAt),
  ],
);

/** Numbers that become organisers when they sign up. */
export const organiserGrants = pgTable('organiser_grants', { mobile: text().primaryKey() });
