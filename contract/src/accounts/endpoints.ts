import * as z from 'zod';
import { endpoint } from '../endpoint';
import { mobileField } from '../fields';
import { codeField, sentCodeSchema, signUpProfileSchema, userSchema } from './user';

export const accountEndpoints = {
  requestCode: endpoint({
    method: 'POST',
    path: '/auth/code',
    summary: 'Text a one-time code to a number',
    access: 'public',
    body: z.object({ mobile: mobileField }),
    reply: sentCodeSchema,
  }),
  verifyCode: endpoint({
    method: 'POST',
    path: '/auth/verify',
    summary: 'Exchange a code for a token, creating the account if a profile is given',
    access: 'public',
    body: z.object({
      mobile: mobileField,
      code: codeField,
      profile: signUpProfileSchema.optional(),
      reactivate: z.boolean().optional(),
    }),
    reply: z.object({ token: z.string(), user: userSchema }),
  }),
  signOut: endpoint({ method: 'POST', path: '/auth/sign-out', summary: 'End this sign-in' }),
  getMe: endpoint({ method: 'GET', path: '/me', summary: 'Your account', reply: userSchema }),
};
