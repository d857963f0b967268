import * as z from 'zod';
import { idField, instantField, instantSchema, lineField } from '../fields';
import { limits } from '../limits';
import { isCurrency } from './money';

export const ticketingLimits = {
  typesPerEvent: 20,
  capacity: 1_000_000,
  priceMinor: 10_000_000_000,
  scannersPerEvent: 100,
  /** More than the largest QR code holds. */
  scannedLength: 8192,
} as const;

export const ticketTypeSchema = z.object({
  id: idField,
  eventId: idField,
  name: z.string(),
  priceMinor: z.int(),
  currency: z.string(),
  capacity: z.int(),
  sold: z.int(),
  /** Neither sold nor held by a pending order. */
  remaining: z.int(),
  /** Held by your own pending order, which a new one would replace. */
  heldByViewer: z.int(),
  salesEndAt: instantSchema,
  /** Sales are open, whatever the stock. */
  onSale: z.boolean(),
});
export type TicketType = z.infer<typeof ticketTypeSchema>;

export const ticketTypeOfferSchema = z.object({
  id: idField.optional(),
  name: lineField(limits.nameLength),
  priceMinor: z.int().min(0).max(ticketingLimits.priceMinor),
  currency: z.string().trim().toUpperCase().refine(isCurrency, 'unknown_currency'),
  capacity: z.int().min(0).max(ticketingLimits.capacity),
  /** Without one, sales run until the event ends. */
  salesEndAt: instantField.nullish(),
});
export type TicketTypeOffer = z.output<typeof ticketTypeOfferSchema>;

export const allDiffer = (values: string[]) => new Set(values).size === values.length;

export const ticketTypeOffersField = z
  .array(ticketTypeOfferSchema)
  .max(ticketingLimits.typesPerEvent)
  .refine((types) => types.every((type) => type.currency === types[0]?.currency), 'mixed_currency')
  .refine((types) => allDiffer(types.flatMap((type) => type.id ?? [])), 'repeated');
