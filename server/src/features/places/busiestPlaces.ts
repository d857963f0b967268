import { kmBetween, type Place, type Position } from '@nightlife/contract';
import { sql } from 'drizzle-orm';
import { after, MINUTE } from '../../core/clock';
import type { Context } from '../../core/context';
import { selectRows } from '../../core/database/statement';

const CELLS = 200;
const NEAR_CENTRE_KM = 5;

/** Ranking reads every venue. With this many, a new one hardly changes it, so it is reused. */
const MANY_VENUES = 500;
const REUSE_FOR = 10 * MINUTE;

type Counted = Place & { venueCount: number };

async function rankPlaces({ db, ports }: Context): Promise<Counted[]> {
  const cells = await selectRows<Position & { count: number }>(
    db,
    sql`select avg(lat) as lat, avg(lng) as lng, count(*)::int as count from venues where listed
      group by floor(lat * 10), floor(lng * 10) order by count desc, 1, 2 limit ${CELLS}`,
  );
  const towns = cells.length ? await ports.places.townsAt(cells) : [];
  const places = new Map<string, Counted>();
  cells.forEach(({ lat, lng, count }, index) => {
    const town = towns[index];
    if (!town) return;
    // Choosing the place must show its venues, even when they are on its outskirts.
    const centre = kmBetween(town, { lat, lng }) <= NEAR_CENTRE_KM ? {} : { lat, lng };
    const key = `${town.lat} ${town.lng}`;
    const place = places.get(key) ?? { ...town, ...centre, venueCount: 0 };
    places.set(key, { ...place, venueCount: place.venueCount + count });
  });
  return [...places.values()].sort((a, b) => b.venueCount - a.venueCount);
}

export function createBusiestPlaces() {
  let kept: { places: Counted[]; until: Date } | undefined;
  return async (ctx: Context): Promise<Place[]> => {
    if (kept && ctx.now < kept.until) return kept.places;
    const places = await rankPlaces(ctx);
    const venueCount = places.reduce((sum, place) => sum + place.venueCount, 0);
    if (venueCount >= MANY_VENUES) kept = { places, until: after(ctx.now, REUSE_FOR) };
    return places;
  };
}
