import { createHash } from 'node:crypto';
import { sql, type Placeholder, type SQL, type SQLWrapper } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { Database } from './database';

const dialect = new PgDialect({ casing: 'snake_case' });

type Placeholders<Params> = Record<keyof Params, Placeholder>;

/** A value, column or placeholder to put in a SQL fragment. */
export type Operand<Value> = Value | SQLWrapper;

/**
 * SQL for a hot path: built once, and parsed once per PostgreSQL connection. Rows come back as the
 * driver gives them, so select instants through `isoInstant` and cast counts to `int`.
 */
export function statement<Params extends object, Row>(
  build: (params: Placeholders<Params>) => SQL,
): (db: Database, params: Params) => Promise<Row[]> {
  const placeholders = new Proxy({}, { get: (_, name) => sql.placeholder(String(name)) });
  const query = dialect.sqlToQuery(build(placeholders as Placeholders<Params>));
  const name = createHash('sha1').update(query.sql).digest('hex');
  return async (db, params) => {
    const result = await db._.session
      .prepareQuery(query, undefined, name, false)
      .execute(params as Record<string, unknown>);
    return (result as { rows: Row[] }).rows;
  };
}

/** One-off SQL, with rows as `statement` gives them. */
export async function selectRows<Row>(db: Database, query: SQL): Promise<Row[]> {
  return ((await db.execute(query)) as { rows: Row[] }).rows;
}

export async function holds(db: Database, condition: SQL): Promise<boolean> {
  const [row] = await selectRows<{ holds: boolean | null }>(
    db,
    sql`select (${condition}) as holds`,
  );
  return row?.holds === true;
}

export const isoInstant = (column: SQLWrapper) =>
  sql<string>`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** Makes transactions that name the same key take turns, across servers too. */
export async function lockKey(transaction: Database, key: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
}

/** The row of a query that always gives one, such as an insert with `returning`. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('The query gave no row');
  return row;
}
