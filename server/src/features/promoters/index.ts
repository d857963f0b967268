import { endpoints } from '@nightlife/contract';
import type { Feature } from '../../core/feature';
import { route } from '../../core/http/route';
import {
  countFollowers,
  createPromoter,
  listPromoters,
  passOnPromoters,
  readPromoter,
  updatePromoter,
} from './profiles';

export const promotersFeature: Feature = {
  routes: [
    route(endpoints.createPromoter, (ctx, { body }) => createPromoter(ctx, body)),
    route(endpoints.listPromoters, (ctx, { query }) => listPromoters(ctx, query)),
    route(endpoints.getPromoter, (ctx, { params }) => readPromoter(ctx, params.id)),
    route(endpoints.updatePromoter, (ctx, { params, body }) =>
      updatePromoter(ctx, params.id, body),
    ),
  ],
  reactions: { followersChanged: countFollowers, accountErased: passOnPromoters },
};
