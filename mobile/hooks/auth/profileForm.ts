import { dateField, isOfAge, signUpProfileSchema } from '@nightlife/contract';
import * as z from 'zod';
import { now } from '@/services/clock';
import { deviceTimeZone } from '@/services/format';
import { padDate } from '@/utils/birthDate';

const birthDateField = z
  .string()
  .min(1)
  .overwrite(padDate)
  .refine((date) => dateField.safeParse(date).success, { error: 'invalid_birth_date', abort: true })
  .refine((date) => isOfAge(date, now(), deviceTimeZone()), 'under_age');

export const profileFormSchema = signUpProfileSchema.extend({ dob: birthDateField });

export type ProfileValues = z.input<typeof profileFormSchema>;

export const emptyProfile = () => ({ name: '', email: '', dob: '', timeZone: deviceTimeZone() });
