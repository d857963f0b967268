import {
  NIGHT_STARTS_AT_HOUR,
  type endpoints,
  type HostType,
  type Page,
  type PastEvent,
  type Received,
} from '@nightlife/contract';
import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { ViewerContext } from '../../core/context';
import { cutPage, decodeCursor, BEFORE_THE_LATEST, instantAndId } from '../../core/cursor';
import { statement } from '../../core/database/statement';
import { eventEnded } from '../../rules/visibility/events';
import { notHidden } from '../../rules/visibility/gallery';
import { requireHost } from '../../rules/visibility/venues';
import { eventView, storedEvent, type StoredEvent } from '../../views/event';
import {
  galleryCounts,
  galleryCoverView,
  storedGalleryCover,
  type GalleryCounts,
  type StoredCover,
} from '../../views/gallery';
import { shareUrl } from '../../views/shareUrl';

interface Params {
  viewerId: string;
  now: Date;
  beforeAt: string;
  beforeId: string;
  limit: number;
  hostId?: string;
  withMedia?: boolean;
}
type Placeholders = Record<keyof Params, Placeholder>;

interface Row {
  event: StoredEvent;
  counts: GalleryCounts;
  cover: StoredCover | null;
}

/** At most a page of the ended events `e` that meet a condition, from the cursor on. */
const latest = (p: Placeholders, condition: SQL) => sql`(
  select e.id, e.ends_at from events e
  where ${condition} and ${eventEnded(p.now, 'e')} and e.ends_at <= ${p.beforeAt}::timestamptz
    and (e.ends_at, e.id) < (${p.beforeAt}::timestamptz, ${p.beforeId}::uuid)
  order by e.ends_at desc, e.id desc limit ${p.limit})`;

const pageFrom = (candidates: (p: Placeholders) => SQL) =>
  statement<Params, Row>(
    (p) => sql`
      select ${storedEvent(sql`page.id`, p.viewerId, p.now)} as event,
        ${galleryCounts(p.viewerId, sql`page.id`)} as counts,
        ${storedGalleryCover(p.viewerId, sql`page.id`)} as cover
      from (select * from (${candidates(p)}) candidate
        order by ends_at desc, id desc limit ${p.limit}) page
      order by page.ends_at desc, page.id desc`,
  );

const hostedBy = (type: HostType, hostId: SQL | Placeholder) =>
  sql`${sql.raw(`e.${type}_id`)} = ${hostId}`;

const followed = (p: Placeholders, type: HostType) => sql`
  select hosted.* from follows f, lateral ${latest(p, hostedBy(type, sql`f.target_id`))} hosted
  where f.user_id = ${p.viewerId} and f.target_type = ${sql.raw(`'${type}'`)}`;

const nightStart = (night: SQL) =>
  sql`((${night} + make_time(${sql.raw(String(NIGHT_STARTS_AT_HOUR))}, 0, 0)) at time zone v.time_zone)`;

const marked = (viewerId: Placeholder) => sql`e.id = any (array(
  select event_id from tickets where holder_id = ${viewerId} and status <> 'void'
  union all select event_id from rsvps where user_id = ${viewerId}
  union all select event_id from saved_events where user_id = ${viewerId}
  union all select held.id from attendances a
    join venues v on v.id = a.venue_id
    join events held on held.venue_id = a.venue_id and held.ends_at > ${nightStart(sql`a.night`)}
      and held.starts_at >= ${nightStart(sql`a.night`)}
      and held.starts_at < ${nightStart(sql`a.night + 1`)}
    where a.user_id = ${viewerId}))`;

const selectOwn = pageFrom(
  (p) => sql`${latest(p, marked(p.viewerId))}
    union ${followed(p, 'venue')} union ${followed(p, 'promoter')}`,
);

const selectHosted = (type: HostType) =>
  pageFrom((p) =>
    latest(
      p,
      sql`${hostedBy(type, p.hostId)} and (not ${p.withMedia}::boolean or exists (
        select from gallery_items i
        where i.event_id = e.id and ${notHidden(p.viewerId, sql`i.id`)}))`,
    ),
  );
const selectByHost = { venue: selectHosted('venue'), promoter: selectHosted('promoter') };

type PageQuery = Received<typeof endpoints.listPastEvents>['query'];

async function readPage(
  ctx: ViewerContext,
  select: typeof selectOwn,
  { cursor, limit, ...filter }: PageQuery & Pick<Params, 'hostId' | 'withMedia'>,
): Promise<Page<PastEvent>> {
  const [beforeAt, beforeId] = decodeCursor(cursor, instantAndId) ?? BEFORE_THE_LATEST;
  const { db, viewer, now, origin } = ctx;
  const rows = await select(db, {
    ...filter,
    viewerId: viewer.id,
    now,
    beforeAt,
    beforeId,
    limit: limit + 1,
  });
  return cutPage(rows, limit, {
    positionOf: ({ event }) => [event.endsAt, event.id],
    toItem: ({ event, counts, cover }) => ({
      ...eventView(ctx, event),
      ...counts,
      cover: galleryCoverView(origin, cover),
      galleryUrl: shareUrl(origin, 'gallery', event.id),
    }),
  });
}

export const listOwnPastEvents = (ctx: ViewerContext, query: PageQuery) =>
  readPage(ctx, selectOwn, query);

export async function listHostPastEvents(
  ctx: ViewerContext,
  type: HostType,
  { params, query }: Received<typeof endpoints.listVenuePastEvents>,
) {
  await requireHost(ctx, type, params.id);
  return readPage(ctx, selectByHost[type], { ...query, hostId: params.id });
}
