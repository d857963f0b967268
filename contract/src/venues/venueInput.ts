import * as z from 'zod';
import { moodSchema } from '../entities';
import { idField, latField, lineField, lngField, textField, timeZoneField } from '../fields';
import { limits } from '../limits';
import { toAsciiDigits } from '../text';
import { hourExceptionsSchema, hoursSchema } from './hours';

export const MAX_VENUE_PHOTOS = 10;
export const MAX_PRICE_LEVEL = 4;
export const DRESS_CODE_LENGTH = 120;

const distinct = <Item>(items: Item[]) => [...new Set(items)];

/** Finer digits mean nothing, and a tiny enough number underflows in the database's geometry. */
const toCentimetre = (degrees: number) => Number(degrees.toFixed(7)) || 0;

/** Kept as written, since people dial it from where the venue is. */
const phoneField = textField(32)
  .overwrite(toAsciiDigits)
  .regex(/^(?:\+?(?:[ ().\-/]*\d){5,15})?$/, 'invalid_phone');

const websiteField = textField(300)
  .overwrite((typed) => (!typed || /^[a-z]+:/i.test(typed) ? typed : `https://${typed}`))
  .regex(/^(?:https?:\/\/[^\s/@.\\]+(?:\.[^\s/@.\\]+)+(?:[/?#]\S*)?)?$/i, 'invalid_website');

const blankAsNull = (field: z.ZodString) => field.nullable().transform((text) => text || null);

const venueFields = z.object({
  name: lineField(limits.nameLength),
  description: textField(limits.descriptionLength),
  address: lineField(limits.addressLength),
  lat: latField.overwrite(toCentimetre),
  lng: lngField.overwrite(toCentimetre),
  /** Follows from the position unless given. */
  timeZone: timeZoneField,
  placeRef: blankAsNull(textField(limits.addressLength)),
  hours: hoursSchema,
  hourExceptions: hourExceptionsSchema,
  temporarilyClosed: z.boolean(),
  moodTags: z.array(moodSchema).overwrite(distinct),
  photoIds: z.array(idField).max(MAX_VENUE_PHOTOS).overwrite(distinct),
  minimumAge: z.int().min(limits.minimumAge).max(99).nullable(),
  dressCode: blankAsNull(textField(DRESS_CODE_LENGTH)),
  priceLevel: z.int().min(1).max(MAX_PRICE_LEVEL).nullable(),
  stepFree: z.boolean().nullable(),
  phone: blankAsNull(phoneField),
  website: blankAsNull(websiteField),
});

export const venueChangesSchema = venueFields.partial();
export type VenueChanges = z.output<typeof venueChangesSchema>;

export const newVenueSchema = venueChangesSchema.required({
  name: true,
  address: true,
  lat: true,
  lng: true,
});
export type NewVenue = z.output<typeof newVenueSchema>;
