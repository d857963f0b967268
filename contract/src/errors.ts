import * as z from 'zod';
import { accountErrors } from './accounts/errors';
import { eventErrors } from './events/errors';
import { feedErrors } from './feed/errors';
import { galleryErrors } from './galleries/errors';
import { mediaErrors } from './media/errors';
import { moderationErrors } from './moderation/errors';
import { teamErrors } from './teams/errors';
import { ticketingErrors } from './ticketing/errors';
import { venueErrors } from './venues/errors';

/** The closed list of refusals, each with its HTTP status. */
export const errorStatuses = {
  not_signed_in: 401,
  not_allowed: 403,
  not_found: 404,
  too_large: 413,
  unsupported_type: 415,
  invalid_input: 422,
  too_many_requests: 429,
  server_fault: 500,
  unavailable: 503,
  ...accountErrors,
  ...eventErrors,
  ...feedErrors,
  ...galleryErrors,
  ...mediaErrors,
  ...moderationErrors,
  ...teamErrors,
  ...ticketingErrors,
  ...venueErrors,
} as const;

export type ErrorCode = keyof typeof errorStatuses;

export const errorCodes = Object.keys(errorStatuses) as [ErrorCode, ...ErrorCode[]];

const refusalDetailsSchema = z.looseObject({
  /** For `invalid_input`: the problem with each field, by its dotted path. */
  fields: z.record(z.string(), z.string()).optional(),
  retryAfterSeconds: z.number().optional(),
  limit: z.number().optional(),
});
export type RefusalDetails = z.infer<typeof refusalDetailsSchema>;

export const refusalSchema = z.object({
  code: z.enum(errorCodes),
  message: z.string(),
  details: refusalDetailsSchema.optional(),
});
export type RefusalBody = z.infer<typeof refusalSchema>;
