import type { HostType, Mood } from '@nightlife/contract';
import {
  boolean,
  date,
  doublePrecision,
  index,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { ownedByUser, users } from './accounts';
import { instant, primaryId, storedCount } from './columns';
import { media } from './media';

export const venues = pgTable(
  'venues',
  {
    id: primaryId(),
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    name: text().notNull(),
    description: text().notNull(),
    address: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    timeZone: text().notNull(),
    moodTags: text().array().$type<Mood[]>().notNull(),
    /** The first photo, which also serves as the avatar. */
    coverId: uuid().references(() => media.id, { onDelete: 'set null' }),
    /** False once nobody is left to run it. */
    listed: boolean().notNull().default(true),
    followerCount: storedCount(),
    ratingCount: storedCount(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.ownerId)],
);

export const venueReference = () =>
  uuid()
    .notNull()
    .references(() => venues.id);

export const follows = pgTable(
  'follows',
  {
    userId: ownedByUser(),
    targetType: text().$type<HostType>().notNull(),
    targetId: uuid().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.targetId] }), index().on(table.targetId)],
);

export const attendances = pgTable(
  'attendances',
  { userId: ownedByUser(), venueId: venueReference(), night: date().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.venueId, table.night] })],
);

export const ratings = pgTable(
  'ratings',
  {
    userId: ownedByUser(),
    venueId: venueReference(),
    stars: smallint().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.venueId] })],
);
