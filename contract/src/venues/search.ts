import * as z from 'zod';
import { moodSchema } from '../entities';
import { areaFields, idField, queryFlag, queryList, textField } from '../fields';
import { limits } from '../limits';
import { venueSchema } from './venue';

export const venueSorts = ['distance', 'rating', 'popular'] as const;
export type VenueSort = (typeof venueSorts)[number];

export const MAX_VENUE_PINS = 2000;

export const searchTextField = textField(limits.searchLength).optional();

export const venueFilterSchema = z.object({
  ...areaFields,
  mood: queryList(moodSchema).optional(),
  openNow: queryFlag.optional(),
  q: searchTextField,
});
export type VenueFilter = z.output<typeof venueFilterSchema>;

export const nearbyVenueSchema = venueSchema.extend({ distanceKm: z.number() });
export type NearbyVenue = z.infer<typeof nearbyVenueSchema>;

/** The smallest change to an empty search that finds something: filters to drop, a wider radius. */
export const searchRemedySchema = z.object({
  drop: z.array(z.enum(['openNow', 'mood', 'q'])),
  radiusKm: z.number().nullable(),
});
export type SearchRemedy = z.infer<typeof searchRemedySchema>;

export const venuePinSchema = z.object({
  id: idField,
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  thumbUrl: z.string().nullable(),
  openNow: z.boolean(),
});
export type VenuePin = z.infer<typeof venuePinSchema>;

export const placeSchema = z.object({
  name: z.string(),
  region: z.string().nullable(),
  country: z.string().nullable(),
  lat: z.number(),
  lng: z.number(),
  /** Only among the places that have the most venues. */
  venueCount: z.int().optional(),
});
export type Place = z.infer<typeof placeSchema>;
