import { maskMobile, ticketingLimits, type Scanner } from '@nightlife/contract';
import { and, eq, isNull, ne, sql } from 'drizzle-orm';
import { inTransaction, type Context, type ViewerContext } from '../../core/context';
import { type PageRequest } from '../../core/cursor';
import { scannerAssignments as assignments } from '../../core/database/schema';
import { lockKey, onlyRow, selectRows } from '../../core/database/statement';
import { Refusal } from '../../core/refusal';
import { requireEventManager } from '../../rules/eventAccess';
import { eventPublic } from '../../rules/visibility/events';
import { agendaPage } from '../../views/agenda';
import { eventBriefView, storedEventBrief, type StoredEventBrief } from '../../views/event';

const scannerView = ({ id, mobile }: typeof assignments.$inferSelect): Scanner => ({
  id,
  maskedMobile: maskMobile(mobile),
});

/** Keeps a number that signs up while it is being added from missing its assignment. */
const lockNumber = (tx: Context, mobile: string) => lockKey(tx.db, `scanner:${mobile}`);

export async function listScanners(ctx: ViewerContext, eventId: string) {
  await requireEventManager(ctx, eventId);
  const rows = await ctx.db
    .select()
    .from(assignments)
    .where(eq(assignments.eventId, eventId))
    .orderBy(assignments.seq);
  return { items: rows.map(scannerView), nextCursor: null };
}

export function addScanner(ctx: ViewerContext, eventId: string, mobile: string) {
  return inTransaction(ctx, async (tx) => {
    await requireEventManager(tx, eventId);
    const others = and(eq(assignments.eventId, eventId), ne(assignments.mobile, mobile));
    const limit = ticketingLimits.scannersPerEvent;
    if ((await tx.db.$count(assignments, others)) >= limit) {
      throw new Refusal('too_many_scanners', `An event has at most ${limit} scanners.`, { limit });
    }
    await lockNumber(tx, mobile);
    const userId = sql`(select id from users where mobile = ${mobile})`;
    const added = await tx.db
      .insert(assignments)
      .values({ eventId, mobile, userId })
      .onConflictDoUpdate({ target: [assignments.eventId, assignments.mobile], set: { userId } })
      .returning();
    return scannerView(onlyRow(added));
  });
}

export async function removeScanner(ctx: ViewerContext, eventId: string, scannerId: string) {
  await requireEventManager(ctx, eventId);
  await ctx.db
    .delete(assignments)
    .where(and(eq(assignments.eventId, eventId), eq(assignments.id, scannerId)));
}

export async function claimAssignments(
  tx: Context,
  { userId, mobile }: { userId: string; mobile: string },
) {
  await lockNumber(tx, mobile);
  await tx.db
    .update(assignments)
    .set({ userId })
    .where(and(eq(assignments.mobile, mobile), isNull(assignments.userId)));
}

export async function listScannerEvents(ctx: ViewerContext, query: PageRequest) {
  const assigned = sql`${eventPublic()}
    and id in (select event_id from scanner_assignments where user_id = ${ctx.viewer.id})`;
  const page = await agendaPage(ctx, assigned, query);
  const rows = await selectRows<{ event: StoredEventBrief }>(
    ctx.db,
    sql`select ${storedEventBrief(sql`asked.id`)} as event
      from unnest(${sql.param(page.items)}::uuid[]) with ordinality asked (id, position)
      order by position`,
  );
  return { ...page, items: rows.map((row) => eventBriefView(ctx, row.event)) };
}
