import {
  arcOfChord,
  chordOfArc,
  idField,
  limits,
  MAX_VENUE_PINS,
  spacePoint,
  type endpoints,
  type Mood,
  type Received,
  type SearchRemedy,
  type VenueFilter,
  type VenuePin,
  type VenueSort,
} from '@nightlife/contract';
import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import type { Context, ViewerContext } from '../../core/context';
import { cutPage, decodeCursor } from '../../core/cursor';
import { statement } from '../../core/database/statement';
import { areaOf } from '../../core/geo';
import { invalidField } from '../../core/refusal';
import { foldForSearch } from '../../core/searchText';
import { thumbUrl } from '../../views/media';
import { goingTonight, venueColumns, venueView, type StoredVenue } from '../../views/venue';
import { clockReadings, openAt } from './openMinutes';

interface Match {
  centre: string;
  reach: number;
  moods: Mood[] | null;
  /** A `like` pattern for each word typed. */
  name: string[] | null;
  readings: string[] | null;
}

type Holes<Params> = Record<keyof Params, Placeholder>;

/** Folding leaves no `%` or `_`. Punctuation alone matches only a name that is the same. */
function namePatterns(typed: string): string[] {
  const words = typed.split(/\s+/).flatMap((word) => foldForSearch(word) || []);
  return words.length ? words.map((word) => `%${word}%`) : [''];
}

function matchOf({ now }: Context, filter: VenueFilter): Match {
  const area = areaOf(filter);
  if (!area) throw invalidField('lat', 'required', 'Give lat and lng to search around.');
  return {
    centre: `(${spacePoint(area).join()})`,
    reach: chordOfArc(area.radiusKm),
    moods: filter.mood?.length ? filter.mood : null,
    name: filter.q ? namePatterns(filter.q) : null,
    readings: filter.openNow ? clockReadings(now) : null,
  };
}

/** Hides a value from the planner, which then keeps one plan instead of making one per request. */
const opaque = (value: Placeholder, type: string) => sql`(select ${value}::${sql.raw(type)})`;

const chordTo = (centre: Placeholder) => sql`(v.point <-> ${opaque(centre, 'cube')})`;

function matching({ centre, reach, moods, name, readings }: Holes<Match>) {
  const [anyMood, typed] = [opaque(moods, 'text[]'), opaque(name, 'text[]')];
  return sql`
    v.point <@ (select cube_enlarge(${centre}::cube, ${reach}::float8, 3))
    and ${chordTo(centre)} <= ${opaque(reach, 'float8')} and v.listed
    and coalesce(v.mood_tags && ${anyMood}, true)
    and coalesce(v.search_name like all (${typed}::text[]), true)
    and (${opaque(readings, 'timestamptz[]')} is null or ${openAt(opaque(readings, 'timestamptz[]'))})`;
}

/** The average as if five more people had given 3.5, so that one rave does not top the list. */
const weightedRating = sql`case when v.rating_count = 0 then 0
  else (v.rating_sum + 17.5::float8) / (v.rating_count + 5) end`;

interface PageParams extends Match {
  viewerId: string;
  now: Date;
  count: number;
  afterRank: number;
  afterChord: number;
  afterId: string;
}

type Found = StoredVenue & { rank: number; chord: number };

/** Lists go by `rank`, then distance, then id. With no rank the index gives the order itself. */
const pageStatement = (rankOf?: (now: Placeholder) => SQL) =>
  statement<PageParams, Found>((params) => {
    const rank = rankOf ? sql`(${rankOf(params.now)})::float8` : sql`0::float8`;
    const chord = chordTo(params.centre);
    const count = opaque(params.count, 'int');
    const cut = rankOf
      ? sql`order by rank, chord, v.id limit ${count}`
      : sql`order by chord fetch first ${count} rows with ties`;
    return sql`
      select ${venueColumns(params)}, v.rank, v.chord
      from (
        select v.*, ${rank} as rank, ${chord} as chord from venues v
        where ${matching(params)} and (${rank}, ${chord}, v.id) > (
          ${opaque(params.afterRank, 'float8')}, ${opaque(params.afterChord, 'float8')},
          ${opaque(params.afterId, 'uuid')})
        ${cut}) v
      order by v.rank, v.chord, v.id limit ${count}`;
  });

const selectPage: Record<VenueSort, ReturnType<typeof pageStatement>> = {
  distance: pageStatement(),
  rating: pageStatement(() => sql`-${weightedRating}`),
  popular: pageStatement((now) => sql`-${goingTonight(now)}`),
};

const positionSchema = z.tuple([z.number(), z.number(), idField]);
const START = [-Infinity, 0, '00000000-0000-0000-0000-000000000000'] as const;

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

const selectPins = statement<Match & { count: number; pinReadings: string[] }, StoredPin>(
  (params) => sql`
    select v.id, v.name, v.lat, v.lng, v.photos -> 0 ->> 'fileKey' as "coverKey",
      ${openAt(params.pinReadings)} as "openNow"
    from venues v where ${matching(params)}
    order by ${chordTo(params.centre)} limit ${params.count}`,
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

const selectNearest = statement<Match, { chord: number }>(
  (match) => sql`
    select ${chordTo(match.centre)} as chord from venues v where ${matching(match)}
    order by chord limit 1`,
);

/** Filters to drop, least missed first. */
const CONCESSIONS: SearchRemedy['drop'][] = [
  [],
  ['openNow'],
  ['mood'],
  ['openNow', 'mood'],
  ['q'],
  ['openNow', 'mood', 'q'],
];

const RADIUS_STEP_KM = 5;

async function remedyFor(ctx: Context, filter: VenueFilter): Promise<SearchRemedy | null> {
  const inUse = { openNow: filter.openNow, mood: filter.mood?.length, q: filter.q };
  const remedies: SearchRemedy[] = [];
  for (const concession of CONCESSIONS) {
    const drop = concession.filter((name) => inUse[name]);
    if (remedies.some((tried) => tried.drop.join() === drop.join())) continue;
    const widest = { ...filter, radiusKm: limits.maxRadiusKm };
    for (const name of drop) delete widest[name];
    const [nearest] = await selectNearest(ctx.db, matchOf(ctx, widest));
    if (!nearest) continue;
    const km = arcOfChord(nearest.chord);
    const wider = Math.min(Math.ceil(km / RADIUS_STEP_KM) * RADIUS_STEP_KM, limits.maxRadiusKm);
    remedies.push({ drop, radiusKm: km <= filter.radiusKm ? null : wider });
  }
  const changes = ({ drop, radiusKm }: SearchRemedy) => drop.length + (radiusKm ? 1 : 0);
  return remedies.sort((a, b) => changes(a) - changes(b))[0] ?? null;
}
