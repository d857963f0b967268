import * as z from 'zod';
import {
  dateField,
  emailField,
  idField,
  instantSchema,
  lineField,
  mobileField,
  timeZoneField,
} from '../fields';
import { limits } from '../limits';
import { notificationTopics } from '../notifications/notification';
import { toAsciiDigits } from '../text';

export const userSchema = z.object({
  id: idField,
  name: z.string(),
  email: z.string(),
  mobile: z.string(),
  mobileVerified: z.boolean(),
  dob: z.iso.date(),
  avatarUrl: z.string().nullable(),
  roles: z.array(z.enum(['socialite', 'organiser', 'scanner'])),
  status: z.enum(['active', 'deactivated', 'suspended']),
  notifications: z.record(z.enum(notificationTopics), z.boolean()),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const signUpProfileSchema = z.object({
  name: lineField(limits.nameLength),
  email: emailField,
  dob: dateField,
  /** Where the day of sign-up is reckoned. */
  timeZone: timeZoneField.default('UTC'),
});
export type SignUpProfile = z.input<typeof signUpProfileSchema>;

export const codeField = z
  .string()
  .max(32)
  .overwrite((typed) => toAsciiDigits(typed).replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${limits.codeDigits}}$`), 'invalid_code');

export const sentCodeSchema = z.object({ expiresAt: instantSchema });

export type ContactKind = 'email' | 'mobile';

const contactFields = { email: emailField.optional(), mobile: mobileField.optional() };

export const newContactSchema = z
  .object(contactFields)
  .refine(({ email, mobile }) => !email !== !mobile, { path: ['email'], error: 'required' });

export const profileChangesSchema = z
  .object({
    name: lineField(limits.nameLength).optional(),
    avatarId: idField.nullable().optional(),
    notifications: z.partialRecord(z.enum(notificationTopics), z.boolean()).optional(),
    ...contactFields,
    code: codeField.optional(),
  })
  .refine(({ email, mobile }) => !(email && mobile), { path: ['mobile'], error: 'invalid' })
  .refine(({ email, mobile, code }) => code || !(email || mobile), {
    path: ['code'],
    error: 'required',
  });
export type ProfileChanges = z.input<typeof profileChangesSchema>;

export const DEACTIVATION_WORD = 'DEACTIVATE';
