import { limits } from '@nightlife/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useDebounced } from '@/hooks/data';
import { api } from '@/services/api';

/** Cities and postcodes that match, or with no text the places that have the most venues. */
export function usePlaces(typed: string) {
  const q = useDebounced([...typed.trim()].slice(0, limits.searchLength).join(''));
  const query = useQuery({
    queryKey: ['places', q],
    queryFn: ({ signal }) => api.searchPlaces({ query: { q, limit: 12 }, signal }),
    placeholderData: keepPreviousData,
    meta: { persist: false },
  });
  return { query, searching: q !== '' };
}
