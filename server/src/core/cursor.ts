import { idField, instantField, type Page } from '@nightlife/contract';
import * as z from 'zod';
import { invalidField } from './refusal';

export interface PageRequest {
  cursor?: string;
  limit: number;
}

/** A position in a list that goes by time, then by id. */
export const instantAndId = z.tuple([instantField, idField]);

/** Where such a list starts when it runs from the latest. */
export const BEFORE_THE_LATEST = ['infinity', '00000000-0000-0000-0000-000000000000'] as const;

export const encodeCursor = (position: unknown) =>
  Buffer.from(JSON.stringify(position)).toString('base64url');

/** Anyone can forge a cursor, so `shape` must admit only values that the query can take. */
export function decodeCursor<Position>(
  cursor: string | undefined,
  shape: z.ZodType<Position>,
): Position | undefined {
  if (!cursor) return undefined;
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalidField('cursor', 'invalid', 'This cursor did not come from this list.');
  }
}

/** Cuts a page from rows fetched with `limit + 1`; the extra row shows that more follow. */
export function cutPage<Row, Item>(
  rows: Row[],
  limit: number,
  { positionOf, toItem }: { positionOf: (row: Row) => unknown; toItem: (row: Row) => Item },
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(toItem),
    nextCursor: last === undefined ? null : encodeCursor(positionOf(last)),
  };
}
