import type { HostType, NextEvent } from '@nightlife/contract';
import { sql, type SQL } from 'drizzle-orm';
import type { ViewerContext } from '../../core/context';
import {
  cutPage,
  decodeCursor,
  BEFORE_THE_LATEST,
  instantAndId,
  type PageRequest,
} from '../../core/cursor';
import { isoInstant, statement } from '../../core/database/statement';
import { managesHost } from '../../rules/permissions';
import { fileKeyOf } from '../../views/media';
import { promoterView, type StoredPromoter } from '../../views/promoter';
import { venueColumns, venueView, type Asking, type StoredVenue } from '../../views/venue';

interface PageParams {
  viewerId: string;
  now: Date;
  beforeAt: string;
  beforeId: string;
  count: number;
}

type Followed<Row> = Row & { id: string; followedAt: string; nextEvent: NextEvent };

/** Lists what the viewer follows of one kind. `columns` reads the venue or promoter as `v`. */
function followedList<Row, Item>(
  type: HostType,
  columns: (asking: Asking) => SQL,
  toItem: (ctx: ViewerContext, row: Followed<Row>) => Item,
) {
  const select = statement<PageParams, Followed<Row>>(
    ({ viewerId, now, beforeAt, beforeId, count }) => sql`
      select ${columns({ viewerId, now })}, ${isoInstant(sql`f.created_at`)} as "followedAt", (
        select json_build_object('id', e.id, 'title', e.title, 'timeZone', place.time_zone,
          'startsAt', ${isoInstant(sql`e.starts_at`)}, 'onNow', e.starts_at <= ${now})
        from events e join venues place on place.id = e.venue_id
        where e.${sql.raw(`${type}_id`)} = v.id and e.ends_at > ${now}
          and e.status = 'published' and place.listed
        order by e.starts_at limit 1) as "nextEvent"
      from follows f join ${sql.raw(`${type}s`)} v on v.id = f.target_id
      where f.user_id = ${viewerId} and f.target_type = ${sql.raw(`'${type}'`)} and v.listed
        and (f.created_at, f.target_id) < (${beforeAt}::timestamptz, ${beforeId}::uuid)
      order by f.created_at desc, f.target_id desc limit ${count}`,
  );
  return async (ctx: ViewerContext, { cursor, limit }: PageRequest) => {
    const [beforeAt, beforeId] = decodeCursor(cursor, instantAndId) ?? BEFORE_THE_LATEST;
    const asking = { viewerId: ctx.viewer.id, now: ctx.now };
    const rows = await select(ctx.db, { ...asking, beforeAt, beforeId, count: limit + 1 });
    return cutPage(rows, limit, {
      positionOf: ({ followedAt, id }) => [followedAt, id],
      toItem: (row) => toItem(ctx, row),
    });
  };
}

export const listFollowedVenues = followedList(
  'venue',
  venueColumns,
  (ctx, row: Followed<StoredVenue>) => ({ ...venueView(ctx, row), nextEvent: row.nextEvent }),
);

export const listFollowedPromoters = followedList(
  'promoter',
  ({ viewerId }) => sql`v.id, v.owner_id as "ownerId", v.name, v.bio,
    v.follower_count as "followerCount", ${fileKeyOf(sql`v.avatar_id`)} as "avatarKey",
    true as following, ${managesHost(viewerId, sql`v.id`)} as "canManage"`,
  ({ origin }, row: Followed<StoredPromoter>) => ({
    ...promoterView(origin, row),
    nextEvent: row.nextEvent,
  }),
);
