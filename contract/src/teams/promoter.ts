import * as z from 'zod';
import { idField, lineField, textField } from '../fields';
import { limits } from '../limits';

export const promoterSchema = z.object({
  id: idField,
  ownerId: idField.nullable(),
  name: z.string(),
  bio: z.string(),
  avatarUrl: z.string().nullable(),
  followerCount: z.int(),
  shareUrl: z.string(),
  viewer: z.object({ following: z.boolean(), canManage: z.boolean() }),
});
export type Promoter = z.infer<typeof promoterSchema>;

export const promoterInputSchema = z.object({
  name: lineField(limits.nameLength),
  bio: textField(limits.bioLength).optional(),
  avatarId: idField.nullable().optional(),
});
export type PromoterInput = z.input<typeof promoterInputSchema>;
