import * as z from 'zod';
import { dateField, emailField, idField, instantSchema, lineField, timeZoneField } from '../fields';
import { limits } from '../limits';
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
