import {
  instantField,
  type endpoints,
  type GalleryItem,
  type Page,
  type Received,
} from '@nightlife/contract';
import { eq, sql } from 'drizzle-orm';
import * as z from 'zod';
import type { ViewerContext } from '../../core/context';
import { cutPage, decodeCursor } from '../../core/cursor';
import { galleryItems } from '../../core/database/schema';
import { isoInstant, statement, type Operand } from '../../core/database/statement';
import { found } from '../../core/refusal';
import { notHidden } from '../../rules/visibility/gallery';
import { personVisible } from '../../rules/visibility/people';
import { mediaView, storedMedia, type StoredMedia } from '../../views/media';
import { shareUrl } from '../../views/shareUrl';
import { mayEdit, readAccess, type GalleryAccess } from './access';

export interface ItemRow {
  id: string;
  seq: number;
  eventId: string;
  uploaderId: string | null;
  takenAt: string;
  createdAt: string;
  credit: string | null;
  removalRequested: boolean;
  media: StoredMedia;
}

/** The columns of an `ItemRow`, for a query that calls the item `i`. */
export const itemColumns = (viewerId: Operand<string>) => sql`
  i.id, i.seq::float8 as seq, i.event_id as "eventId", i.uploader_id as "uploaderId",
  ${isoInstant(sql`i.taken_at`)} as "takenAt", ${isoInstant(sql`i.created_at`)} as "createdAt",
  (select coalesce(i.credit, u.name) from users u
    where u.id = i.uploader_id and ${personVisible(viewerId, sql`u.id`)}) as credit,
  exists (select from removal_requests own
    where own.item_id = i.id and own.requester_id = ${viewerId}) as "removalRequested",
  ${storedMedia(sql`i.media_id`)} as media`;

export const itemView = (origin: string, row: ItemRow, canEdit: boolean): GalleryItem => ({
  ...mediaView(origin, row.media),
  id: row.id,
  eventId: row.eventId,
  uploaderId: row.credit === null ? null : row.uploaderId,
  takenAt: row.takenAt,
  createdAt: row.createdAt,
  credit: row.credit,
  shareUrl: shareUrl(origin, 'media', row.id),
  viewer: { canEdit, removalRequested: row.removalRequested },
});

const viewWithin = (ctx: ViewerContext, access: GalleryAccess) => (row: ItemRow) =>
  itemView(ctx.origin, row, mayEdit(access, ctx.viewer.id, row.uploaderId));

/** An item's place in its gallery. */
export const positionShape = z.tuple([instantField, z.int().min(0)]);

type PageParams = Record<'eventId' | 'viewerId' | 'afterAt' | 'untilAt', string> &
  Record<'afterSeq' | 'untilSeq' | 'limit', number> & { kind: string | null };

const selectPage = statement<PageParams, ItemRow>(
  (p) => sql`
    select ${itemColumns(p.viewerId)} from gallery_items i
    where i.event_id = ${p.eventId}
      and (i.taken_at, i.seq) > (${p.afterAt}::timestamptz, ${p.afterSeq}::bigint)
      and (i.taken_at, i.seq) <= (${p.untilAt}::timestamptz, ${p.untilSeq}::bigint)
      and i.kind = coalesce(${p.kind}, i.kind) and ${notHidden(p.viewerId, sql`i.id`)}
    order by i.taken_at, i.seq limit ${p.limit}`,
);

export async function listItems(
  ctx: ViewerContext,
  { params, query }: Received<typeof endpoints.listGallery>,
): Promise<Page<GalleryItem>> {
  const [afterAt, afterSeq] = decodeCursor(query.cursor, positionShape) ?? ['-infinity', 0];
  const [untilAt, untilSeq] = decodeCursor(query.until, positionShape) ?? ['infinity', 0];
  const access = await readAccess(ctx, params.id);
  const rows = await selectPage(ctx.db, {
    eventId: params.id,
    viewerId: ctx.viewer.id,
    afterAt,
    afterSeq,
    untilAt,
    untilSeq,
    kind: query.kind ?? null,
    limit: query.limit + 1,
  });
  return cutPage(rows, query.limit, {
    positionOf: (row) => [row.takenAt, row.seq],
    toItem: viewWithin(ctx, access),
  });
}

const selectItem = statement<{ id: string; viewerId: string }, ItemRow & { shown: boolean }>(
  ({ id, viewerId }) => sql`
    select ${itemColumns(viewerId)}, ${notHidden(viewerId, sql`i.id`)} as shown
    from gallery_items i where i.id = ${id}`,
);

/** `evenIfHidden` is for the reply to an upload, whose sender holds the file anyway. */
export async function readItem(ctx: ViewerContext, id: string, { evenIfHidden = false } = {}) {
  const rows = await selectItem(ctx.db, { id, viewerId: ctx.viewer.id });
  const row = found(
    rows.find(({ shown }) => shown || evenIfHidden),
    'photo or video',
  );
  return viewWithin(ctx, await readAccess(ctx, row.eventId))(row);
}

/** An item that is about to be written to, whether or not the viewer has hidden it. */
export async function findItem(ctx: ViewerContext, id: string) {
  const [row] = await ctx.db.select().from(galleryItems).where(eq(galleryItems.id, id));
  const item = found(row, 'photo or video');
  return { item, access: await readAccess(ctx, item.eventId) };
}
