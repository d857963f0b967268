import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useDebounced } from '@/hooks/data';
import { api } from '@/services/api';

/** Cities and postcodes that match, or with no text the places that have the most venues. */
export function usePlaces(typed: string, { enabled = true } = {}) {
  const q = useDebounced(typed.trim());
  const query = useQuery({
    queryKey: ['places', q],
    queryFn: ({ signal }) => api.searchPlaces({ query: { q, limit: 12 }, signal }),
    placeholderData: keepPreviousData,
    enabled,
    meta: { persist: false },
  });
  return { query, searching: q !== '' };
}
