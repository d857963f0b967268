import * as z from 'zod';
import { authorSchema, authorTypeSchema, mediaSchema, type Media } from '../entities';
import { idField, instantField, instantSchema, latField, lngField, textField } from '../fields';
import { limits } from '../limits';

export const postMediaSchema = mediaSchema.extend({ altText: z.string() });
export type PostMedia = z.infer<typeof postMediaSchema>;

export const postSchema = z.object({
  id: idField,
  authorType: authorTypeSchema,
  authorId: idField,
  author: authorSchema,
  text: z.string(),
  media: z.array(postMediaSchema),
  mediaUrls: z.array(z.string()),
  venue: z.object({ id: idField, name: z.string() }).nullable(),
  event: z.object({ id: idField, title: z.string() }).nullable(),
  /** Set when the post announces the gallery of `event`. Each preview bears its gallery item's id. */
  gallery: z.object({ previews: z.array(mediaSchema) }).nullable(),
  isPromotion: z.boolean(),
  promoEndsAt: instantSchema.nullable(),
  likeCount: z.int(),
  commentCount: z.int(),
  createdAt: instantSchema,
  editedAt: instantSchema.nullable(),
  shareUrl: z.string(),
  viewer: z.object({ liked: z.boolean(), canManage: z.boolean(), canComment: z.boolean() }),
});
export type Post = z.infer<typeof postSchema>;

export const feedFilters = ['all', 'following', 'nearby', 'specials'] as const;
export type FeedFilter = (typeof feedFilters)[number];

export const feedSections = ['following', 'nearby'] as const;
export type FeedSection = (typeof feedSections)[number];

export const feedPostSchema = postSchema.extend({ section: z.enum(feedSections) });
export type FeedPost = z.infer<typeof feedPostSchema>;

export const feedPageSchema = z.object({
  items: z.array(feedPostSchema),
  nextCursor: z.string().nullable(),
  /** Give it to the stream as `since` to hear all that happened after this page was read. */
  asOf: z.int(),
});
export type FeedPage = z.infer<typeof feedPageSchema>;

/** How often an idle stream sends `ping`. */
export const STREAM_PING_MS = 20_000;

const isDistinct = (ids: string[]) => new Set(ids).size === ids.length;

export const postChangesSchema = z.object({
  text: textField(limits.postLength).optional(),
  mediaIds: z.array(idField).max(limits.photosPerPost).refine(isDistinct, 'invalid').optional(),
  /** Descriptions for people who cannot see the media, by media id. */
  altTexts: z.record(idField, textField(limits.altTextLength)).optional(),
  venueId: idField.nullish(),
  eventId: idField.nullish(),
  /** The author's search area. Only its coarse map cell is kept. */
  lat: latField.optional(),
  lng: lngField.optional(),
  isPromotion: z.boolean().optional(),
  promoEndsAt: instantField.nullish(),
});
export type PostChanges = z.infer<typeof postChangesSchema>;

/** Who speaks. Without them it is the signed-in person. */
export const voiceFields = {
  authorType: authorTypeSchema.optional(),
  authorId: idField.optional(),
};

export const newPostSchema = postChangesSchema.extend(voiceFields);
export type NewPost = z.infer<typeof newPostSchema>;

export type AttachmentProblem = 'too_many_photos' | 'video_not_alone' | 'video_too_long';

/** A post holds up to four photos, or one short video. */
export function attachmentProblem(
  files: { kind: Media['kind']; durationMs?: number | null }[],
): AttachmentProblem | null {
  const video = files.find(({ kind }) => kind === 'video');
  if (!video) return files.length > limits.photosPerPost ? 'too_many_photos' : null;
  if (files.length > 1) return 'video_not_alone';
  const longest = limits.postVideoMs + limits.videoSlackMs;
  return (video.durationMs ?? 0) > longest ? 'video_too_long' : null;
}
