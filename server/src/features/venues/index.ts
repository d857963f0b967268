import { endpoints } from '@nightlife/contract';
import type { Context } from '../../core/context';
import type { Feature } from '../../core/feature';
import { route } from '../../core/http/route';
import { createVenue, passVenuesOn, updateVenue } from './editing';
import { countAttendancesOf, setGoing } from './going';
import { readInsights } from './insights';
import { readVenue } from './profile';
import { readRatingPrompt, settleRatingPrompt } from './ratingPrompt';
import { countRatingsOf, rateVenue, removeRating } from './ratings';
import { listPins, listVenues } from './search';

async function countAccount(tx: Context, userId: string, by: 1 | -1) {
  await countRatingsOf(tx, userId, by);
  await countAttendancesOf(tx, userId, by);
}

export const venuesFeature: Feature = {
  routes: [
    route(endpoints.listVenues, (ctx, { query }) => listVenues(ctx, query)),
    route(endpoints.listVenuePins, (ctx, { query }) => listPins(ctx, query)),
    route(endpoints.createVenue, (ctx, { body }) => createVenue(ctx, body)),
    route(endpoints.getVenue, (ctx, { params }) => readVenue(ctx, params.id)),
    route(endpoints.updateVenue, (ctx, { params, body }) => updateVenue(ctx, params.id, body)),
    route(endpoints.getVenueInsights, (ctx, { params }) => readInsights(ctx, params.id)),
    route(endpoints.attendVenue, (ctx, { params }) => setGoing(ctx, params.id, true)),
    route(endpoints.unattendVenue, (ctx, { params }) => setGoing(ctx, params.id, false)),
    route(endpoints.rateVenue, (ctx, { params, body }) => rateVenue(ctx, params.id, body.stars)),
    route(endpoints.unrateVenue, (ctx, { params }) => removeRating(ctx, params.id)),
    route(endpoints.getRatingPrompt, readRatingPrompt),
    route(endpoints.dismissRatingPrompt, (ctx, { params }) => settleRatingPrompt(ctx, params.id)),
  ],
  reactions: {
    accountHidden: (tx, { userId }) => countAccount(tx, userId, -1),
    accountRestored: (tx, { userId }) => countAccount(tx, userId, 1),
    accountErased: passVenuesOn,
  },
};
