import { chordOfArc, spacePoint, type Mood, type VenueFilter } from '@nightlife/contract';
import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Context } from '../../core/context';
import type { Database } from '../../core/database/database';
import { statement } from '../../core/database/statement';
import { areaOf } from '../../core/geo';
import { invalidField } from '../../core/refusal';
import { foldForSearch } from '../../core/searchText';
import { clockReadings, openAt } from './openMinutes';

/** A search as its SQL takes it. A filter that is not in use is absent. */
export interface Match {
  centre: string;
  reach: number;
  moods?: Mood[];
  /** A `like` pattern for each word typed. */
  name?: string[];
  readings?: string[];
}

/** Folding leaves no `%` or `_`. Punctuation alone matches only a name that has no letters. */
function namePatterns(typed: string): string[] {
  const words = typed.split(/\s+/).flatMap((word) => foldForSearch(word) || []);
  return words.length ? words.map((word) => `%${word}%`) : [''];
}

export function matchOf({ now }: Context, filter: VenueFilter): Match {
  const area = areaOf(filter);
  if (!area) throw invalidField('lat', 'required', 'Give lat and lng to search around.');
  return {
    centre: `(${spacePoint(area).join()})`,
    reach: chordOfArc(area.radiusKm),
    moods: filter.mood?.length ? filter.mood : undefined,
    name: filter.q ? namePatterns(filter.q) : undefined,
    readings: filter.openNow ? clockReadings(now) : undefined,
  };
}

export type Holes<Params> = Record<keyof Params, Placeholder>;

interface Parts {
  /** The straight-line distance from the centre to the venue `v`. */
  chord: SQL;
  /** True of a venue `v` that matches, and meets `extra`. */
  matches(extra?: SQL): SQL;
}

function partsOf(holes: Holes<Match>, { moods, name, readings }: Match): Parts {
  const chord = sql`(v.point <-> ${holes.centre}::cube)`;
  const box = sql`(select cube_enlarge(${holes.centre}::cube, ${holes.reach}::float8, 3))`;
  const matches = (extra?: SQL) => {
    const cheapestFirst = [
      sql`v.listed`,
      moods && sql`v.mood_tags && ${holes.moods}::text[]`,
      name && sql`v.search_name like all (${holes.name}::text[])`,
      sql`${chord} <= ${holes.reach}::float8`,
      extra,
      readings && openAt(holes.readings),
    ].filter((test) => test !== undefined);
    // Shown each test, the planner expects one row, and sorts the whole city to find the nearest.
    return sql`v.point <@ ${box} and coalesce(${sql.join(cheapestFirst, sql` and `)}, false)`;
  };
  return { chord, matches };
}

/** A search that is prepared once for each set of filters in use, and so pays for no others. */
export function searchStatement<Extra extends object, Row>(
  build: (parts: Parts, holes: Holes<Extra>) => SQL,
) {
  type Params = Match & Extra;
  const variants = new Map<string, ReturnType<typeof statement<Params, Row>>>();
  return (db: Database, params: Params): Promise<Row[]> => {
    const key = `${!params.moods} ${!params.name} ${!params.readings}`;
    const run =
      variants.get(key) ?? statement<Params, Row>((holes) => build(partsOf(holes, params), holes));
    variants.set(key, run);
    return run(db, params);
  };
}
