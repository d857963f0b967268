/**
 * Takes the buyer's payment for an order. Its word marks nothing paid: the server then asks its
 * own gateway.
 */
export interface PaymentSheet {
  pay(orderId: string): Promise<'completed' | 'dismissed'>;
}

/** The partner of the server's local gateway: it always succeeds, and no money moves. */
export const paymentSheet: PaymentSheet = { pay: () => Promise.resolve('completed') };
