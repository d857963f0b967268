import { integer, timestamp, uuid } from 'drizzle-orm/pg-core';

export const primaryId = () => uuid().primaryKey().defaultRandom();

/** Has no default, because every instant comes from the injected clock. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });

export const storedCount = () => integer().notNull().default(0);
