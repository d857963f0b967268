import { sql } from 'drizzle-orm';
import type { Context } from './context';

export const LIVE_CHANNEL = 'nightlife_live';

/** What every server's open streams must hear. */
export type LiveMessage =
  | { type: 'post' | 'removed'; id: string; seq: number; authorId: string; cell: number | null }
  | { type: 'sessions_ended'; sessionIds: string[] };

/** Inside a transaction, the message goes out only if and when that commits. */
export async function broadcast({ db }: Context, message: LiveMessage): Promise<void> {
  await db.execute(sql`select pg_notify(${LIVE_CHANNEL}, ${JSON.stringify(message)})`);
}
