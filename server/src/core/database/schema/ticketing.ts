import type { OrderLine, ScanReason, ScanResult } from '@nightlife/contract';
import { sql } from 'drizzle-orm';
import {
  bigint,
  bigserial,
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  smallint,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { instant, primaryId, storedCount } from './columns';
import { eventReference } from './events';

const minorUnits = () => bigint({ mode: 'number' }).notNull();

/** Orders rows that share an instant. */
const sequence = () => bigserial({ mode: 'number' });

/** The row outlives its user, anonymised. */
const formerUser = () => uuid().references(() => users.id, { onDelete: 'set null' });

export const ticketTypes = pgTable(
  'ticket_types',
  {
    id: primaryId(),
    eventId: eventReference(),
    position: smallint().notNull(),
    name: text().notNull(),
    priceMinor: minorUnits(),
    currency: text().notNull(),
    capacity: integer().notNull(),
    /** In paid orders. */
    sold: storedCount(),
    /** In pending orders, including lapsed ones that nothing has released yet. */
    held: storedCount(),
    /** Null runs until the event ends. */
    salesEndAt: instant(),
  },
  ({ eventId, sold, held, capacity }) => [
    index().on(eventId),
    check(
      'stock_in_bounds',
      sql`${sold} >= 0 and ${held} >= 0 and ${sold} + ${held} <= ${capacity}`,
    ),
  ],
);

export const orders = pgTable(
  'orders',
  {
    id: primaryId(),
    userId: formerUser(),
    eventId: eventReference(),
    lines: jsonb().$type<OrderLine[]>().notNull(),
    currency: text().notNull(),
    feeMinor: minorUnits(),
    totalMinor: minorUnits(),
    status: text({ enum: ['pending', 'paid', 'failed', 'refunded'] }).notNull(),
    simulated: boolean().notNull(),
    paymentRef: text(),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
    /** Set while the gateway is being asked, so that a sweep can finish what a crash cut short. */
    paymentAskedAt: instant(),
    paidAt: instant(),
    refundedAt: instant(),
    /** Refunded here, and the gateway has yet to confirm it. */
    refundOwed: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.userId, table.eventId),
    index().on(table.eventId, table.status, table.expiresAt),
    index('orders_pending')
      .on(table.expiresAt)
      .where(sql`${table.status} = 'pending'`),
    index('orders_awaiting_gateway')
      .on(table.paymentAskedAt)
      .where(sql`${table.paymentAskedAt} is not null`),
    index('orders_owed_refund')
      .on(table.id)
      .where(sql`${table.refundOwed}`),
  ],
);

const orderReference = () =>
  uuid()
    .notNull()
    .references(() => orders.id);

export const receipts = pgTable('receipts', {
  id: primaryId(),
  seq: sequence(),
  orderId: orderReference().unique(),
  issuedAt: instant().notNull(),
});

export const tickets = pgTable(
  'tickets',
  {
    id: primaryId(),
    seq: sequence(),
    orderId: orderReference(),
    eventId: eventReference(),
    ticketTypeId: uuid()
      .notNull()
      .references(() => ticketTypes.id),
    /** As it was sold. */
    typeName: text().notNull(),
    holderId: formerUser(),
    status: text({ enum: ['valid', 'used', 'void'] }).notNull(),
    voidReason: text().$type<ScanReason>(),
    usedAt: instant(),
  },
  (table) => [
    index().on(table.holderId, table.eventId),
    index().on(table.orderId),
    index().on(table.eventId),
    index().on(table.ticketTypeId),
  ],
);

export const scannerAssignments = pgTable(
  'scanner_assignments',
  {
    id: primaryId(),
    seq: sequence(),
    eventId: eventReference(),
    /** As the organiser typed it. */
    mobile: text().notNull(),
    /** Null until the number signs up. */
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
  },
  (table) => [
    unique().on(table.eventId, table.mobile),
    index().on(table.userId),
    index().on(table.mobile),
  ],
);

export const scanLogs = pgTable(
  'scan_logs',
  {
    id: primaryId(),
    seq: sequence(),
    eventId: eventReference(),
    scannerId: formerUser(),
    ticketId: uuid().references(() => tickets.id),
    result: text().$type<ScanResult>().notNull(),
    reason: text().$type<ScanReason>(),
    scannedAt: instant().notNull(),
  },
  (table) => [
    index().on(table.eventId, table.seq),
    index().on(table.scannerId),
    index('scan_logs_admitted')
      .on(table.eventId)
      .where(sql`${table.result} = 'admitted'`),
  ],
);
