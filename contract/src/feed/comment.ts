import * as z from 'zod';
import { authorSchema } from '../entities';
import { idField, instantSchema, requiredTextField } from '../fields';
import { limits } from '../limits';
import { voiceFields } from './post';

export const commentSchema = z.object({
  id: idField,
  postId: idField,
  /** The comment that starts the thread, if this is a reply. */
  parentId: idField.nullable(),
  /** Null when a venue or promoter answers as itself. */
  userId: idField.nullable(),
  author: authorSchema,
  text: z.string(),
  createdAt: instantSchema,
  viewer: z.object({ canDelete: z.boolean(), canBar: z.boolean() }),
});
export type PostComment = z.infer<typeof commentSchema>;

export const newCommentSchema = z.object({
  text: requiredTextField(limits.commentLength),
  parentId: idField.nullish(),
  ...voiceFields,
});
export type NewComment = z.infer<typeof newCommentSchema>;
