import type { HostType } from '@nightlife/contract';
import { sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { selectRows, type Operand } from '../../core/database/statement';
import { found } from '../../core/refusal';

/** A venue is for everyone to see, until nobody is left to run it. */
export const venueVisible = (venueId: Operand<string>) =>
  sql`exists (select from venues _v where _v.id = ${venueId} and _v.listed)`;

export async function requireVenue({ db }: Context, venueId: string) {
  const [venue] = await selectRows<{ timeZone: string }>(
    db,
    sql`select time_zone as "timeZone" from venues where id = ${venueId} and listed`,
  );
  return found(venue, 'venue');
}

export async function requireHost({ db }: Context, type: HostType, hostId: string) {
  const table = sql.raw(type === 'venue' ? 'venues' : 'promoters');
  const [host] = await selectRows(db, sql`select id from ${table} where id = ${hostId} and listed`);
  found(host, type);
}
