import * as z from 'zod';
import { endpoint } from '../endpoint';
import { idParams, pageFields, pageOf, pageQuery } from '../fields';
import {
  nearbyVenueSchema,
  placeSchema,
  searchRemedySchema,
  searchTextField,
  venueFilterSchema,
  venuePinSchema,
  venueSorts,
} from './search';
import {
  followedPromoterSchema,
  followedVenueSchema,
  venueDetailSchema,
  venueSchema,
  venueWeekSchema,
} from './venue';
import { newVenueSchema, venueChangesSchema } from './venueInput';

const switchOf = (method: 'PUT' | 'DELETE', path: string, summary: string) =>
  endpoint({ method, path, summary, params: idParams });

export const venueEndpoints = {
  searchPlaces: endpoint({
    method: 'GET',
    path: '/places',
    summary: 'Cities and postcodes by name; with no `q`, the places that have the most venues',
    access: 'public',
    query: z.object({ q: searchTextField, limit: pageFields.limit }),
    reply: pageOf(placeSchema),
  }),
  listVenues: endpoint({
    method: 'GET',
    path: '/venues',
    summary: 'Venues within a radius',
    query: venueFilterSchema.extend({
      ...pageFields,
      sort: z.enum(venueSorts).default('distance'),
    }),
    reply: pageOf(nearbyVenueSchema).extend({ remedy: searchRemedySchema.nullable() }),
  }),
  listVenuePins: endpoint({
    method: 'GET',
    path: '/venues/pins',
    summary: 'The same search for a map: up to 2,000 pins, nearest first',
    query: venueFilterSchema,
    reply: z.object({ items: z.array(venuePinSchema), truncated: z.boolean() }),
  }),
  createVenue: endpoint({
    method: 'POST',
    path: '/venues',
    summary: 'Create a venue (organisers)',
    body: newVenueSchema,
    reply: venueDetailSchema,
    status: 201,
    idempotent: true,
  }),
  getVenue: endpoint({
    method: 'GET',
    path: '/venues/:id',
    summary: "A venue's profile",
    params: idParams,
    reply: venueDetailSchema,
  }),
  updateVenue: endpoint({
    method: 'PATCH',
    path: '/venues/:id',
    summary: 'Edit a venue (its managers)',
    params: idParams,
    body: venueChangesSchema,
    reply: venueDetailSchema,
  }),
  getVenueInsights: endpoint({
    method: 'GET',
    path: '/venues/:id/insights',
    summary: 'Followers, going and ratings over the last eight weeks (its managers)',
    params: idParams,
    reply: z.object({ weeks: z.array(venueWeekSchema) }),
  }),

  followVenue: switchOf('PUT', '/venues/:id/follow', 'Follow a venue'),
  unfollowVenue: switchOf('DELETE', '/venues/:id/follow', 'Stop following a venue'),
  followPromoter: switchOf('PUT', '/promoters/:id/follow', 'Follow a promoter'),
  unfollowPromoter: switchOf('DELETE', '/promoters/:id/follow', 'Stop following a promoter'),
  listFollowedVenues: endpoint({
    method: 'GET',
    path: '/me/favourites/venues',
    summary: 'The venues that you follow, latest follow first',
    query: pageQuery,
    reply: pageOf(followedVenueSchema),
  }),
  listFollowedPromoters: endpoint({
    method: 'GET',
    path: '/me/favourites/promoters',
    summary: 'The promoters that you follow, latest follow first',
    query: pageQuery,
    reply: pageOf(followedPromoterSchema),
  }),

  attendVenue: switchOf('PUT', '/venues/:id/going', 'Say that you are going tonight'),
  unattendVenue: switchOf('DELETE', '/venues/:id/going', 'Take back going tonight'),
  rateVenue: endpoint({
    method: 'PUT',
    path: '/venues/:id/rating',
    summary: 'Give or change your rating of a venue that you have been to',
    params: idParams,
    body: z.object({ stars: z.int().min(1).max(5) }),
  }),
  unrateVenue: switchOf('DELETE', '/venues/:id/rating', 'Remove your rating'),
  getRatingPrompt: endpoint({
    method: 'GET',
    path: '/me/rating-prompt',
    summary: 'A venue from a recent night out that you have not been asked to rate',
    reply: z.object({ venue: venueSchema.nullable() }),
  }),
  dismissRatingPrompt: switchOf(
    'PUT',
    '/venues/:id/rating-prompt/dismissed',
    'Never be asked to rate this venue again',
  ),
};
