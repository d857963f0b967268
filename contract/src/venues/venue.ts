import * as z from 'zod';
import { mediaSchema, moodSchema } from '../entities';
import { idField, instantSchema } from '../fields';
import { promoterSchema } from '../teams/promoter';
import { hourExceptionsSchema, hoursSchema } from './hours';
import { openingSchema } from './opening';

/** A venue as lists give it. */
export const venueSchema = z.object({
  id: idField,
  ownerId: idField.nullable(),
  name: z.string(),
  description: z.string(),
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
  timeZone: z.string(),
  hours: hoursSchema,
  hourExceptions: hourExceptionsSchema,
  temporarilyClosed: z.boolean(),
  openNow: z.boolean(),
  opening: openingSchema,
  moodTags: z.array(moodSchema),
  cover: mediaSchema.nullable(),
  photoUrls: z.array(z.string()),
  priceLevel: z.int().nullable(),
  /** 0 until it has a rating. */
  ratingAvg: z.number(),
  ratingCount: z.int(),
  followerCount: z.int(),
  goingCount: z.int(),
  special: z.object({ postId: idField, text: z.string(), endsAt: instantSchema }).nullable(),
  shareUrl: z.string(),
  viewer: z.object({ following: z.boolean() }),
});
export type Venue = z.infer<typeof venueSchema>;

export const venueDetailSchema = venueSchema.extend({
  placeRef: z.string().nullable(),
  photos: z.array(mediaSchema),
  minimumAge: z.int().nullable(),
  dressCode: z.string().nullable(),
  stepFree: z.boolean().nullable(),
  phone: z.string().nullable(),
  website: z.string().nullable(),
  /** How many gave one star, two stars, and so on. */
  ratingSpread: z.array(z.int()),
  viewer: z.object({
    following: z.boolean(),
    going: z.boolean(),
    rating: z.int().nullable(),
    canRate: z.boolean(),
    onTeam: z.boolean(),
    canManage: z.boolean(),
  }),
});
export type VenueDetail = z.infer<typeof venueDetailSchema>;

/** The event under way, or else the next one. */
const nextEventSchema = z
  .object({
    id: idField,
    title: z.string(),
    startsAt: instantSchema,
    timeZone: z.string(),
    onNow: z.boolean(),
  })
  .nullable();
export type NextEvent = z.infer<typeof nextEventSchema>;

export const followedVenueSchema = venueSchema.extend({ nextEvent: nextEventSchema });
export type FollowedVenue = z.infer<typeof followedVenueSchema>;

export const followedPromoterSchema = promoterSchema.extend({ nextEvent: nextEventSchema });

/** Seven nights, oldest week first; the last one ends with tonight. */
export const venueWeekSchema = z.object({
  firstNight: z.string(),
  newFollowers: z.int(),
  going: z.int(),
  ratings: z.int(),
  ratingAvg: z.number().nullable(),
});
export type VenueWeek = z.infer<typeof venueWeekSchema>;
