import type { Area, Mood, VenueSort } from '@nightlife/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { usePagedQuery } from '@/hooks/data';
import { api } from '@/services/api';

export interface VenueFilters {
  mood?: Mood[];
  openNow?: boolean;
  q?: string;
}

export function useVenueList(
  area: Area | null,
  filters: VenueFilters & { sort?: VenueSort; limit?: number },
) {
  const query = { ...area, ...filters };
  return usePagedQuery({
    queryKey: ['venues', 'list', query],
    fetchPage: (cursor, signal) => api.listVenues({ query: { ...query, cursor }, signal }),
    enabled: !!area,
    keepPrevious: true,
    meta: { persist: !filters.q, persistPages: 3 },
  });
}

export function useVenuePins(area: Area, filters: VenueFilters) {
  const query = { ...area, ...filters };
  return useQuery({
    queryKey: ['venues', 'pins', query],
    queryFn: ({ signal }) => api.listVenuePins({ query, signal }),
    placeholderData: keepPreviousData,
    meta: { persist: !filters.q },
  });
}
