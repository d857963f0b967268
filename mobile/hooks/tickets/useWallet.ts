import { limits, type Ticket } from '@nightlife/contract';
import { useQuery } from '@tanstack/react-query';
import { usePagedQuery } from '@/hooks/data';
import { api } from '@/services/api';
import { queryClient } from '@/services/cache';
import { deviceTimeZone } from '@/services/format';
import { store, useAppSelector } from '@/store';
import { walletFetched } from '@/store/tickets';

async function storeEveryTicket({ signal }: { signal: AbortSignal }) {
  const tickets: Ticket[] = [];
  let cursor: string | undefined;
  do {
    const page = await api.listTickets({ query: { cursor, limit: limits.maxPage }, signal });
    tickets.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  if (!signal.aborted) store.dispatch(walletFetched(tickets));
  return tickets.length;
}

/** Keeps the tickets on the phone in step with the server. */
export const useTicketSync = () =>
  useQuery({
    queryKey: ['wallet', 'tickets'],
    queryFn: storeEveryTicket,
    meta: { persist: false },
  });

export const useStoredTickets = () => useAppSelector((state) => state.tickets.items);

export function useSpending() {
  const timeZone = deviceTimeZone();
  return useQuery({
    queryKey: ['wallet', 'spending', timeZone],
    queryFn: ({ signal }) => api.getWallet({ query: { timeZone }, signal }),
  });
}

export const useReceipts = () =>
  usePagedQuery({
    queryKey: ['wallet', 'receipts'],
    fetchPage: (cursor, signal) => api.listReceipts({ query: { cursor }, signal }),
  });

/** A request that left before a purchase would come back without it, so that is dropped first. */
export async function refreshWallet(): Promise<void> {
  await queryClient.cancelQueries({ queryKey: ['wallet'] });
  await queryClient.invalidateQueries({ queryKey: ['wallet'] });
}
