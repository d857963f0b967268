import { pgTable, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from './columns';
import { eventReference } from './events';
import { media } from './media';

export const galleryItems = pgTable('gallery_items', {
  id: primaryId(),
  eventId: eventReference(),
  mediaId: uuid()
    .notNull()
    .references(() => media.id),
  takenAt: instant().notNull(),
  createdAt: instant().notNull(),
});
