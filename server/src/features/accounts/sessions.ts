import { createHash, randomBytes } from 'node:crypto';
import { limits } from '@nightlife/contract';
import { eq, lt, sql, type SQL } from 'drizzle-orm';
import { before, DAY, MINUTE } from '../../core/clock';
import type { Context, Viewer } from '../../core/context';
import { batchedLookup } from '../../core/database/batchedLookup';
import { sessions } from '../../core/database/schema';
import { statement } from '../../core/database/statement';
import { broadcast } from '../../core/live';
import { managesAnyHost } from '../../rules/permissions';

const LIFETIME = limits.sessionDays * DAY;

/** Use is recorded this coarsely so that reading rarely writes. */
const USE_PRECISION = 10 * MINUTE;

const hashToken = (token: string) => createHash('sha256').update(token).digest('base64url');

export async function startSession({ db, now }: Context, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db.insert(sessions).values({ userId, tokenHash: hashToken(token), lastUsedAt: now });
  return token;
}

/** Every signed-in request begins here. The inner `select` keeps one plan for any number of keys. */
const findViewer = batchedLookup(
  statement<{ keys: string[] }, Viewer & { key: string; lastUsedMs: number }>(
    ({ keys }) => sql`
      select key, viewer.* from unnest((select ${keys}::text[])) key cross join lateral (
        select u.id, s.id as "sessionId",
          u.is_organiser or ${managesAnyHost(sql`u.id`)} as "isOrganiser",
          date_part('epoch', s.last_used_at) * 1000 as "lastUsedMs"
        from sessions s join users u on u.id = s.user_id
        where s.token_hash = key and u.status = 'active' offset 0) viewer`,
  ),
);

export async function authenticate({ db, now }: Context, token: string) {
  const viewer = await findViewer(db, hashToken(token));
  if (!viewer) return undefined;
  const idle = now.getTime() - viewer.lastUsedMs;
  if (idle >= LIFETIME) return undefined;
  if (idle >= USE_PRECISION) {
    await db.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.id, viewer.sessionId));
  }
  return viewer;
}

export async function endSessions(ctx: Context, which: SQL | undefined): Promise<void> {
  const ended = await ctx.db.delete(sessions).where(which).returning({ id: sessions.id });
  for (const { id } of ended) await broadcast(ctx, { type: 'sessions_ended', sessionIds: [id] });
}

export const sweepSessions = (ctx: Context) =>
  endSessions(ctx, lt(sessions.lastUsedAt, before(ctx.now, LIFETIME)));
