import { sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../core/database/database';
import { selectRows } from '../../core/database/statement';
import { countryName, matchOf, type Candidate, type Match, type Reading } from './matching';

const SHORTEST_KEY = 2;
const ROWS_A_READING = 500;

/** The files give no population, but a larger place has more postcodes. */
const PEOPLE_A_POSTCODE = 1000;

function rowsStartingWith(column: SQL, keys: string[]) {
  const scans = keys.map(
    (key) => sql`(select * from postcodes where ${column} like ${`${key}%`}
      order by ${column} using ~<~ limit ${ROWS_A_READING})`,
  );
  return sql`(${sql.join(scans, sql` union `)}) found`;
}

/** Postcodes and place names from the files that the operator imported. */
export async function searchImported(db: Database, readings: Reading[]): Promise<Match[]> {
  const keys = readings.map(({ key }) => key).filter((key) => key.length >= SHORTEST_KEY);
  if (!keys.length) return [];
  const rows = await selectRows<Omit<Candidate, 'country'>>(
    db,
    sql`
      select code_key as key, code || ' ' || name as name, region, country_code as "countryCode",
        lat, lng, 0 as size
      from ${rowsStartingWith(sql`code_key`, keys)}
      union all
      select name_key, name, region, country_code, avg(lat), avg(lng),
        count(*)::int * ${PEOPLE_A_POSTCODE}::int
      from ${rowsStartingWith(sql`name_key`, keys)}
      group by name_key, name, region, country_code, district
      order by key, name`,
  );
  return rows.flatMap(
    (row) => matchOf({ ...row, country: countryName(row.countryCode) }, readings) ?? [],
  );
}
