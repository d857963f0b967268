import * as z from 'zod';
import { endpoint } from '../endpoint';
import { mobileField } from '../fields';
import {
  codeField,
  DEACTIVATION_WORD,
  newContactSchema,
  profileChangesSchema,
  sentCodeSchema,
  signUpProfileSchema,
  userSchema,
} from './user';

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
  requestContactCode: endpoint({
    method: 'POST',
    path: '/me/code',
    summary: 'Send a one-time code to a new e-mail address or number',
    body: newContactSchema,
    reply: sentCodeSchema,
  }),
  updateMe: endpoint({
    method: 'PATCH',
    path: '/me',
    summary: 'Change your profile; a new e-mail address or number needs its code',
    body: profileChangesSchema,
    reply: userSchema,
  }),
  deactivate: endpoint({
    method: 'POST',
    path: '/me/deactivate',
    summary: 'Hide your account now, and erase it after 30 days',
    body: z.object({ confirm: z.literal(DEACTIVATION_WORD) }),
  }),
};
