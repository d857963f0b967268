import type { Endpoints, Sent } from '@nightlife/contract';
import { usePagedQuery } from '@/hooks/data';
import { api } from '@/services/api';
import { queryClient } from '@/services/cache';

export type EventFilter = NonNullable<Sent<Endpoints['listEvents']>['query']>;

export interface HostFilter {
  venueId?: string;
  promoterId?: string;
}

/** A null filter asks for nothing, as when no place is chosen yet. */
export const useEvents = (filter: EventFilter | null) =>
  usePagedQuery({
    queryKey: ['events', 'list', filter],
    enabled: filter !== null,
    fetchPage: (cursor, signal) => api.listEvents({ query: { ...filter, cursor }, signal }),
  });

/** For a tab, which stays mounted and so would otherwise never ask again. */
export function refreshStaleLists(): void {
  const lists = { queryKey: ['events', 'list'], type: 'active', stale: true } as const;
  void queryClient.refetchQueries(lists, { cancelRefetch: false });
}

export const savedEventsKey = ['events', 'saved'];

export const useSavedEvents = () =>
  usePagedQuery({
    queryKey: savedEventsKey,
    fetchPage: (cursor, signal) => api.listSavedEvents({ query: { cursor }, signal }),
  });

export const useManagedEvents = (hosts: HostFilter, limit: number) =>
  usePagedQuery({
    queryKey: ['events', 'managed', hosts],
    fetchPage: (cursor, signal) =>
      api.listManagedEvents({ query: { ...hosts, cursor, limit }, signal }),
  });
