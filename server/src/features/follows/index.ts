import { endpoints } from '@nightlife/contract';
import type { Feature } from '../../core/feature';
import { route } from '../../core/http/route';
import { listFollowedPromoters, listFollowedVenues } from './favourites';
import { countFollowsOf, setFollowing } from './following';

export const followsFeature: Feature = {
  routes: [
    route(endpoints.followVenue, (ctx, { params }) => setFollowing(ctx, 'venue', params.id, true)),
    route(endpoints.unfollowVenue, (ctx, { params }) =>
      setFollowing(ctx, 'venue', params.id, false),
    ),
    route(endpoints.followPromoter, (ctx, { params }) =>
      setFollowing(ctx, 'promoter', params.id, true),
    ),
    route(endpoints.unfollowPromoter, (ctx, { params }) =>
      setFollowing(ctx, 'promoter', params.id, false),
    ),
    route(endpoints.listFollowedVenues, (ctx, { query }) => listFollowedVenues(ctx, query)),
    route(endpoints.listFollowedPromoters, (ctx, { query }) => listFollowedPromoters(ctx, query)),
  ],
  reactions: {
    accountHidden: (tx, { userId }) => countFollowsOf(tx, userId, -1),
    accountRestored: (tx, { userId }) => countFollowsOf(tx, userId, 1),
  },
};
