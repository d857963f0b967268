import * as z from 'zod';
import { idField, instantSchema } from '../fields';

const scanResultSchema = z.enum(['admitted', 'already_used', 'invalid', 'wrong_event']);
export type ScanResult = z.infer<typeof scanResultSchema>;

/** Why a code is `invalid`. */
const scanReasonSchema = z.enum(['not_a_ticket', 'event_cancelled', 'account_closed']);
export type ScanReason = z.infer<typeof scanReasonSchema>;

export const verdictSchema = z.object({
  result: scanResultSchema,
  firstScannedAt: instantSchema.optional(),
  reason: scanReasonSchema.optional(),
  ticketType: z.string().optional(),
});
export type Verdict = z.infer<typeof verdictSchema>;

export const scanSchema = z.object({
  id: idField,
  eventId: idField,
  scannerId: idField.nullable(),
  ticketId: idField.nullable(),
  result: scanResultSchema,
  reason: scanReasonSchema.nullable(),
  ticketType: z.string().nullable(),
  scannedAt: instantSchema,
});
export type Scan = z.infer<typeof scanSchema>;

/** Says nothing of whose number it is, or whether it has an account. */
export const scannerSchema = z.object({ id: idField, maskedMobile: z.string() });
export type Scanner = z.infer<typeof scannerSchema>;
