import { index, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { instant } from './columns';

/** Values fixed when a store is made, such as its signing secret. */
export const storeFacts = pgTable('store_facts', {
  name: text().primaryKey(),
  value: text().notNull(),
});

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    fingerprint: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    reply: json(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.createdAt), index().on(table.userId)],
);
