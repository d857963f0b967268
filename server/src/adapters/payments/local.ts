import type { PaymentGateway } from '../../core/ports/payments';

/** Every payment succeeds and no money moves. */
export const localPayments = (): PaymentGateway => ({
  simulated: true,
  confirm: ({ orderId }) => Promise.resolve(`local_${orderId}`),
  refund: () => Promise.resolve(),
});
