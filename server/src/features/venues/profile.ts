import type { VenueDetail } from '@nightlife/contract';
import { sql } from 'drizzle-orm';
import type { ViewerContext } from '../../core/context';
import { statement } from '../../core/database/statement';
import { found } from '../../core/refusal';
import { isOnTeam, managesHost } from '../../rules/permissions';
import { mediaView } from '../../views/media';
import { venueColumns, venueNight, venueView, type StoredVenue } from '../../views/venue';
import { mayRate } from './visits';

type Facts = 'placeRef' | 'minimumAge' | 'dressCode' | 'stepFree' | 'phone' | 'website';

interface StoredProfile extends StoredVenue {
  facts: Pick<VenueDetail, Facts | 'ratingSpread'>;
  viewer: Omit<VenueDetail['viewer'], 'following'>;
}

const selectProfile = statement<{ id: string; viewerId: string; now: Date }, StoredProfile>(
  ({ id, viewerId, now }) => sql`
    select ${venueColumns({ viewerId, now })},
      json_build_object('placeRef', v.place_ref, 'minimumAge', v.minimum_age,
        'dressCode', v.dress_code, 'stepFree', v.step_free, 'phone', v.phone,
        'website', v.website, 'ratingSpread', v.rating_spread) as facts,
      json_build_object(
        'going', exists (select from attendances a
          where a.user_id = ${viewerId} and a.venue_id = v.id and a.night = ${venueNight(now)}),
        'rating', (select stars from ratings r where r.user_id = ${viewerId} and r.venue_id = v.id),
        'canRate', ${mayRate({ viewerId, now })},
        'onTeam', ${isOnTeam(viewerId, sql`v.id`)},
        'canManage', ${managesHost(viewerId, sql`v.id`)}) as viewer
    from venues v where v.id = ${id} and v.listed`,
);

export async function readVenue(ctx: ViewerContext, id: string): Promise<VenueDetail> {
  const [row] = await selectProfile(ctx.db, { id, viewerId: ctx.viewer.id, now: ctx.now });
  const stored = found(row, 'venue');
  return {
    ...venueView(ctx, stored),
    ...stored.facts,
    photos: stored.photos.map((photo) => mediaView(ctx.origin, photo)),
    viewer: { ...stored.viewer, following: stored.following },
  };
}
