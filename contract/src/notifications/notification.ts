import * as z from 'zod';
import { authorSchema } from '../entities';
import { idField, instantSchema } from '../fields';

/** What a person can switch off. */
export const notificationTopics = [
  'newEvents',
  'specials',
  'comments',
  'galleries',
  'eventChanges',
] as const;
export type NotificationTopic = (typeof notificationTopics)[number];

export const notificationKinds = [
  'new_event',
  'special',
  'comment',
  'reply',
  'gallery',
  'event_changed',
  'event_cancelled',
  'invitation',
  'removal_request',
] as const;
export type NotificationKind = (typeof notificationKinds)[number];

export const notificationSchema = z.object({
  id: idField,
  kind: z.enum(notificationKinds),
  from: authorSchema,
  /** The event's title, or the start of the Special or comment. */
  subject: z.string(),
  /** The screen to open, as the path of an app link: `event/ID`. */
  path: z.string(),
  read: z.boolean(),
  createdAt: instantSchema,
});
export type Notification = z.infer<typeof notificationSchema>;
