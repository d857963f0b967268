import type { Venue, VenueDetail } from '@nightlife/contract';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useNow } from '@/hooks/data';
import { api, hasCode } from '@/services/api';
import { findEntity, patchEntity, queryClient } from '@/services/cache';
import { venueAsOf } from '@/utils/venueAsOf';

export const venueKey = (id: string) => ['venue', id];

/** Every cached copy of a venue, in a list or as its profile. */
export const anyVenue = (id: string) => ({ id, has: 'opening' }) as const;
export const profileOnly = (id: string) => ({ id, has: 'ratingSpread' }) as const;

export const isProfile = (venue: Venue): venue is VenueDetail => 'ratingSpread' in venue;

const profileQuery = (id: string) =>
  queryOptions({
    queryKey: venueKey(id),
    queryFn: ({ signal }) => api.getVenue({ params: { id }, signal }),
  });

export const useVenueQuery = (id: string) => useQuery(profileQuery(id));

/** A venue's profile, or until that arrives whatever a list already holds of it. */
export function useVenue(id: string) {
  const query = useVenueQuery(id);
  const now = useNow();
  const listed = useMemo(() => findEntity<Venue>(anyVenue(id)), [id]);
  const known = hasCode(query.error, 'not_found') ? undefined : (query.data ?? listed);
  return { query, venue: known && venueAsOf(known, now) };
}

/** Fetches the profile again, and carries its counts to the lists. */
export async function refreshCounts(id: string): Promise<void> {
  await queryClient.invalidateQueries({ queryKey: venueKey(id) });
  const fresh = await queryClient.fetchQuery(profileQuery(id)).catch(() => null);
  if (!fresh) return;
  const { goingCount, ratingAvg, ratingCount } = fresh;
  patchEntity<Venue>(anyVenue(id), (venue) => ({ ...venue, goingCount, ratingAvg, ratingCount }));
}

export function useVenueInsights(id: string) {
  return useQuery({
    queryKey: ['venueInsights', id],
    queryFn: ({ signal }) => api.getVenueInsights({ params: { id }, signal }),
  });
}
