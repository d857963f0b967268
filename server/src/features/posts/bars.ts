import { idField, type Author, type Page } from '@nightlife/contract';
import { and, eq, gt, sql } from 'drizzle-orm';
import { inTransaction, type ViewerContext } from '../../core/context';
import { cutPage, decodeCursor, type PageRequest } from '../../core/cursor';
import { commentBars } from '../../core/database/schema';
import { holds } from '../../core/database/statement';
import { invalidField } from '../../core/refusal';
import { managesHost, requireManager } from '../../rules/permissions';
import { isActive } from '../../rules/visibility/people';
import { authorView, storedAuthor } from '../../views/author';

type Bar = typeof commentBars.$inferSelect;

export const barFromCommenting = (ctx: ViewerContext, bar: Bar) =>
  inTransaction(ctx, async (tx) => {
    await requireManager(tx, undefined, bar.hostId);
    if (await holds(tx.db, managesHost(bar.userId, bar.hostId))) {
      throw invalidField('userId', 'invalid', 'A manager cannot be barred.');
    }
    await tx.db.insert(commentBars).values(bar).onConflictDoNothing();
  });

export const liftCommentBar = (ctx: ViewerContext, { hostId, userId }: Bar) =>
  inTransaction(ctx, async (tx) => {
    await requireManager(tx, undefined, hostId);
    await tx.db
      .delete(commentBars)
      .where(and(eq(commentBars.hostId, hostId), eq(commentBars.userId, userId)));
  });

export async function listBarredPeople(
  ctx: ViewerContext,
  hostId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<Author>> {
  await requireManager(ctx, undefined, hostId);
  const lastId = decodeCursor(cursor, idField);
  const userId = sql`comment_bars.user_id`;
  const rows = await ctx.db
    .select({ person: storedAuthor('user', userId) })
    .from(commentBars)
    .where(
      and(
        eq(commentBars.hostId, hostId),
        isActive(userId),
        lastId ? gt(userId, lastId) : undefined,
      ),
    )
    .orderBy(userId)
    .limit(limit + 1);
  return cutPage(rows, limit, {
    positionOf: ({ person }) => person.id,
    toItem: ({ person }) => authorView(ctx.origin, person),
  });
}
