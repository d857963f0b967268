import { idField, type Author, type Page } from '@nightlife/contract';
import { and, eq, gt, sql } from 'drizzle-orm';
import { inTransaction, type ViewerContext } from '../../core/context';
import { cutPage, decodeCursor } from '../../core/cursor';
import { commentBars } from '../../core/database/schema';
import { holds } from '../../core/database/statement';
import { invalidField, notAllowed } from '../../core/refusal';
import { managesHost } from '../../rules/permissions';
import { isActive } from '../../rules/visibility/people';
import { authorView, storedAuthor } from '../../views/author';
import type { PageRequest } from './reading';

type Bar = typeof commentBars.$inferSelect;

async function requireHostManager({ db, viewer }: ViewerContext, hostId: string) {
  if (!(await holds(db, managesHost(viewer.id, hostId)))) {
    throw notAllowed('Only its managers choose who may comment on a venue or promoter.');
  }
}

export const barFromCommenting = (ctx: ViewerContext, bar: Bar) =>
  inTransaction(ctx, async (tx) => {
    await requireHostManager(tx, bar.hostId);
    if (await holds(tx.db, managesHost(bar.userId, bar.hostId))) {
      throw invalidField('userId', 'invalid', 'A manager cannot be barred.');
    }
    await tx.db.insert(commentBars).values(bar).onConflictDoNothing();
  });

export const liftCommentBar = (ctx: ViewerContext, { hostId, userId }: Bar) =>
  inTransaction(ctx, async (tx) => {
    await requireHostManager(tx, hostId);
    await tx.db
      .delete(commentBars)
      .where(and(eq(commentBars.hostId, hostId), eq(commentBars.userId, userId)));
  });

export async function listBarredPeople(
  ctx: ViewerContext,
  hostId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<Author>> {
  await requireHostManager(ctx, hostId);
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
