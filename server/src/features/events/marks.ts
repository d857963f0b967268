import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { inTransaction, type Context, type ViewerContext } from '../../core/context';
import { events, rsvps, savedEvents } from '../../core/database/schema';
import { findVisibleEvent } from '../../rules/eventAccess';
import { refuseWhen } from '../../rules/eventPhase';
import { lockEvent } from '../../rules/ticketLocks';
import { readEvent } from '../../views/event';

type Marks = typeof rsvps | typeof savedEvents;

const viewersMark = (marks: Marks, { viewer }: ViewerContext, eventId: string) =>
  and(eq(marks.userId, viewer.id), eq(marks.eventId, eventId));

const addMark = (marks: Marks, { db, viewer, now }: ViewerContext, eventId: string) =>
  db
    .insert(marks)
    .values({ userId: viewer.id, eventId, createdAt: now })
    .onConflictDoNothing()
    .returning();

const shiftCount = ({ db }: Context, which: SQL, by: number) =>
  db
    .update(events)
    .set({ rsvpCount: sql`${events.rsvpCount} + ${by}` })
    .where(which);

export async function rsvp(ctx: ViewerContext, eventId: string) {
  await inTransaction(ctx, async (tx) => {
    await lockEvent(tx, eventId);
    const { event } = await findVisibleEvent(tx, eventId);
    refuseWhen(['draft', 'cancelled', 'ended'], event, tx.now);
    const added = await addMark(rsvps, tx, eventId);
    if (added.length) await shiftCount(tx, eq(events.id, eventId), 1);
  });
  return readEvent(ctx, eventId);
}

export async function withdrawRsvp(ctx: ViewerContext, eventId: string) {
  await inTransaction(ctx, async (tx) => {
    await lockEvent(tx, eventId);
    const removed = await tx.db
      .delete(rsvps)
      .where(viewersMark(rsvps, tx, eventId))
      .returning();
    if (removed.length) await shiftCount(tx, eq(events.id, eventId), -1);
  });
  return readEvent(ctx, eventId);
}

export async function saveEvent(ctx: ViewerContext, eventId: string) {
  await findVisibleEvent(ctx, eventId);
  await addMark(savedEvents, ctx, eventId);
  return readEvent(ctx, eventId);
}

export async function unsaveEvent(ctx: ViewerContext, eventId: string) {
  await ctx.db.delete(savedEvents).where(viewersMark(savedEvents, ctx, eventId));
  return readEvent(ctx, eventId);
}

export function shiftRsvpCounts(tx: Context, userId: string, by: number) {
  const answered = tx.db.select({ id: rsvps.eventId }).from(rsvps).where(eq(rsvps.userId, userId));
  return shiftCount(tx, inArray(events.id, answered), by);
}
