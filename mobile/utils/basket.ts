import { limits, type NightEvent, type OrderLine, type TicketType } from '@nightlife/contract';

/** What this buyer could order, counting the hold that their new order would replace. */
export const availableOf = (type: TicketType) =>
  type.onSale ? type.remaining + type.heldByViewer : 0;

export const typesOnSale = ({ ticketTypes }: NightEvent) =>
  ticketTypes.filter((type) => availableOf(type) > 0);

export const orderableOf = (event: NightEvent, type: TicketType) =>
  type.priceMinor > 0 && event.payments === 'off'
    ? 0
    : Math.min(availableOf(type), limits.ticketsPerOrder);

/** The wished quantities, by ticket type, cut down to what can be had. */
export function basketLines(event: NightEvent, wished: Record<string, number>): OrderLine[] {
  return event.ticketTypes
    .map((type) => ({
      ticketTypeId: type.id,
      name: type.name,
      priceMinor: type.priceMinor,
      quantity: Math.min(wished[type.id] ?? 0, orderableOf(event, type)),
    }))
    .filter((line) => line.quantity > 0);
}

/** The event with these prices, by ticket type, in place of its own. */
export const atPrices = (event: NightEvent, prices: Map<string, number>): NightEvent => ({
  ...event,
  ticketTypes: event.ticketTypes.map((type) => ({
    ...type,
    priceMinor: prices.get(type.id) ?? type.priceMinor,
  })),
});
