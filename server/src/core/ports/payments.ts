export interface Charge {
  orderId: string;
  amountMinor: number;
  currency: string;
}

/**
 * Both calls are repeated after a crash or a lost reply, so a gateway must treat the order's id as
 * an idempotency key and move its money once. A call that cannot get an answer throws.
 */
export interface PaymentGateway {
  /** No real money moves, which checkout and receipts then say. */
  simulated: boolean;
  /** The reference of the order's payment in full, or null if there has been none. */
  confirm(charge: Charge): Promise<string | null>;
  refund(charge: Charge): Promise<void>;
}
