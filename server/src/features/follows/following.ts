import type { HostType } from '@nightlife/contract';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { emit, inTransaction, type Context, type ViewerContext } from '../../core/context';
import { follows, promoters, venues } from '../../core/database/schema';
import { notFound } from '../../core/refusal';

type Follow = typeof follows.$inferSelect;

async function countFollows(tx: Context, changed: Follow[], by: 1 | -1) {
  const idsOf = (type: HostType) =>
    changed.flatMap((follow) => (follow.targetType === type ? follow.targetId : [])).sort();
  await tx.db
    .update(venues)
    .set({ followerCount: sql`${venues.followerCount} + ${by}` })
    .where(inArray(venues.id, idsOf('venue')));
  for (const promoterId of idsOf('promoter')) {
    await emit(tx, 'followersChanged', { promoterId, by });
  }
}

export function setFollowing(
  ctx: ViewerContext,
  targetType: HostType,
  targetId: string,
  following: boolean,
) {
  const userId = ctx.viewer.id;
  const hosts = targetType === 'venue' ? venues : promoters;
  return inTransaction(ctx, async (tx) => {
    const [host] = await tx.db
      .select({ listed: hosts.listed })
      .from(hosts)
      .where(eq(hosts.id, targetId));
    if (!host || (following && !host.listed)) throw notFound(targetType);
    const changed = await (following
      ? tx.db
          .insert(follows)
          .values({ userId, targetType, targetId, createdAt: tx.now })
          .onConflictDoNothing()
          .returning()
      : tx.db
          .delete(follows)
          .where(and(eq(follows.userId, userId), eq(follows.targetId, targetId)))
          .returning());
    if (!changed.length) return;
    await emit(tx, 'followChanged', { userId, hostId: targetId, following });
    await countFollows(tx, changed, following ? 1 : -1);
  });
}

export async function countFollowsOf(tx: Context, userId: string, by: 1 | -1) {
  await countFollows(tx, await tx.db.select().from(follows).where(eq(follows.userId, userId)), by);
}
