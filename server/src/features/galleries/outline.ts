import type { GalleryOutline, GallerySpan } from '@nightlife/contract';
import { sql } from 'drizzle-orm';
import { DateTime } from 'luxon';
import type { ViewerContext } from '../../core/context';
import { encodeCursor } from '../../core/cursor';
import { isoInstant, onlyRow, statement } from '../../core/database/statement';
import { notHidden } from '../../rules/visibility/gallery';
import { galleryCoverView, storedGalleryCover, type StoredCover } from '../../views/gallery';
import { shareUrl } from '../../views/shareUrl';
import { readAccess, uploadRefusal } from './access';

/** About three screens of tiles, and well under a page so that later additions still fit one. */
const SPAN_ITEMS = 60;

type SpanRow = Pick<GallerySpan, 'hour' | 'photoCount' | 'videoCount'> & {
  lastAt: string;
  lastSeq: number;
};

interface OutlineParams {
  eventId: string;
  viewerId: string;
}

// Hidden items are numbered with the rest and left out only of the counts, so bounds hold still.
const selectSpans = statement<OutlineParams & { onTheHour: string }, SpanRow>(
  ({ eventId, viewerId, onTheHour }) => sql`
    with placed as (
      select taken_at, seq, kind, ${notHidden(viewerId, sql`i.id`)} as shown,
        date_bin('1 hour', taken_at, ${onTheHour}::timestamptz) as hour,
        (row_number() over (order by taken_at, seq) - 1) / ${sql.raw(String(SPAN_ITEMS))} as run
      from gallery_items i where event_id = ${eventId})
    select ${isoInstant(sql`hour`)} as hour, ${isoInstant(sql`max(taken_at)`)} as "lastAt",
      (array_agg(seq order by taken_at desc, seq desc))[1]::float8 as "lastSeq",
      count(*) filter (where shown and kind = 'photo')::int as "photoCount",
      count(*) filter (where shown and kind = 'video')::int as "videoCount"
    from placed group by placed.hour, run order by placed.hour, run`,
);

const selectFace = statement<OutlineParams, { cover: StoredCover | null; requested: number }>(
  ({ eventId, viewerId }) => sql`
    select ${storedGalleryCover(viewerId, eventId)} as cover,
      (select count(distinct i.id)::int
        from removal_requests r join gallery_items i on i.id = r.item_id
        where r.kept_at is null and i.event_id = ${eventId}
          and ${notHidden(viewerId, sql`i.id`)}) as requested`,
);

function spansOf(rows: SpanRow[]): GallerySpan[] {
  const ends = rows.map(({ lastAt, lastSeq }) => encodeCursor([lastAt, lastSeq]));
  return rows
    .map(({ hour, photoCount, videoCount }, index) => ({
      hour,
      cursor: ends[index - 1] ?? null,
      until: ends[index] ?? '',
      photoCount,
      videoCount,
    }))
    .filter((span) => span.photoCount + span.videoCount > 0);
}

export async function readOutline(ctx: ViewerContext, eventId: string): Promise<GalleryOutline> {
  const access = await readAccess(ctx, eventId);
  const { title, venueName, startsAt, timeZone } = access;
  const params = { eventId, viewerId: ctx.viewer.id };
  // Hours are the venue's, which in some zones begin at half past in UTC.
  const onTheHour = DateTime.fromISO(startsAt, { zone: timeZone }).startOf('hour').toJSDate();
  const [rows, faces] = await Promise.all([
    selectSpans(ctx.db, { ...params, onTheHour: onTheHour.toISOString() }),
    selectFace(ctx.db, params),
  ]);
  const { cover, requested } = onlyRow(faces);
  const total = (count: 'photoCount' | 'videoCount') =>
    rows.reduce((sum, row) => sum + row[count], 0);
  return {
    eventId,
    title,
    venueName,
    startsAt,
    timeZone,
    shareUrl: shareUrl(ctx.origin, 'gallery', eventId),
    mediaCount: total('photoCount') + total('videoCount'),
    videoCount: total('videoCount'),
    cover: galleryCoverView(ctx.origin, cover),
    spans: spansOf(rows),
    viewer: {
      canUpload: !uploadRefusal(access, ctx.now),
      canManage: access.manages,
      removalRequestCount: access.manages ? requested : 0,
    },
  };
}
