import { and, eq, sql } from 'drizzle-orm';
import type { ViewerContext } from '../core/context';
import { events } from '../core/database/schema';
import { found, notAllowed } from '../core/refusal';
import { managesEvent } from './permissions';
import { eventVisible, eventHosts } from './visibility/events';

export type EventRow = typeof events.$inferSelect;

export async function findVisibleEvent({ db, viewer }: ViewerContext, eventId: string) {
  const [row] = await db
    .select({ event: events, canManage: sql<boolean>`${managesEvent(viewer.id, eventHosts())}` })
    .from(events)
    .where(and(eq(events.id, eventId), eventVisible(viewer.id)));
  return found(row, 'event');
}

export async function requireEventManager(ctx: ViewerContext, eventId: string): Promise<EventRow> {
  const { event, canManage } = await findVisibleEvent(ctx, eventId);
  if (!canManage) throw notAllowed("Only this event's managers can do this.");
  return event;
}
