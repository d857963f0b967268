import type { Mood } from '@nightlife/contract';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { ownedByUser } from './accounts';
import { instant, primaryId, storedCount } from './columns';
import { media } from './media';
import { promoters } from './teams';
import { venueReference } from './venues';

export const events = pgTable(
  'events',
  {
    id: primaryId(),
    venueId: venueReference(),
    promoterId: uuid().references(() => promoters.id),
    title: text().notNull(),
    description: text().notNull(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    flyerId: uuid().references(() => media.id, { onDelete: 'set null' }),
    moodTags: text().array().$type<Mood[]>().notNull(),
    /** `ended` is never stored: it follows from `endsAt`. */
    status: text({ enum: ['draft', 'published', 'cancelled'] }).notNull(),
    rsvpCount: storedCount(),
    /** The first time, so that followers hear of an event once. */
    publishedAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.venueId, table.endsAt),
    index().on(table.promoterId, table.endsAt),
    index().on(table.flyerId),
  ],
);

export const eventReference = () =>
  uuid()
    .notNull()
    .references(() => events.id);

export const rsvps = pgTable(
  'rsvps',
  { userId: ownedByUser(), eventId: eventReference(), createdAt: instant().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.eventId] }), index().on(table.eventId)],
);

export const savedEvents = pgTable(
  'saved_events',
  { userId: ownedByUser(), eventId: eventReference(), createdAt: instant().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.eventId] }), index().on(table.eventId)],
);
