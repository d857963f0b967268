import { sql } from 'drizzle-orm';
import type { Database } from './database';
import { selectRows } from './statement';

/** The SQL that drops and remakes each key and index. Foreign keys lean on the rest, so go first. */
const STRUCTURES = sql`
  select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
    format('alter table %s add constraint %I %s', conrelid::regclass, conname,
      pg_get_constraintdef(oid)) as make,
    contype <> 'f' as is_index
  from pg_constraint where contype in ('f', 'p', 'u') and connamespace = 'public'::regnamespace
  union all
  select format('drop index %I', indexname), indexdef, true from pg_indexes
  where schemaname = 'public' and indexname not in (select conname from pg_constraint)
  order by is_index`;

/**
 * Runs `load` with no keys or indexes, so that tables fill quickly and in any order. Making them
 * again afterwards checks every row.
 */
export async function loadInBulk(transaction: Database, load: () => Promise<void>): Promise<void> {
  await transaction.execute(sql`set local statement_timeout = 0`);
  const structures = await selectRows<{ drop: string; make: string }>(transaction, STRUCTURES);
  for (const { drop } of structures) await transaction.execute(sql.raw(drop));
  await load();
  for (const { make } of structures.reverse()) await transaction.execute(sql.raw(make));
}
