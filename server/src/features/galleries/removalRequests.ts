import {
  idField,
  REMOVAL_ANSWER_HOURS,
  type endpoints,
  type Page,
  type Received,
  type RemovalRequest,
} from '@nightlife/contract';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { after, HOUR } from '../../core/clock';
import { emit, inTransaction, type Context, type ViewerContext } from '../../core/context';
import { cutPage, decodeCursor } from '../../core/cursor';
import { removalRequests } from '../../core/database/schema';
import { isoInstant, selectRows } from '../../core/database/statement';
import type { OperatorCommand } from '../../core/feature';
import { notAllowed, notFound } from '../../core/refusal';
import { managesEvent } from '../../rules/permissions';
import { eventHosts } from '../../rules/visibility/events';
import { notHidden } from '../../rules/visibility/gallery';
import { findItem, itemColumns, itemView, positionShape, type ItemRow } from './items';

/** A person asks once for each item: asking again after a refusal tells nobody. */
export function requestRemoval(ctx: ViewerContext, itemId: string, note: string) {
  return inTransaction(ctx, async (tx) => {
    const { item } = await findItem(tx, itemId);
    const made = await tx.db
      .insert(removalRequests)
      .values({ itemId, requesterId: tx.viewer.id, note, createdAt: tx.now })
      .onConflictDoNothing()
      .returning();
    if (made.length) await emit(tx, 'removalRequested', { eventId: item.eventId, itemId });
  });
}

const NOTES_SHOWN = 5;

type RequestRow = ItemRow & Omit<RemovalRequest, 'item' | 'answerBy'>;

export async function listRemovalRequests(
  { db, viewer, origin }: ViewerContext,
  { query }: Received<typeof endpoints.listRemovalRequests>,
): Promise<Page<RemovalRequest>> {
  const [afterAt, afterSeq] = decodeCursor(query.cursor, positionShape) ?? ['-infinity', 0];
  const rows = await selectRows<RequestRow>(
    db,
    sql`
      with open as (
        select item_id, min(created_at) as since, count(*)::int as requests,
          array_remove(array_agg(note order by created_at), '') as notes
        from removal_requests where kept_at is null group by item_id)
      select ${itemColumns(viewer.id)}, e.title as "eventTitle", open.requests as "requestCount",
        to_json(open.notes[:${NOTES_SHOWN}]) as notes, ${isoInstant(sql`since`)} as "requestedAt"
      from open join gallery_items i on i.id = open.item_id join events e on e.id = i.event_id
      where ${managesEvent(viewer.id, eventHosts('e'))} and ${notHidden(viewer.id, sql`i.id`)}
        and (since, i.seq) > (${afterAt}::timestamptz, ${afterSeq}::bigint)
      order by since, i.seq limit ${query.limit + 1}`,
  );
  return cutPage(rows, query.limit, {
    positionOf: (row) => [row.requestedAt, row.seq],
    toItem: (row) => ({
      item: itemView(origin, row, true),
      eventTitle: row.eventTitle,
      requestCount: row.requestCount,
      notes: row.notes,
      requestedAt: row.requestedAt,
      answerBy: after(new Date(row.requestedAt), REMOVAL_ANSWER_HOURS * HOUR).toISOString(),
    }),
  });
}

const declineRequests = ({ db, now }: Context, itemId: string) =>
  db
    .update(removalRequests)
    .set({ keptAt: now })
    .where(and(eq(removalRequests.itemId, itemId), isNull(removalRequests.keptAt)))
    .returning();

export function keepItem(ctx: ViewerContext, itemId: string) {
  return inTransaction(ctx, async (tx) => {
    const { access } = await findItem(tx, itemId);
    if (!access.manages) throw notAllowed("Only the event's managers answer removal requests.");
    await declineRequests(tx, itemId);
  });
}

export const keepMediaCommand: OperatorCommand = {
  usage: 'keep-media <id>',
  summary: 'decline the open removal requests for a gallery item',
  async run(ctx, [typed]) {
    const itemId = idField.safeParse(typed?.trim()).data;
    const declined = itemId ? await declineRequests(ctx, itemId) : [];
    if (!declined.length) throw notFound('open removal request');
    return `Kept ${itemId}. Requests declined: ${declined.length}.`;
  },
};
