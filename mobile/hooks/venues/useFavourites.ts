import { usePagedQuery } from '@/hooks/data';
import { api } from '@/services/api';

export const useFollowedVenues = () =>
  usePagedQuery({
    queryKey: ['favourites', 'venue'],
    fetchPage: (cursor, signal) => api.listFollowedVenues({ query: { cursor }, signal }),
  });

export const useFollowedPromoters = () =>
  usePagedQuery({
    queryKey: ['favourites', 'promoter'],
    fetchPage: (cursor, signal) => api.listFollowedPromoters({ query: { cursor }, signal }),
  });
