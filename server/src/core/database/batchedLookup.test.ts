import { expect, test, vi } from 'vitest';
import { batchedLookup } from './batchedLookup';

test('keys of one turn share a query, and a later call asks afresh', async () => {
  const findRows = vi.fn(async (db, { keys }) =>
    keys.filter((key) => db.has(key)).map((key) => ({ key })),
  );
  const find = batchedLookup(findRows);
  const [db, otherDb] = [new Set('ab'), new Set()];

  const found = await Promise.all(
    [...'abac'].map((key) => find(db, key)).concat(find(otherDb, 'a')),
  );
  expect(found.map((row) => row?.key)).toEqual(['a', 'b', 'a', undefined, undefined]);
  expect(findRows.mock.calls.map(([, { keys }]) => keys.join(''))).toEqual(['abc', 'a']);

  findRows.mockRejectedValueOnce(new Error('Away'));
  await expect(find(db, 'a')).rejects.toThrow('Away');
  db.delete('a');
  expect(await find(db, 'a')).toBeUndefined();
});
