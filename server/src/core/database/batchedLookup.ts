import type { Database } from './database';

/**
 * Looks a row up by its key, with one query for all the keys that are asked for in the same turn
 * of the event loop. Nothing is kept: the query always starts after the call.
 */
export function batchedLookup<Row extends { key: string }>(
  findRows: (db: Database, params: { keys: string[] }) => Promise<Row[]>,
): (db: Database, key: string) => Promise<Row | undefined> {
  const gathering = new WeakMap<Database, { keys: Set<string>; rows: Promise<Map<string, Row>> }>();

  async function findNextTurn(db: Database, keys: Set<string>) {
    await new Promise(setImmediate);
    gathering.delete(db);
    return new Map((await findRows(db, { keys: [...keys] })).map((row) => [row.key, row]));
  }

  return async (db, key) => {
    let batch = gathering.get(db);
    if (!batch) {
      const keys = new Set<string>();
      gathering.set(db, (batch = { keys, rows: findNextTurn(db, keys) }));
    }
    batch.keys.add(key);
    return (await batch.rows).get(key);
  };
}
