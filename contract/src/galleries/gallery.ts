import * as z from 'zod';
import { mediaSchema } from '../entities';
import { eventSchema } from '../events/event';
import { idField, instantSchema } from '../fields';

/** An unanswered removal request passes to the operator after this long. */
export const REMOVAL_ANSWER_HOURS = 48;

/** How many files one `findGalleryFiles` call may ask about. */
export const FILES_PER_LOOKUP = 500;

/** Its `id` is the item's own, not that of the upload behind it. */
export const galleryItemSchema = mediaSchema.extend({
  eventId: idField,
  /** Null, like the credit, when the viewer may not see that person. */
  uploaderId: idField.nullable(),
  takenAt: instantSchema,
  createdAt: instantSchema,
  credit: z.string().nullable(),
  shareUrl: z.string(),
  viewer: z.object({ canEdit: z.boolean(), removalRequested: z.boolean() }),
});
export type GalleryItem = z.infer<typeof galleryItemSchema>;

/**
 * A run of items within one hour that fits one page. Listing from `cursor` to `until` gives its
 * items, so a grid can lay out the whole gallery and fetch only what is on screen. The bounds are
 * the same for everyone, so hiding an item moves none of them.
 */
const gallerySpanSchema = z.object({
  hour: instantSchema,
  cursor: z.string().nullable(),
  until: z.string(),
  photoCount: z.int(),
  videoCount: z.int(),
});
export type GallerySpan = z.infer<typeof gallerySpanSchema>;

/** The counts and the cover leave out what the viewer has hidden or reported. */
const galleryFaceFields = {
  mediaCount: z.int(),
  videoCount: z.int(),
  cover: mediaSchema.nullable(),
};

export const pastEventSchema = eventSchema.extend({ ...galleryFaceFields, galleryUrl: z.string() });
export type PastEvent = z.infer<typeof pastEventSchema>;

export const galleryOutlineSchema = z.object({
  eventId: idField,
  title: z.string(),
  venueName: z.string(),
  startsAt: instantSchema,
  timeZone: z.string(),
  shareUrl: z.string(),
  ...galleryFaceFields,
  spans: z.array(gallerySpanSchema),
  viewer: z.object({
    canUpload: z.boolean(),
    canManage: z.boolean(),
    /** Items with a removal request that waits for this viewer's answer. */
    removalRequestCount: z.int(),
  }),
});
export type GalleryOutline = z.infer<typeof galleryOutlineSchema>;

/** All the open requests about one item. Organisers are not told who asked. */
export const removalRequestSchema = z.object({
  item: galleryItemSchema,
  eventTitle: z.string(),
  requestCount: z.int(),
  notes: z.array(z.string()),
  requestedAt: instantSchema,
  answerBy: instantSchema,
});
export type RemovalRequest = z.infer<typeof removalRequestSchema>;
