import * as z from 'zod';
import { endpoint } from '../endpoint';
import { instantField, instantSchema, mobileField } from '../fields';

/** What the demo tells a visitor. Its people and places are fictional. */
const demoSchema = z.object({
  code: z.string(),
  city: z.object({ name: z.string(), lat: z.number(), lng: z.number() }),
  accounts: z.array(
    z.object({
      role: z.enum(['socialite', 'organiser', 'scanner']),
      name: z.string(),
      mobile: z.string(),
    }),
  ),
});
export type Demo = z.infer<typeof demoSchema>;

export const systemEndpoints = {
  getHealth: endpoint({
    method: 'GET',
    path: '/health',
    summary: 'Answers once the server and its database are ready',
    access: 'public',
    reply: z.object({
      status: z.literal('ok'),
      now: instantSchema,
      contactEmail: z.string().nullable(),
      demo: demoSchema.nullable(),
    }),
  }),
  setClock: endpoint({
    method: 'PUT',
    path: '/stand-in/clock',
    summary: 'Stand-in only: stop the clock at an instant and run the work that is due',
    access: 'public',
    body: z.object({ now: instantField }),
    reply: z.object({ now: instantSchema }),
  }),
  grantOrganiser: endpoint({
    method: 'POST',
    path: '/stand-in/organisers',
    summary: 'Stand-in only: grant the organiser role to a number',
    access: 'public',
    body: z.object({ mobile: mobileField }),
  }),
};
