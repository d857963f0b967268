import { priceOrder, type NightEvent, type Order, type OrderLine } from '@nightlife/contract';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { refreshEvent } from '@/hooks/events/useEvent';
import { api, ApiError, newIdempotencyKey } from '@/services/api';
import { atPrices } from '@/utils/basket';
import { noteOrder, payFor } from './useOrder';

/** The order came to another total than the one on screen, so nothing was paid. */
export class PriceChanged extends Error {}

export interface Basket {
  lines: OrderLine[];
  currency: string;
}

export function useCheckout(event: NightEvent, onPlaced: (order: Order) => void) {
  const eventId = event.id;
  /** A refresh never changes a price under the buyer's thumb: only a refused payment does. */
  const [quoted, setQuoted] = useState(
    () => new Map(event.ticketTypes.map(({ id, priceMinor }) => [id, priceMinor])),
  );
  /** An order that got no answer keeps its key, so that sending it again cannot order twice. */
  const unanswered = useRef(new Map<string, string>());

  async function place(lines: OrderLine[]): Promise<Order> {
    const items = lines.map(({ ticketTypeId, quantity }) => ({ ticketTypeId, quantity }));
    const wish = JSON.stringify(items);
    const idempotencyKey = unanswered.current.get(wish) ?? newIdempotencyKey();
    unanswered.current.clear();
    try {
      return await api.createOrder({ body: { eventId, items }, idempotencyKey });
    } catch (error) {
      if (error instanceof ApiError && error.isTransient)
        unanswered.current.set(wish, idempotencyKey);
      throw error;
    }
  }

  async function checkOut({ lines, currency }: Basket): Promise<Order | null> {
    const order = await noteOrder(await place(lines));
    if (order.status !== 'pending') return order;
    const asShown =
      order.totalMinor === priceOrder(lines).totalMinor && order.currency === currency;
    if (asShown) return payFor(order);
    const charged = order.items.map((line) => [line.ticketTypeId, line.priceMinor] as const);
    setQuoted(new Map([...quoted, ...charged]));
    throw new PriceChanged();
  }

  const checkout = useMutation({
    mutationFn: checkOut,
    onSuccess: (order) => order && onPlaced(order),
    onError: () => void refreshEvent(eventId),
  });
  return { checkout, event: atPrices(event, quoted) };
}
