import {
  arcOfChord,
  idField,
  MAX_VENUE_PINS,
  type endpoints,
  type Received,
  type VenueFilter,
  type VenuePin,
} from '@nightlife/contract';
import { sql, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import type { Context, ViewerContext } from '../../core/context';
import { cutPage, decodeCursor } from '../../core/cursor';
import { thumbUrl } from '../../views/media';
import { goingTonight, venueColumns, venueView, type StoredVenue } from '../../views/venue';
import { matchOf, searchStatement, type Holes } from './matching';
import { clockReadings, openAt } from './openMinutes';
import { remedyFor } from './remedy';

/** Lists go by rank, then distance, then id. */
interface Paging {
  viewerId: string;
  now: Date;
  count: number;
  afterRank: number;
  afterChord: number;
  afterId: string;
}

type Found = StoredVenue & { rank: number; chord: number };

/** A limit that the planner can read tempts it to plan every request afresh. */
const pageSize = ({ count }: Holes<Paging>) => sql`(select ${count}::int)`;

/** The index gives the venues nearest first, so this reads little more than it returns. */
const selectNearestPage = searchStatement<Paging, Found>(({ chord, matches }, paging) => {
  const unseen = sql`(${chord}, v.id) > (${paging.afterChord}::float8, ${paging.afterId}::uuid)`;
  return sql`
    select ${venueColumns(paging)}, 0 as rank, v.chord
    from (
      select v.*, ${chord} as chord from venues v where ${matches(unseen)}
      order by chord fetch first ${pageSize(paging)} rows with ties) v
    order by v.chord, v.id limit ${pageSize(paging)}`;
});

const rankedPage = (scoreOf: (paging: Holes<Paging>) => SQL) =>
  searchStatement<Paging, Found>(
    ({ chord, matches }, paging) => sql`
      with matched as materialized (
        select v.id, -(${scoreOf(paging)})::float8 as rank, ${chord} as chord
        from venues v where ${matches()})
      select ${venueColumns(paging)}, page.rank, page.chord
      from (
        select * from matched where (rank, chord, id) >
          (${paging.afterRank}::float8, ${paging.afterChord}::float8, ${paging.afterId}::uuid)
        order by rank, chord, id limit ${pageSize(paging)}) page
      join venues v on v.id = page.id
      order by page.rank, page.chord, page.id`,
  );

/** The average as if five more people had given 3.5, so that one rave does not top the list. */
const weightedRating = sql`case when v.rating_count = 0 then 0
  else (v.rating_sum + 17.5::float8) / (v.rating_count + 5) end`;

const selectPage = {
  distance: selectNearestPage,
  rating: rankedPage(() => weightedRating),
  popular: rankedPage(({ now }) => goingTonight(now)),
};

const positionSchema = z.tuple([z.number(), z.number(), idField]);
const START = [-Infinity, -1, '00000000-0000-0000-0000-000000000000'] as const;

export async function listVenues(
  ctx: ViewerContext,
  query: Received<typeof endpoints.listVenues>['query'],
) {
  const [afterRank, afterChord, afterId] = decodeCursor(query.cursor, positionSchema) ?? START;
  const rows = await selectPage[query.sort](ctx.db, {
    ...matchOf(ctx, query),
    viewerId: ctx.viewer.id,
    now: ctx.now,
    count: query.limit + 1,
    afterRank,
    afterChord,
    afterId,
  });
  const page = cutPage(rows, query.limit, {
    positionOf: ({ rank, chord, id }) => [rank, chord, id],
    toItem: (row) => Object.assign(venueView(ctx, row), { distanceKm: arcOfChord(row.chord) }),
  });
  return { ...page, remedy: rows.length || query.cursor ? null : await remedyFor(ctx, query) };
}

type StoredPin = Omit<VenuePin, 'thumbUrl'> & { coverKey: string | null };

const selectPins = searchStatement<{ count: number; pinReadings: string[] }, StoredPin>(
  ({ chord, matches }, { count, pinReadings }) => sql`
    select v.id, v.name, v.lat, v.lng, v.photos -> 0 ->> 'fileKey' as "coverKey",
      ${openAt(pinReadings)} as "openNow"
    from venues v where ${matches()} order by ${chord} limit ${count}`,
);

export async function listPins(ctx: Context, filter: VenueFilter) {
  const pins = await selectPins(ctx.db, {
    ...matchOf(ctx, filter),
    count: MAX_VENUE_PINS + 1,
    pinReadings: clockReadings(ctx.now),
  });
  const items = pins
    .slice(0, MAX_VENUE_PINS)
    .map(({ coverKey, ...pin }) => ({ ...pin, thumbUrl: thumbUrl(ctx.origin, coverKey) }));
  return { items, truncated: pins.length > MAX_VENUE_PINS };
}
