import * as z from 'zod';
import { idField } from './fields';

export const moods = ['chill', 'dance', 'live_music', 'lounge', 'rooftop'] as const;
export const moodSchema = z.enum(moods);
export type Mood = z.infer<typeof moodSchema>;

/** A photo or video. For a video, `displayUrl` and `thumbUrl` are its poster. */
export const mediaSchema = z.object({
  id: idField,
  status: z.enum(['ready', 'processing', 'failed']),
  kind: z.enum(['photo', 'video']),
  url: z.string(),
  displayUrl: z.string(),
  thumbUrl: z.string(),
  thumbhash: z.string(),
  width: z.int(),
  height: z.int(),
  durationMs: z.int().optional(),
});
export type Media = z.infer<typeof mediaSchema>;

/** What can be followed and has a team. */
export const hostTypes = ['venue', 'promoter'] as const;
export const hostTypeSchema = z.enum(hostTypes);
export type HostType = z.infer<typeof hostTypeSchema>;

export const authorTypes = ['user', ...hostTypes] as const;
export const authorTypeSchema = z.enum(authorTypes);
export type AuthorType = z.infer<typeof authorTypeSchema>;

/** The public face of a person, venue or promoter. */
export const authorSchema = z.object({
  type: authorTypeSchema,
  id: idField,
  name: z.string(),
  avatarUrl: z.string().nullable(),
});
export type Author = z.infer<typeof authorSchema>;

export const shareKinds = ['post', 'venue', 'promoter', 'event', 'gallery', 'media'] as const;
export type ShareKind = (typeof shareKinds)[number];
