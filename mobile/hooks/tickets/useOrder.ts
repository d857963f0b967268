import type { Order } from '@nightlife/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { refreshEvent } from '@/hooks/events/useEvent';
import { api, ApiError } from '@/services/api';
import { queryClient } from '@/services/cache';
import { reportCrash } from '@/services/crashReports';
import { showError } from '@/services/errorMessages';
import { paymentSheet } from '@/services/payment';
import { store } from '@/store';
import { saveStore } from '@/store/persistence';
import { ticketsReceived } from '@/store/tickets';
import { refreshWallet } from './useWallet';

const POLL_MS = 3000;

const orderKey = (id: string) => ['orders', id];

/** Puts an order's tickets on the disk before anything says that they are bought. */
async function keep(order: Order): Promise<Order> {
  const known = queryClient.getQueryData<Order>(orderKey(order.id));
  if (order.status !== (known?.status ?? 'pending')) {
    void refreshWallet();
    void refreshEvent(order.eventId);
  }
  store.dispatch(ticketsReceived(order.tickets));
  await saveStore().catch(reportCrash);
  return order;
}

/** Records the server's latest word on an order. */
export async function noteOrder(order: Order): Promise<Order> {
  await queryClient.cancelQueries({ queryKey: orderKey(order.id) });
  queryClient.setQueryData(orderKey(order.id), await keep(order));
  return order;
}

/** Asks again every few seconds for as long as `awaitsNews` holds. */
export const useOrder = (id: string, awaitsNews: (order: Order | undefined) => boolean) =>
  useQuery({
    queryKey: orderKey(id),
    queryFn: async ({ signal }) => keep(await api.getOrder({ params: { id }, signal })),
    refetchInterval: (query) => awaitsNews(query.state.data) && POLL_MS,
    meta: { persist: false },
  });

/** Null if the buyer closed the sheet. With no answer from the server the order stays pending. */
export async function payFor(order: Order): Promise<Order | null> {
  if ((await paymentSheet.pay(order.id)) === 'dismissed') return null;
  try {
    return await noteOrder(await api.payOrder({ params: { id: order.id } }));
  } catch (error) {
    if (error instanceof ApiError && error.isTransient) return order;
    throw error;
  }
}

export const usePayAgain = () => useMutation({ mutationFn: payFor, onError: showError });
