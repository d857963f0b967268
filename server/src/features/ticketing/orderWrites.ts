import type { OrderLine } from '@nightlife/contract';
import { sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { onlyRow, statement } from '../../core/database/statement';
import { shiftStock } from './stock';

// Each needs the event's lock, and is one statement, because a whole rush queues behind that lock.

interface Hold {
  userId: string;
  eventId: string;
  lines: OrderLine[];
  currency: string;
  feeMinor: number;
  totalMinor: number;
  simulated: boolean;
  expiresAt: Date;
}

const insertHold = statement<Omit<Hold, 'lines'> & { lines: string; now: Date }, { id: string }>(
  (hold) => sql`
    with placed as (
      insert into orders (user_id, event_id, lines, currency, fee_minor, total_minor, simulated,
        status, created_at, expires_at)
      values (${hold.userId}, ${hold.eventId}, ${hold.lines}::text::jsonb, ${hold.currency},
        ${hold.feeMinor}, ${hold.totalMinor}, ${hold.simulated}, 'pending', ${hold.now},
        ${hold.expiresAt})
      returning id, event_id, lines),
    stock as (${shiftStock('placed', { held: 1, sold: 0 })})
    select id from placed`,
);

/** Makes a pending order that holds its stock, and gives its id. */
export const holdStock = async ({ db, now }: Context, hold: Hold) =>
  onlyRow(await insertHold(db, { ...hold, lines: JSON.stringify(hold.lines), now })).id;

export interface Payment {
  orderId: string;
  paymentRef: string | null;
  /** The order is still pending, so its stock is counted as held. */
  wasHeld: boolean;
  /** Tickets are issued; otherwise the money is owed back. */
  fulfilled: boolean;
}

const insertPayment = statement<Payment & { now: Date }, unknown>((payment) => {
  const { orderId, paymentRef, now } = payment;
  const fulfilled = sql`${payment.fulfilled}::boolean`;
  return sql`
    with paid as (
      update orders set payment_ref = ${paymentRef}, paid_at = ${now}, payment_asked_at = null,
        status = case when ${fulfilled} then 'paid' else 'refunded' end,
        refunded_at = case when not ${fulfilled} then ${now}::timestamptz end,
        refund_owed = not ${fulfilled}
      where id = ${orderId} returning id, event_id, user_id, lines),
    stock as (${shiftStock('paid', { held: sql`-${payment.wasHeld}::boolean`, sold: fulfilled })}),
    receipt as (insert into receipts (order_id, issued_at) select id, ${now} from paid)
    insert into tickets (order_id, event_id, ticket_type_id, type_name, holder_id, status)
    select id, event_id, line."ticketTypeId", line.name, user_id, 'valid'
    from paid, jsonb_to_recordset(lines) line ("ticketTypeId" uuid, name text, quantity int),
      generate_series(1, line.quantity)
    where ${fulfilled}`;
});

/** Gives a paid order its receipt, and either its tickets or a refund that is owed. */
export const recordPayment = ({ db, now }: Context, payment: Payment) =>
  insertPayment(db, { ...payment, now });
