import { endpoints } from '@nightlife/contract';
import type { Feature } from '../../core/feature';
import { route } from '../../core/http/route';
import { createBusiestPlaces } from './busiestPlaces';
import { importPostcodesCommand } from './importPostcodes';

export const placesFeature: Feature = {
  commands: [importPostcodesCommand],
  start() {
    const busiestPlaces = createBusiestPlaces();
    return [
      route(endpoints.searchPlaces, async (ctx, { query: { q, limit } }) => ({
        items: q
          ? await ctx.ports.places.search(q, limit)
          : (await busiestPlaces(ctx)).slice(0, limit),
        nextCursor: null,
      })),
    ];
  },
};
