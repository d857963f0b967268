import type { Author, Page } from '@nightlife/contract';
import { and, desc, eq, sql } from 'drizzle-orm';
import { inTransaction, type ViewerContext } from '../../core/context';
import { cutPage, decodeCursor, instantAndId, type PageRequest } from '../../core/cursor';
import { blocks } from '../../core/database/schema';
import { holds } from '../../core/database/statement';
import { invalidField, notFound } from '../../core/refusal';
import { isActive } from '../../rules/visibility/people';
import { authorView, storedAuthor } from '../../views/author';

/** Works on someone who has blocked you too, so that their unblocking does not bring them back. */
export async function blockUser(ctx: ViewerContext, blockedId: string): Promise<void> {
  if (blockedId === ctx.viewer.id)
    throw invalidField('id', 'yourself', 'You cannot block yourself.');
  await inTransaction(ctx, async ({ db, viewer, now }) => {
    if (!(await holds(db, isActive(blockedId)))) throw notFound('person');
    await db
      .insert(blocks)
      .values({ blockerId: viewer.id, blockedId, createdAt: now })
      .onConflictDoNothing();
  });
}

export async function unblockUser({ db, viewer }: ViewerContext, blockedId: string): Promise<void> {
  await db
    .delete(blocks)
    .where(and(eq(blocks.blockerId, viewer.id), eq(blocks.blockedId, blockedId)));
}

export async function listBlockedPeople(
  { db, viewer, origin }: ViewerContext,
  { cursor, limit }: PageRequest,
): Promise<Page<Author>> {
  const last = decodeCursor(cursor, instantAndId);
  const rows = await db
    .select({ createdAt: blocks.createdAt, person: storedAuthor('user', sql`blocks.blocked_id`) })
    .from(blocks)
    .where(
      and(
        eq(blocks.blockerId, viewer.id),
        isActive(blocks.blockedId),
        last &&
          sql`(${blocks.createdAt}, ${blocks.blockedId}) < (${new Date(last[0])}, ${last[1]})`,
      ),
    )
    .orderBy(desc(blocks.createdAt), desc(blocks.blockedId))
    .limit(limit + 1);
  return cutPage(rows, limit, {
    positionOf: ({ createdAt, person }) => [createdAt, person.id],
    toItem: ({ person }) => authorView(origin, person),
  });
}
