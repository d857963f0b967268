import { instantField } from '@nightlife/contract';
import { sql, type Placeholder } from 'drizzle-orm';
import * as z from 'zod';

/** A place in a list of posts, which run newest first. */
export const placeSchema = z.object({ at: instantField, seq: z.int().min(0) });
export type Place = z.infer<typeof placeSchema>;

export const LIST_START: Place = { at: 'infinity', seq: 0 };

export const placeOf = ({ createdAt, seq }: { createdAt: string; seq: number }): Place => ({
  at: createdAt,
  seq,
});

export const newestFirst = sql`order by p.created_at desc, p.seq desc`;

export const comesAfter = (at: Placeholder, seq: Placeholder) =>
  sql`(p.created_at, p.seq) < ((select ${at}::timestamptz), (select ${seq}::bigint))`;

/** As a float because drivers give a bigint as a string. */
export const seqColumn = sql`p.seq::float8 as seq`;
