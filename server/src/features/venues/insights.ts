import { addNights, nightOf, type VenueWeek } from '@nightlife/contract';
import { sql } from 'drizzle-orm';
import type { ViewerContext } from '../../core/context';
import { selectRows } from '../../core/database/statement';
import { requireManager } from '../../rules/permissions';
import { isActive } from '../../rules/visibility/people';
import { requireVenue } from '../../rules/visibility/venues';
import { venueNight } from '../../views/venue';

const WEEKS = 8;

export async function readInsights(ctx: ViewerContext, venueId: string) {
  await requireManager(ctx, 'venue', venueId);
  const { timeZone } = await requireVenue(ctx, venueId);
  const first = sql`${addNights(nightOf(ctx.now, timeZone), 1 - 7 * WEEKS)}::date`;
  const weeks = await selectRows<VenueWeek>(
    ctx.db,
    sql`
      with activity as (
        select ${venueNight(sql`f.created_at`)} as night, 1 as follows, 0 as going, null::int as stars
        from venues v join follows f on f.target_id = v.id
        where v.id = ${venueId} and f.created_at >= ${first} - 1 and ${isActive(sql`f.user_id`)}
        union all
        select ${venueNight(sql`r.updated_at`)}, 0, 0, r.stars
        from venues v join ratings r on r.venue_id = v.id
        where v.id = ${venueId} and r.updated_at >= ${first} - 1 and ${isActive(sql`r.user_id`)}
        union all
        select night, 0, going_count, null from venue_nights
        where venue_id = ${venueId} and night >= ${first})
      select to_char(${first} + 7 * week, 'YYYY-MM-DD') as "firstNight",
        coalesce(sum(follows), 0)::int as "newFollowers", coalesce(sum(going), 0)::int as going,
        count(stars)::int as ratings, avg(stars)::float8 as "ratingAvg"
      from generate_series(0, ${WEEKS - 1}::int) week
      left join activity on night - ${first} between 7 * week and 7 * week + 6
      group by week order by week`,
  );
  return { weeks };
}
