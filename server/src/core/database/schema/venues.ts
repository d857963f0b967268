import {
  EARTH_RADIUS_KM,
  type HostType,
  type HourException,
  type Hours,
  type Mood,
} from '@nightlife/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  customType,
  date,
  doublePrecision,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { ownedByUser, users } from './accounts';
import { instant, primaryId, storedCount } from './columns';
import { media } from './media';

const cube = customType<{ data: string }>({ dataType: () => 'cube' });
const multirange = customType<{ data: string }>({ dataType: () => 'int4multirange' });
const minuteSet = () => multirange().notNull().default('{}');

export const venues = pgTable(
  'venues',
  {
    id: primaryId(),
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    name: text().notNull(),
    /** The name through `foldForSearch`. */
    searchName: text().notNull().default(''),
    description: text().notNull().default(''),
    address: text().notNull(),
    placeRef: text(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    /** The contract's `spacePoint` of the position. */
    point: cube().generatedAlwaysAs(
      sql.raw(
        `cube(array[${EARTH_RADIUS_KM} * cos(radians(lat)) * cos(radians(lng)), ` +
          `${EARTH_RADIUS_KM} * cos(radians(lat)) * sin(radians(lng)), ` +
          `${EARTH_RADIUS_KM} * sin(radians(lat))])`,
      ),
    ),
    timeZone: text().notNull(),
    hours: json().$type<Hours>().notNull().default({}),
    hourExceptions: json().$type<HourException[]>().notNull().default([]),
    /** These three restate the hours for SQL: see `openMinutes`. */
    weeklyOpen: minuteSet(),
    datedScope: minuteSet(),
    datedOpen: minuteSet(),
    temporarilyClosed: boolean().notNull().default(false),
    moodTags: text().array().$type<Mood[]>().notNull().default([]),
    /** The first photo, which also serves as the avatar. */
    coverId: uuid().references(() => media.id, { onDelete: 'set null' }),
    /** The photos in order, each as a `StoredMedia`. They never change, so lists need no join. */
    photos: json().notNull().default([]),
    minimumAge: smallint(),
    dressCode: text(),
    priceLevel: smallint(),
    stepFree: boolean(),
    phone: text(),
    website: text(),
    /** False once nobody is left to run it. */
    listed: boolean().notNull().default(true),
    followerCount: storedCount(),
    ratingCount: storedCount(),
    ratingSum: storedCount(),
    ratingSpread: integer().array().notNull().default([0, 0, 0, 0, 0]),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.ownerId),
    index().on(table.coverId),
    index().using('gist', table.point),
  ],
);

export const venueReference = () =>
  uuid()
    .notNull()
    .references(() => venues.id);

/** Marks an upload as in use. */
export const venuePhotos = pgTable(
  'venue_photos',
  {
    venueId: venueReference(),
    mediaId: uuid()
      .notNull()
      .references(() => media.id),
  },
  (table) => [primaryKey({ columns: [table.venueId, table.mediaId] }), index().on(table.mediaId)],
);

export const follows = pgTable(
  'follows',
  {
    userId: ownedByUser(),
    targetType: text().$type<HostType>().notNull(),
    targetId: uuid().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.targetId] }),
    index().on(table.targetId, table.createdAt),
    index().on(table.userId, table.targetType, table.createdAt, table.targetId),
  ],
);

export const attendances = pgTable(
  'attendances',
  { userId: ownedByUser(), venueId: venueReference(), night: date().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.venueId, table.night] })],
);

/** The attendances of active accounts, counted. */
export const venueNights = pgTable(
  'venue_nights',
  { venueId: venueReference(), night: date().notNull(), goingCount: storedCount() },
  (table) => [primaryKey({ columns: [table.venueId, table.night] })],
);

export const ratings = pgTable(
  'ratings',
  {
    userId: ownedByUser(),
    venueId: venueReference(),
    stars: smallint().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.venueId] }),
    index().on(table.venueId, table.updatedAt),
  ],
);

/** Venues that a person has rated or declined to rate, and is not asked about again. */
export const settledRatingPrompts = pgTable(
  'settled_rating_prompts',
  { userId: ownedByUser(), venueId: venueReference() },
  (table) => [primaryKey({ columns: [table.userId, table.venueId] })],
);
