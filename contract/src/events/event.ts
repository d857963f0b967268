import * as z from 'zod';
import { authorSchema, mediaSchema, moods, moodSchema } from '../entities';
import { dateField, idField, instantField, instantSchema, lineField, textField } from '../fields';
import { limits } from '../limits';
import { ticketTypeOffersField, ticketTypeSchema } from '../ticketing/ticketType';

export const eventStatusSchema = z.enum(['draft', 'published', 'cancelled', 'ended']);
export type EventStatus = z.infer<typeof eventStatusSchema>;

export const eventSchema = z.object({
  id: idField,
  venueId: idField,
  promoterId: idField.nullable(),
  title: z.string(),
  description: z.string(),
  startsAt: instantSchema,
  endsAt: instantSchema,
  /** The venue's, in which the times are shown. */
  timeZone: z.string(),
  flyerUrl: z.string().nullable(),
  flyer: mediaSchema.nullable(),
  moodTags: z.array(moodSchema),
  rsvpCount: z.int(),
  status: eventStatusSchema,
  venue: z.object({
    id: idField,
    name: z.string(),
    address: z.string(),
    lat: z.number(),
    lng: z.number(),
    cover: mediaSchema.nullable(),
  }),
  promoter: authorSchema.nullable(),
  ticketTypes: z.array(ticketTypeSchema),
  /** How priced tickets are paid for: `simulated` moves no money, and `off` sells none. */
  payments: z.enum(['live', 'simulated', 'off']),
  shareUrl: z.string(),
  viewer: z.object({
    rsvped: z.boolean(),
    saved: z.boolean(),
    /** Valid and used tickets. */
    ticketCount: z.int(),
    canManage: z.boolean(),
    canUpload: z.boolean(),
  }),
});
/** Not `Event`, which the platform already names. */
export type NightEvent = z.infer<typeof eventSchema>;

/**
 * `tonight`, `weekend` and a date mean events yet to start on those nights. `now` is those under
 * way, to which `now_or_tonight` adds tonight's and `not_ended` all that are to come.
 */
export const whenField = z.union([
  z.enum(['tonight', 'weekend', 'now', 'now_or_tonight', 'not_ended']),
  dateField,
]);

const editableFields = {
  venueId: idField,
  promoterId: idField.nullable(),
  title: lineField(limits.titleLength),
  description: textField(limits.descriptionLength),
  startsAt: instantField,
  endsAt: instantField,
  moodTags: z
    .array(moodSchema)
    .max(moods.length)
    .overwrite((tags) => [...new Set(tags)]),
  status: z.enum(['draft', 'published']),
  flyerId: idField.nullable(),
  /** The whole list: one with an `id` is edited, one without is added, one left out is deleted. */
  ticketTypes: ticketTypeOffersField,
};

export const eventChangesSchema = z.object(editableFields).partial();
export type EventChanges = z.output<typeof eventChangesSchema>;

export const endsAfterStart = ({
  startsAt,
  endsAt,
}: Record<'startsAt' | 'endsAt', Date | string>) => new Date(endsAt) > new Date(startsAt);

export const newEventSchema = z
  .object({
    ...editableFields,
    promoterId: editableFields.promoterId.default(null),
    description: editableFields.description.default(''),
    moodTags: editableFields.moodTags.default([]),
    status: editableFields.status.default('draft'),
    flyerId: editableFields.flyerId.default(null),
    ticketTypes: editableFields.ticketTypes.default([]),
  })
  .refine(endsAfterStart, { path: ['endsAt'], error: 'before_start' });
export type NewEvent = z.input<typeof newEventSchema>;
