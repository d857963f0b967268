import { sql } from 'drizzle-orm';
import type { ViewerContext } from '../../core/context';
import { settledRatingPrompts } from '../../core/database/schema';
import { statement } from '../../core/database/statement';
import { venueColumns, venueNight, venueView, type StoredVenue } from '../../views/venue';
import { eventsVisited, mayRate } from './visits';

/** Someone who does not open the app the day after is still asked while they remember. */
const NIGHTS_REMEMBERED = sql.raw('3');

const selectRecentVisit = statement<{ viewerId: string; now: Date }, StoredVenue>(
  (asking) => sql`
    select ${venueColumns(asking)}
    from (
      select venue_id, night from attendances where user_id = ${asking.viewerId}
      union all
      select v.id, ${venueNight(sql`visit.starts_at`)}
      from ${eventsVisited(asking)} visit join venues v on v.id = visit.venue_id
    ) night_out join venues v on v.id = night_out.venue_id
    where ${venueNight(asking.now)} - night_out.night between 1 and ${NIGHTS_REMEMBERED}
      and v.listed and ${mayRate(asking)}
      and not exists (select from settled_rating_prompts s
        where s.user_id = ${asking.viewerId} and s.venue_id = v.id)
    order by night_out.night desc, v.id limit 1`,
);

export async function readRatingPrompt(ctx: ViewerContext) {
  const [stored] = await selectRecentVisit(ctx.db, { viewerId: ctx.viewer.id, now: ctx.now });
  return { venue: stored ? venueView(ctx, stored) : null };
}

export async function settleRatingPrompt({ db, viewer }: ViewerContext, venueId: string) {
  await db
    .insert(settledRatingPrompts)
    .values({ userId: viewer.id, venueId })
    .onConflictDoNothing();
}
