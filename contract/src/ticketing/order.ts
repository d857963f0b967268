import * as z from 'zod';
import { mediaSchema } from '../entities';
import { eventStatusSchema } from '../events/event';
import { idField, instantSchema } from '../fields';
import { limits } from '../limits';
import { allDiffer } from './ticketType';

export const ticketCountOf = (items: { quantity: number }[]) =>
  items.reduce((sum, item) => sum + item.quantity, 0);

export const newOrderSchema = z.object({
  eventId: idField,
  items: z
    .array(z.object({ ticketTypeId: idField, quantity: z.int().min(1) }))
    .min(1)
    .refine(
      (items) => ticketCountOf(items) <= limits.ticketsPerOrder,
      `too_many:${limits.ticketsPerOrder}`,
    )
    .refine((items) => allDiffer(items.map((item) => item.ticketTypeId)), 'repeated'),
});
export type NewOrder = z.output<typeof newOrderSchema>;

/** With the name and price that it was sold at. */
const orderLineSchema = z.object({
  ticketTypeId: idField,
  name: z.string(),
  priceMinor: z.int(),
  quantity: z.int(),
});
export type OrderLine = z.infer<typeof orderLineSchema>;

/** All that a ticket, receipt or door shows of its event, so that a ticket works offline. */
export const eventBriefSchema = z.object({
  id: idField,
  title: z.string(),
  startsAt: instantSchema,
  endsAt: instantSchema,
  timeZone: z.string(),
  status: eventStatusSchema,
  venueName: z.string(),
  address: z.string(),
  /** The flyer, or else the venue's photo. */
  picture: mediaSchema.nullable(),
});
export type EventBrief = z.infer<typeof eventBriefSchema>;

export const ticketSchema = z.object({
  id: idField,
  orderId: idField,
  eventId: idField,
  ticketTypeId: idField,
  ticketType: z.string(),
  holderId: idField,
  code: z.string(),
  status: z.enum(['valid', 'used', 'void']),
  usedAt: instantSchema.nullable(),
  event: eventBriefSchema,
});
export type Ticket = z.infer<typeof ticketSchema>;

const chargeFields = {
  currency: z.string(),
  subtotalMinor: z.int(),
  feeMinor: z.int(),
  totalMinor: z.int(),
  /** The gateway moves no real money. */
  simulated: z.boolean(),
  refundedAt: instantSchema.nullable(),
  event: eventBriefSchema,
};

export const orderSchema = z.object({
  id: idField,
  userId: idField,
  eventId: idField,
  /** `failed` is an unpaid order whose hold has lapsed or was replaced. */
  status: z.enum(['pending', 'paid', 'failed', 'refunded']),
  items: z.array(orderLineSchema),
  ...chargeFields,
  paymentRef: z.string().nullable(),
  createdAt: instantSchema,
  /** When the hold on its stock lapses. */
  expiresAt: instantSchema,
  tickets: z.array(ticketSchema),
});
export type Order = z.infer<typeof orderSchema>;

export const receiptSchema = z.object({
  id: idField,
  orderId: idField,
  lineItems: z.array(orderLineSchema),
  ...chargeFields,
  issuedAt: instantSchema,
});
export type Receipt = z.infer<typeof receiptSchema>;

const spendSchema = z.array(z.object({ currency: z.string(), totalMinor: z.int() }));

export const walletSchema = z.object({ thisMonth: spendSchema, lastMonth: spendSchema });
export type Wallet = z.infer<typeof walletSchema>;

export const salesSchema = z.object({
  rsvpCount: z.int(),
  soldCount: z.int(),
  admittedCount: z.int(),
  /** What paid orders came to before fees. */
  takingsMinor: z.int(),
  paidOrderCount: z.int(),
});
export type Sales = z.infer<typeof salesSchema>;
