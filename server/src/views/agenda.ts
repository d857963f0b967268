import { idField, instantField, type Page } from '@nightlife/contract';
import { sql, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import type { Context } from '../core/context';
import { cutPage, decodeCursor, type PageRequest } from '../core/cursor';
import { selectRows } from '../core/database/statement';

/** The first page's instant travels along, so an event that ends between pages shows once. */
const positionSchema = z.tuple([instantField, z.boolean(), z.int(), idField]);

/** A page of the ids of `events` that match: the soonest first, then those over, latest first. */
export async function agendaPage(
  { db, now }: Context,
  which: SQL,
  { cursor, limit }: PageRequest,
): Promise<Page<string>> {
  const [asOf = now.toISOString(), ...last] = decodeCursor(cursor, positionSchema) ?? [];
  const [over, rank, id] = last;
  const rows = await selectRows<{ id: string; over: boolean; rank: number }>(
    db,
    sql`select id, over, rank from events,
        lateral (select ends_at <= ${asOf} as over) phase,
        lateral (select round(extract(epoch from starts_at) * 1000)::float8
          * case when over then -1 else 1 end as rank) place
      where ${which}
        ${id ? sql`and (over, rank, id) > (${over}::boolean, ${rank}::float8, ${id}::uuid)` : sql``}
      order by over, rank, id limit ${limit + 1}`,
  );
  return cutPage(rows, limit, {
    positionOf: (row) => [asOf, row.over, row.rank, row.id],
    toItem: (row) => row.id,
  });
}
