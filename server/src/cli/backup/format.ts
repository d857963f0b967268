// A backup is a folder: `tables/NAME.jsonl` with each row as an array of its columns' text,
// `files/KEY` for every stored file, and `manifest.json`, which is written last.
import { createHash } from 'node:crypto';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import * as z from 'zod';
import type { Database } from '../../core/database/database';
import { selectRows } from '../../core/database/statement';
import { serverPath } from '../../core/paths';

export const manifestSchema = z.object({
  format: z.literal(1),
  mode: z.string(),
  madeAt: z.string(),
  migrations: z.array(z.string()),
  tables: z.record(z.string(), z.object({ columns: z.array(z.string()), rows: z.int() })),
  sequences: z.record(z.string(), z.string()),
  files: z.object({ count: z.int(), bytes: z.int() }),
});

export type Manifest = z.infer<typeof manifestSchema>;

export const manifestPath = (folder: string) => join(folder, 'manifest.json');
export const tablePath = (folder: string, table: string) =>
  join(folder, 'tables', `${table}.jsonl`);
export const filesPath = (folder: string) => join(folder, 'files');

export const ROWS_PER_BATCH = 2000;

/** This release's migrations, hashed so that a checkout's line endings make no difference. */
export const releaseMigrations = () =>
  readMigrationFiles({ migrationsFolder: serverPath('migrations') }).map(({ sql: statements }) => ({
    statements,
    hash: createHash('sha256').update(statements.join('').replaceAll('\r', '')).digest('hex'),
  }));

export interface Table {
  name: string;
  /** The type of each column that is not generated from others. */
  types: Record<string, string>;
}

/** From the catalogue, so that a new table is never left out. */
export const listTables = (db: Database) =>
  selectRows<Table>(
    db,
    sql`
      select relname as name,
        json_object_agg(attname, format_type(atttypid, atttypmod) order by attnum) as types
      from pg_class join pg_attribute on attrelid = pg_class.oid
      where relnamespace = 'public'::regnamespace and relkind = 'r'
        and attnum > 0 and not attisdropped and attgenerated = ''
      group by relname order by relname`,
  );

export function summaryOf({ tables, files }: Manifest): string {
  const rows = Object.values(tables).reduce((sum, table) => sum + table.rows, 0);
  return `${rows} rows and ${files.count} files`;
}
