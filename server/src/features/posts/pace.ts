import { limits } from '@nightlife/contract';
import { and, desc, eq, lt } from 'drizzle-orm';
import { before, HOUR, MINUTE } from '../../core/clock';
import type { Context, ViewerContext } from '../../core/context';
import { recentWrites } from '../../core/database/schema';
import { lockKey } from '../../core/database/statement';
import { tooOften } from '../../core/refusal';
import { withinWindow } from '../../rules/limitWindow';

const PACES = {
  post: { limit: limits.postsPerHour, window: HOUR, code: 'too_many_posts', per: 'an hour' },
  comment: {
    limit: limits.commentsPerMinute,
    window: MINUTE,
    code: 'too_many_comments',
    per: 'a minute',
  },
} as const;

/** Counts one more post or comment against the account's limit, or refuses it. */
export async function keepPace({ db, now, viewer }: ViewerContext, kind: keyof typeof PACES) {
  const { limit, window, code, per } = PACES[kind];
  const windowStart = before(now, window);
  await lockKey(db, `pace:${viewer.id}`);
  const [oldestThatCounts] = await db
    .select()
    .from(recentWrites)
    .where(
      and(
        eq(recentWrites.userId, viewer.id),
        eq(recentWrites.kind, kind),
        withinWindow(recentWrites.writtenAt, now, window),
      ),
    )
    .orderBy(desc(recentWrites.writtenAt))
    .offset(limit - 1)
    .limit(1);
  if (oldestThatCounts) {
    const waitMs = oldestThatCounts.writtenAt.getTime() - windowStart.getTime();
    throw tooOften(code, `An account writes at most ${limit} ${kind}s ${per}.`, { limit, waitMs });
  }
  await db.insert(recentWrites).values({ userId: viewer.id, kind, writtenAt: now });
}

export const sweepRecentWrites = ({ db, now }: Context) =>
  db.delete(recentWrites).where(lt(recentWrites.writtenAt, before(now, HOUR)));
