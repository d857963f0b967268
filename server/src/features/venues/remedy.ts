import { arcOfChord, limits, type SearchRemedy, type VenueFilter } from '@nightlife/contract';
import { sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { matchOf, searchStatement } from './matching';

const selectNearest = searchStatement<object, { chord: number }>(
  ({ chord, matches }) =>
    sql`select ${chord} as chord from venues v where ${matches()} order by chord limit 1`,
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

/** The smallest change that would make an empty search find something. */
export async function remedyFor(ctx: Context, filter: VenueFilter): Promise<SearchRemedy | null> {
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
