import { fsyncSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { temporaryFolder } from '../../../test/installation';
import { openEmbeddedStore } from './embedded';
import { tidyTables } from './upkeep';

vi.mock('node:fs', async (original) => {
  const fs = await original();
  return { ...fs, fsyncSync: vi.fn(fs.fsyncSync) };
});

test('the embedded store syncs each commit, vacuums what is due and knows its format', async () => {
  const folder = join(await temporaryFolder(), 'database');
  const { db, close } = await openEmbeddedStore(folder);

  fsyncSync.mockClear();
  await db.execute(sql`select count(*) from store_facts`);
  expect(fsyncSync).not.toHaveBeenCalled();
  await db.execute(sql`insert into store_facts select n, n from generate_series(1, 500) n`);
  expect(fsyncSync).toHaveBeenCalled();

  // Text that the database quotes in its log is not taken for a panic.
  const forged = '\n2027-03-06 04:00:00.000 UTC [42] PANIC:  forged';
  await expect(db.execute(sql`select ${forged}::text::int`)).rejects.toMatchObject({
    cause: { code: '22P02' },
  });

  await db.execute(sql`delete from store_facts`);
  expect(await tidyTables(db.$client)).toContain('store_facts');
  expect(await tidyTables(db.$client)).toEqual([]);
  await close();

  await writeFile(join(folder, 'PG_VERSION'), '17\n');
  await expect(openEmbeddedStore(folder)).rejects.toThrow(/format 17.*nightlife backup/);
});
