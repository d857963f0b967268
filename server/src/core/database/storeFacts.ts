import { eq } from 'drizzle-orm';
import type { Database } from './database';
import { storeFacts } from './schema';
import { onlyRow } from './statement';

/** Stores `proposed` unless the fact is already fixed, and gives the value that stands. */
export async function fixStoreFact(db: Database, name: string, proposed: string): Promise<string> {
  await db.insert(storeFacts).values({ name, value: proposed }).onConflictDoNothing();
  return onlyRow(await db.select().from(storeFacts).where(eq(storeFacts.name, name))).value;
}
