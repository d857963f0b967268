import { open } from 'node:fs/promises';
import { isStorable } from '@nightlife/contract';
import { eq } from 'drizzle-orm';
import { inTransaction } from '../../core/context';
import { postcodes } from '../../core/database/schema';
import type { OperatorCommand } from '../../core/feature';
import { OperatorError } from '../../core/operatorError';
import { foldForSearch } from '../../core/searchText';

type Postcode = typeof postcodes.$inferInsert;

const ROWS_AN_INSERT = 1000;

/** Null for a row that has no position, as some in the files do. */
function readLine(line: string, number: number): Postcode | null {
  const fields = line.split('\t').map((field) => field.trim());
  const [countryCode = '', code = '', name = '', region, , district, , community] = fields;
  const [lat, lng] = [Number(fields[9]), Number(fields[10])];
  const onEarth = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  if (!/^[A-Z]{2}$/.test(countryCode) || !code || !onEarth || !isStorable(line)) {
    throw new OperatorError(
      `Line ${number} is not in GeoNames' postcode format, so nothing was imported. ` +
        'Give the tab-separated text file from inside the zip, such as DE.txt.',
    );
  }
  if (!fields[9] || !fields[10]) return null;
  return {
    countryCode,
    code,
    codeKey: foldForSearch(code),
    name,
    nameKey: foldForSearch(name),
    region: region || null,
    district: `${district} ${community}`,
    lat,
    lng,
  };
}

async function* readBatches(file: string): AsyncGenerator<Postcode[]> {
  const handle = await open(file).catch(() => undefined);
  try {
    if (!handle || !(await handle.stat()).isFile()) throw new OperatorError(`Cannot read ${file}.`);
    const batch: Postcode[] = [];
    let number = 0;
    for await (const line of handle.readLines()) {
      number += 1;
      const row = line.trim() && readLine(line, number);
      if (row && batch.push(row) === ROWS_AN_INSERT) yield batch.splice(0);
    }
    if (batch.length) yield batch;
  } finally {
    await handle?.close();
  }
}

export const importPostcodesCommand: OperatorCommand = {
  usage: 'import-postcodes <file>',
  summary: "add a GeoNames postcode file to place search, replacing its countries' earlier rows",
  run: (ctx, [file = '']) =>
    inTransaction(ctx, async ({ db }) => {
      const countries = new Set<string>();
      let count = 0;
      for await (const batch of readBatches(file)) {
        for (const { countryCode } of batch) {
          if (countries.has(countryCode)) continue;
          countries.add(countryCode);
          await db.delete(postcodes).where(eq(postcodes.countryCode, countryCode));
        }
        await db.insert(postcodes).values(batch);
        count += batch.length;
      }
      if (!count) throw new OperatorError(`${file} holds no postcodes.`);
      return `Imported ${count} postcodes for ${[...countries].join(', ')}.`;
    }),
};
