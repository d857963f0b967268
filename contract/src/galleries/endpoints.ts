import * as z from 'zod';
import { endpoint } from '../endpoint';
import { mediaSchema } from '../entities';
import { idField, idParams, pageFields, pageOf, pageQuery, queryFlag, textField } from '../fields';
import { limits } from '../limits';
import {
  FILES_PER_LOOKUP,
  galleryItemSchema,
  galleryOutlineSchema,
  pastEventSchema,
  removalRequestSchema,
} from './gallery';

/** When empty, the uploader's name is shown. */
export const creditField = textField(limits.nameLength).overwrite((text) =>
  text.replace(/\s+/g, ' '),
);

export const removalNoteSchema = z.object({ note: textField(limits.reasonLength).default('') });

const sha256Field = z
  .string()
  .toLowerCase()
  .regex(/^[0-9a-f]{64}$/);

const pastEventsOf = (path: string, whose: string) =>
  endpoint({
    method: 'GET',
    path,
    summary: `${whose} ended events, the latest first`,
    params: idParams,
    query: z.object({ ...pageFields, withMedia: queryFlag.default(false) }),
    reply: pageOf(pastEventSchema),
  });

export const galleryEndpoints = {
  listPastEvents: endpoint({
    method: 'GET',
    path: '/me/past-events',
    summary: 'Ended events that you went to, saved or follow, the latest first',
    query: pageQuery,
    reply: pageOf(pastEventSchema),
  }),
  listVenuePastEvents: pastEventsOf('/venues/:id/past-events', "A venue's"),
  listPromoterPastEvents: pastEventsOf('/promoters/:id/past-events', "A promoter's"),
  getGalleryOutline: endpoint({
    method: 'GET',
    path: '/events/:id/gallery/outline',
    summary: "A gallery's cover, counts and spans, hour by hour",
    params: idParams,
    reply: galleryOutlineSchema,
  }),
  listGallery: endpoint({
    method: 'GET',
    path: '/events/:id/gallery',
    summary: "An event's photos and videos, in order of capture",
    params: idParams,
    query: z.object({
      ...pageFields,
      until: pageFields.cursor,
      kind: mediaSchema.shape.kind.optional(),
    }),
    reply: pageOf(galleryItemSchema),
  }),
  addGalleryItem: endpoint({
    method: 'POST',
    path: '/events/:id/gallery',
    summary: 'Add your upload to a gallery; a file that is already there gives the existing item',
    params: idParams,
    body: z.object({ mediaId: idField, credit: creditField.optional() }),
    reply: galleryItemSchema.extend({ duplicate: z.boolean() }),
    status: 201,
  }),
  updateGallery: endpoint({
    method: 'PATCH',
    path: '/events/:id/gallery',
    summary: 'Choose the cover, or set the credit on all that you added to a gallery',
    params: idParams,
    body: z.object({ coverItemId: idField.optional(), credit: creditField.optional() }),
    reply: galleryOutlineSchema,
  }),
  findGalleryFiles: endpoint({
    method: 'POST',
    path: '/events/:id/gallery/lookup',
    summary: 'Learn, by SHA-256 and before uploading, which files a gallery has or will refuse',
    params: idParams,
    body: z.object({ hashes: z.array(sha256Field).max(FILES_PER_LOOKUP) }),
    reply: z.object({ present: z.array(z.string()), removed: z.array(z.string()) }),
  }),
  getGalleryItem: endpoint({
    method: 'GET',
    path: '/gallery/:id',
    summary: 'One photo or video',
    params: idParams,
    reply: galleryItemSchema,
  }),
  updateGalleryItem: endpoint({
    method: 'PATCH',
    path: '/gallery/:id',
    summary: "Set one item's credit",
    params: idParams,
    body: z.object({ credit: creditField }),
    reply: galleryItemSchema,
  }),
  deleteGalleryItem: endpoint({
    method: 'DELETE',
    path: '/gallery/:id',
    summary: 'Delete an item and its files, granting any request to remove it',
    params: idParams,
  }),
  hideGalleryItem: endpoint({
    method: 'PUT',
    path: '/gallery/:id/hidden',
    summary: 'Hide an item from yourself, for good',
    params: idParams,
  }),
  requestRemoval: endpoint({
    method: 'PUT',
    path: '/gallery/:id/removal-request',
    summary: 'Ask the organisers to remove an item that shows you',
    params: idParams,
    body: removalNoteSchema,
  }),
  listRemovalRequests: endpoint({
    method: 'GET',
    path: '/me/removal-requests',
    summary: 'Open removal requests for the events that you manage, oldest first',
    query: pageQuery,
    reply: pageOf(removalRequestSchema),
  }),
  keepGalleryItem: endpoint({
    method: 'PUT',
    path: '/gallery/:id/kept',
    summary: "Decline an item's open removal requests",
    params: idParams,
  }),
};
