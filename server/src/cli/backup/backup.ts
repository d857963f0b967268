import { createWriteStream } from 'node:fs';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { sql } from 'drizzle-orm';
import { syncPath } from '../../adapters/database/durability';
import type { Context } from '../../core/context';
import type { Database } from '../../core/database/database';
import { selectRows } from '../../core/database/statement';
import type { OperatorCommand } from '../../core/feature';
import { OperatorError } from '../../core/operatorError';
import type { Storage } from '../../core/ports/storage';
import {
  filesPath,
  listTables,
  manifestPath,
  releaseMigrations,
  ROWS_PER_BATCH,
  summaryOf,
  tablePath,
  type Manifest,
} from './format';

async function save(path: string, content: AsyncIterable<unknown>): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await pipeline(content, createWriteStream(path, { flush: true }));
  syncPath(dirname(path));
}

async function saveTable(tx: Database, folder: string, name: string, columns: string[]) {
  const texts = columns.map((column) => sql`${sql.identifier(column)}::text`);
  await tx.execute(sql`
    declare backup no scroll cursor for
    select to_json(array[${sql.join(texts, sql`, `)}])::text as line from ${sql.identifier(name)}`);
  let rows = 0;
  async function* lines() {
    for (;;) {
      const batch = await selectRows<{ line: string }>(
        tx,
        sql.raw(`fetch ${ROWS_PER_BATCH} from backup`),
      );
      if (!batch.length) return;
      rows += batch.length;
      yield batch.map(({ line }) => `${line}\n`).join('');
    }
  }
  await save(tablePath(folder, name), lines());
  await tx.execute(sql`close backup`);
  return { columns, rows };
}

/** All rows as they stood at one instant, though servers go on writing. */
const saveRows = (db: Database, folder: string) =>
  db.transaction(
    async (tx) => {
      const tables: Manifest['tables'] = {};
      for (const { name, types } of await listTables(tx)) {
        tables[name] = await saveTable(tx, folder, name, Object.keys(types));
      }
      const positions = await selectRows<{ name: string; value: string }>(
        tx,
        sql`select sequencename as name, last_value::text as value from pg_sequences
          where schemaname = 'public' and last_value is not null`,
      );
      return { tables, sequences: Object.fromEntries(positions.map((it) => [it.name, it.value])) };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );

async function saveFiles(storage: Storage, folder: string): Promise<Manifest['files']> {
  const saved = { count: 0, bytes: 0 };
  await mkdir(filesPath(folder));
  for await (const key of storage.list()) {
    // A bucket allows keys that a file system would follow out of the folder. None is ours.
    const file = key.split(/[/\\]/).includes('..') ? null : await storage.read(key);
    if (!file) continue;
    await save(join(filesPath(folder), key), file.body);
    saved.count += 1;
    saved.bytes += file.length;
  }
  syncPath(filesPath(folder));
  return saved;
}

export async function writeBackup({ db, ports, settings, now }: Context, folder: string) {
  // It holds the signing secret and everyone's details.
  await mkdir(folder, { recursive: true, mode: 0o700 }).catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`${folder} could not be made (${error.code}).`);
  });
  if ((await readdir(folder)).length) throw new OperatorError(`${folder} is not empty.`);
  const manifest: Manifest = {
    format: 1,
    mode: settings.mode,
    madeAt: now.toISOString(),
    migrations: releaseMigrations().map(({ hash }) => hash),
    // Rows first: a file is stored before its row, so none that the rows name is yet to come.
    ...(await saveRows(db, folder)),
    files: await saveFiles(ports.storage, folder),
  };
  await writeFile(manifestPath(folder), JSON.stringify(manifest, null, 2), { flush: true });
  syncPath(folder);
  return `Backed up ${summaryOf(manifest)} to ${folder}.`;
}

export const backupCommand: OperatorCommand = {
  usage: 'backup <folder>',
  summary: 'copy all rows, keys and files into a new folder',
  run: (ctx, [folder = '']) => writeBackup(ctx, folder),
};
