import type { Endpoints, Sent } from '@nightlife/contract';
import { usePagedQuery } from '@/hooks/data';
import { api } from '@/services/api';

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
