import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { sql } from 'drizzle-orm';
import { diskStorage } from '../../adapters/storage/disk';
import { loadInBulk } from '../../core/database/bulkLoad';
import type { Database } from '../../core/database/database';
import { holds } from '../../core/database/statement';
import { OperatorError } from '../../core/operatorError';
import type { Storage } from '../../core/ports/storage';
import type { Mode } from '../../core/settings';
import {
  filesPath,
  listTables,
  manifestPath,
  manifestSchema,
  releaseMigrations,
  ROWS_PER_BATCH,
  summaryOf,
  tablePath,
  type Manifest,
  type Table,
} from './format';

interface Destination {
  db: Database;
  storage: Storage;
  mode: Mode;
}

const damaged = (how: string) => new OperatorError(`The backup is damaged: ${how}.`);

async function readManifest(folder: string, mode: Mode): Promise<Manifest> {
  const manifest = await readFile(manifestPath(folder), 'utf8')
    .then((text) => manifestSchema.parse(JSON.parse(text)))
    .catch(() => {
      throw new OperatorError(`${folder} is not a finished backup that this release can read.`);
    });
  if (manifest.mode !== mode) {
    throw new OperatorError(
      `A backup of "nightlife ${manifest.mode}" cannot fill "nightlife ${mode}".`,
    );
  }
  const known = releaseMigrations();
  if (manifest.migrations.some((hash, index) => hash !== known[index]?.hash)) {
    throw new OperatorError(
      'The backup has migrations that this release does not know. Upgrade first.',
    );
  }
  return manifest;
}

/** Other tables may hold rows that a start or an operator's command leaves on its own. */
async function requireUnused(db: Database): Promise<void> {
  if (await holds(db, sql`exists (select from users) or exists (select from venues)`)) {
    throw new OperatorError('This store is in use. Restore into a new database or DATA_DIR.');
  }
}

async function restoreFiles(folder: string, { files }: Manifest, storage: Storage): Promise<void> {
  const source = diskStorage(filesPath(folder));
  const found = { count: 0, bytes: 0 };
  for await (const key of source.list()) {
    await storage.write(key, join(filesPath(folder), key));
    found.count += 1;
    found.bytes += (await source.sizeOf(key)) ?? 0;
  }
  if (found.count !== files.count || found.bytes !== files.bytes) {
    throw damaged(
      `it has ${found.count} files of ${found.bytes} bytes, not ${files.count} of ${files.bytes}`,
    );
  }
}

async function* batchesOf(path: string): AsyncIterable<string[]> {
  let batch: string[] = [];
  for await (const line of createInterface(createReadStream(path))) {
    if (batch.push(line) < ROWS_PER_BATCH) continue;
    yield batch;
    batch = [];
  }
  yield batch;
}

async function restoreTable(
  tx: Database,
  folder: string,
  { name, types }: Table,
  manifest: Manifest,
) {
  const { columns, rows } = manifest.tables[name] ?? {};
  if (!columns?.every((column) => Object.hasOwn(types, column)))
    throw damaged(`${name} is not described`);
  const names = sql.join(
    columns.map((column) => sql.identifier(column)),
    sql`, `,
  );
  const values = sql.raw(
    columns.map((column, index) => `(line ->> ${index})::${types[column]}`).join(),
  );
  let restored = 0;
  for await (const lines of batchesOf(tablePath(folder, name))) {
    await tx.execute(sql`
      insert into ${sql.identifier(name)} (${names}) overriding system value
      select ${values} from json_array_elements(${`[${lines.join()}]`}::text::json) line`);
    restored += lines.length;
  }
  if (restored !== rows) throw damaged(`${name} has ${restored} rows, not ${rows}`);
}

/** Rebuilds the schema as it was at the backup, fills it, and applies the migrations since. */
async function restoreRows(tx: Database, folder: string, manifest: Manifest): Promise<void> {
  const migrations = releaseMigrations().map(({ statements }) => statements);
  const runAll = async (some: string[][]) => {
    for (const statement of some.flat()) await tx.execute(sql.raw(statement));
  };
  await tx.execute(sql`lock table users`);
  await requireUnused(tx);
  for (const { name } of await listTables(tx)) {
    await tx.execute(sql`drop table ${sql.identifier(name)} cascade`);
  }
  await runAll(migrations.slice(0, manifest.migrations.length));
  await loadInBulk(tx, async () => {
    for (const table of await listTables(tx)) await restoreTable(tx, folder, table, manifest);
  });
  for (const [name, value] of Object.entries(manifest.sequences)) {
    await tx.execute(sql`select setval(quote_ident(${name}), ${value}::bigint)`);
  }
  await runAll(migrations.slice(manifest.migrations.length));
  await tx.execute(sql`analyze`);
}

/** The rows go last and in one transaction, so a restore that fails can simply be run again. */
export async function restoreBackup(folder: string, { db, storage, mode }: Destination) {
  const manifest = await readManifest(folder, mode);
  await requireUnused(db);
  await restoreFiles(folder, manifest, storage);
  await db
    .transaction((tx) => restoreRows(tx, folder, manifest))
    .catch((error: Error) => {
      if (error instanceof OperatorError) throw error;
      const { message } = error.cause instanceof Error ? error.cause : error;
      throw new OperatorError(`No rows were restored: ${message}.`);
    });
  return `Restored ${summaryOf(manifest)}, as of ${manifest.madeAt}.`;
}
