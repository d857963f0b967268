/** A payment gateway that keeps books, and can be told to decline or go silent. */
export function testGateway() {
  const gateway = {
    simulated: false,
    /** Order id to amount. */
    charged: new Map(),
    /** Every refund call that went through, repeats included. */
    refunds: [],
    declines: false,
    /** Takes the money, but its answer is lost. */
    losesAnswers: false,
    refusesRefunds: false,

    async confirm({ orderId, amountMinor }) {
      if (gateway.declines && !gateway.charged.has(orderId)) return null;
      gateway.charged.set(orderId, amountMinor);
      if (gateway.losesAnswers) throw new Error('The answer was lost');
      return `ref_${orderId}`;
    },
    async refund({ orderId, amountMinor }) {
      if (gateway.refusesRefunds) throw new Error('The gateway is down');
      gateway.refunds.push({ orderId, amountMinor });
    },
    refundsOf: (order) =>
      gateway.refunds.filter((it) => it.orderId === order.id).map((it) => it.amountMinor),
    recover: () =>
      void Object.assign(gateway, { declines: false, losesAnswers: false, refusesRefunds: false }),
  };
  return gateway;
}
