import type { Media } from '@nightlife/contract';
import { sql } from 'drizzle-orm';
import type { Operand } from '../core/database/statement';
import { notHidden } from '../rules/visibility/gallery';
import type { ViewerId } from '../rules/visibility/people';
import { mediaView, storedMedia, type StoredMedia } from './media';

/** A gallery item's media, under the item's own id. */
export interface StoredCover {
  id: string;
  media: StoredMedia;
}

/** The chosen cover, or else the first photo or video, among what the viewer may see; or null. */
export function storedGalleryCover(viewerId: ViewerId, eventId: Operand<string>) {
  const firstOf = (condition = sql`true`) => sql`(
    select json_build_object('id', _c.id, 'media', ${storedMedia(sql`_c.media_id`)})
    from gallery_items _c
    where _c.event_id = ${eventId} and ${condition} and ${notHidden(viewerId, sql`_c.id`)}
    order by _c.taken_at, _c.seq limit 1)`;
  const chosen = sql`_c.id = (select cover_item_id from galleries _g where _g.event_id = ${eventId})`;
  return sql<StoredCover | null>`coalesce(
    ${firstOf(chosen)}, ${firstOf(sql`_c.kind = 'photo'`)}, ${firstOf()})`;
}

export const galleryCoverView = (origin: string, cover: StoredCover | null): Media | null =>
  cover && { ...mediaView(origin, cover.media), id: cover.id };

export interface GalleryCounts {
  mediaCount: number;
  videoCount: number;
}

export const galleryCounts = (viewerId: ViewerId, eventId: Operand<string>) => sql<GalleryCounts>`(
  select json_build_object(
    'mediaCount', count(*), 'videoCount', count(*) filter (where _c.kind = 'video'))
  from gallery_items _c where _c.event_id = ${eventId} and ${notHidden(viewerId, sql`_c.id`)})`;
