import type { Scan, Verdict } from '@nightlife/contract';
import { and, desc, eq, lt, sql } from 'drizzle-orm';
import * as z from 'zod';
import { inTransaction, type Context, type ViewerContext } from '../../core/context';
import { cutPage, decodeCursor, type PageRequest } from '../../core/cursor';
import { scanLogs, tickets } from '../../core/database/schema';
import { holds, onlyRow, selectRows } from '../../core/database/statement';
import { notAllowed } from '../../core/refusal';
import { findVisibleEvent, requireEventManager } from '../../rules/eventAccess';
import { lockTicket } from '../../rules/ticketLocks';
import { ticketIdIn } from './ticketCode';

type TicketRow = typeof tickets.$inferSelect;

export const admittedAt = (eventId: string) =>
  sql`(select count(*)::int from scan_logs where event_id = ${eventId} and result = 'admitted')`;

const scansFor = ({ db, viewer }: ViewerContext, eventId: string) =>
  holds(
    db,
    sql`exists (select from scanner_assignments
      where event_id = ${eventId} and user_id = ${viewer.id})`,
  );

function judge(ticket: TicketRow | undefined, eventId: string): Verdict {
  if (!ticket) return { result: 'invalid', reason: 'not_a_ticket' };
  if (ticket.eventId !== eventId) return { result: 'wrong_event' };
  const ticketType = ticket.typeName;
  if (ticket.status === 'valid') return { result: 'admitted', ticketType };
  return ticket.status === 'used'
    ? { result: 'already_used', ticketType, firstScannedAt: ticket.usedAt?.toISOString() }
    : { result: 'invalid', ticketType, reason: ticket.voidReason ?? undefined };
}

async function takeTicket(tx: Context, code: string): Promise<TicketRow | undefined> {
  const ticketId = ticketIdIn(tx, code);
  if (!ticketId) return undefined;
  await lockTicket(tx, ticketId);
  const [ticket] = await tx.db.select().from(tickets).where(eq(tickets.id, ticketId));
  return ticket;
}

export async function scanTicket(
  ctx: ViewerContext,
  { code, eventId }: { code: string; eventId: string },
) {
  if (!(await scansFor(ctx, eventId))) {
    await findVisibleEvent(ctx, eventId);
    throw notAllowed("Only this event's scanners can do this.");
  }
  return inTransaction(ctx, async (tx) => {
    const ticket = await takeTicket(tx, code);
    const verdict = judge(ticket, eventId);
    if (ticket && verdict.result === 'admitted') {
      await tx.db
        .update(tickets)
        .set({ status: 'used', usedAt: tx.now })
        .where(eq(tickets.id, ticket.id));
    }
    await tx.db.insert(scanLogs).values({
      eventId,
      scannerId: tx.viewer.id,
      // Another event's ticket is no business of this door.
      ticketId: ticket?.eventId === eventId ? ticket.id : null,
      result: verdict.result,
      reason: verdict.reason,
      scannedAt: tx.now,
    });
    return verdict;
  });
}

export async function listScans(
  ctx: ViewerContext,
  eventId: string,
  { cursor, limit }: PageRequest,
) {
  if (!(await scansFor(ctx, eventId))) await requireEventManager(ctx, eventId);
  const last = decodeCursor(cursor, z.int());
  const rows = await ctx.db
    .select({ scan: scanLogs, ticketType: tickets.typeName })
    .from(scanLogs)
    .leftJoin(tickets, eq(tickets.id, scanLogs.ticketId))
    .where(and(eq(scanLogs.eventId, eventId), last ? lt(scanLogs.seq, last) : undefined))
    .orderBy(desc(scanLogs.seq))
    .limit(limit + 1);
  const page = cutPage(rows, limit, {
    positionOf: ({ scan }) => scan.seq,
    toItem: ({
      scan: { id, scannerId, ticketId, result, reason, scannedAt },
      ticketType,
    }): Scan => ({
      id,
      eventId,
      scannerId,
      ticketId,
      result,
      reason,
      ticketType,
      scannedAt: scannedAt.toISOString(),
    }),
  });
  const counted = sql`select ${admittedAt(eventId)} as "admittedCount"`;
  return { ...page, ...onlyRow(await selectRows<{ admittedCount: number }>(ctx.db, counted)) };
}
