import { and, eq, sql } from 'drizzle-orm';
import { inTransaction, type ViewerContext } from '../../core/context';
import { promoterApprovals, promoters } from '../../core/database/schema';
import { found } from '../../core/refusal';
import { requireManager } from '../../rules/permissions';
import { byName, hostView, storedHost, wholeList } from './hosts';

export const approvePromoter = (ctx: ViewerContext, venueId: string, promoterId: string) =>
  inTransaction(ctx, async (tx) => {
    await requireManager(tx, 'venue', venueId);
    const [promoter] = await tx.db.select().from(promoters).where(eq(promoters.id, promoterId));
    found(promoter, 'promoter');
    await tx.db.insert(promoterApprovals).values({ venueId, promoterId }).onConflictDoNothing();
  });

export const withdrawApproval = (ctx: ViewerContext, venueId: string, promoterId: string) =>
  inTransaction(ctx, async (tx) => {
    await requireManager(tx, 'venue', venueId);
    await tx.db
      .delete(promoterApprovals)
      .where(
        and(eq(promoterApprovals.venueId, venueId), eq(promoterApprovals.promoterId, promoterId)),
      );
  });

export async function listApprovals(ctx: ViewerContext, hostId: string) {
  const isVenue = (await requireManager(ctx, undefined, hostId)) === 'venue';
  const partner = isVenue
    ? storedHost('promoter', sql`promoter_approvals.promoter_id`)
    : storedHost('venue', sql`promoter_approvals.venue_id`);
  const rows = await ctx.db
    .select({ partner })
    .from(promoterApprovals)
    .where(eq(isVenue ? promoterApprovals.venueId : promoterApprovals.promoterId, hostId));
  return wholeList(rows.map((row) => hostView(ctx.origin, row.partner)).sort(byName));
}
