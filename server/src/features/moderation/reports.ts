import type { endpoints, Received, ReportTargetType } from '@nightlife/contract';
import { sql, type SQL } from 'drizzle-orm';
import { inTransaction, type ViewerContext } from '../../core/context';
import { reports } from '../../core/database/schema';
import { holds, onlyRow } from '../../core/database/statement';
import { invalidField, notFound } from '../../core/refusal';
import { galleryItemVisible } from '../../rules/visibility/gallery';
import { isActive, notReported } from '../../rules/visibility/people';
import { commentVisible, postReachable } from '../../rules/visibility/posts';

type NewReport = Received<typeof endpoints.createReport>['body'];

const reportable: Record<ReportTargetType, (viewerId: string, id: string) => SQL> = {
  post: (viewerId, id) =>
    sql`exists (select from posts where id = ${id} and ${postReachable(viewerId)})`,
  comment: (viewerId, id) => sql`exists (
    select from comments join posts on posts.id = comments.post_id
    where comments.id = ${id} and ${postReachable(viewerId)} and ${commentVisible(viewerId)})`,
  media: (viewerId, id) => sql`exists (
    select from gallery_items item where item.id = ${id}
      and ${galleryItemVisible(viewerId, { id: sql`item.id`, eventId: sql`item.event_id` })})`,
  // Whoever has blocked whom: blocking someone must not be a way to escape their report.
  user: (_, id) => isActive(id),
};

/** Sending it again, as after a lost reply, answers with the first report. */
export async function createReport(
  ctx: ViewerContext,
  { targetType, targetId, reason }: NewReport,
) {
  const reporterId = ctx.viewer.id;
  if (targetId === reporterId)
    throw invalidField('targetId', 'yourself', 'You cannot report yourself.');
  return inTransaction(ctx, async ({ db, now }) => {
    const mayReport = sql`not ${notReported(reporterId, targetId)}
      or ${reportable[targetType](reporterId, targetId)}`;
    if (!(await holds(db, mayReport))) throw notFound(targetType);
    const saved = await db
      .insert(reports)
      .values({ reporterId, targetType, targetId, reason, createdAt: now })
      .onConflictDoUpdate({ target: [reports.reporterId, reports.targetId], set: { targetId } })
      .returning({
        id: reports.id,
        targetType: reports.targetType,
        targetId: reports.targetId,
        reason: reports.reason,
      });
    return onlyRow(saved);
  });
}
