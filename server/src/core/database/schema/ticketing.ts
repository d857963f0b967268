import { index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { instant, primaryId } from './columns';
import { eventReference } from './events';

export const orders = pgTable('orders', {
  id: primaryId(),
  userId: uuid().references(() => users.id, { onDelete: 'set null' }),
  eventId: eventReference(),
  totalMinor: integer().notNull(),
  status: text({ enum: ['pending', 'paid', 'failed', 'refunded'] }).notNull(),
  createdAt: instant().notNull(),
});

export const tickets = pgTable(
  'tickets',
  {
    id: primaryId(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    eventId: eventReference(),
    holderId: uuid().references(() => users.id, { onDelete: 'set null' }),
    status: text({ enum: ['valid', 'used', 'void'] }).notNull(),
  },
  (table) => [index().on(table.holderId, table.eventId)],
);

export const scannerAssignments = pgTable(
  'scanner_assignments',
  {
    id: primaryId(),
    eventId: eventReference(),
    mobile: text().notNull(),
    /** Null until the number signs up. */
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
  },
  (table) => [unique().on(table.eventId, table.mobile), index().on(table.userId)],
);
