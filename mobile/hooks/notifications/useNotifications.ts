import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '@/services/api';
import { queryClient } from '@/services/cache';
import { usePagedQuery } from '../data';

const unreadKey = ['notifications', 'unread'];

export const refreshNotifications = () =>
  queryClient.invalidateQueries({ queryKey: ['notifications'] });

export const useUnreadCount = () =>
  useQuery({
    queryKey: unreadKey,
    queryFn: async ({ signal }) =>
      (await api.listNotifications({ query: { limit: 1 }, signal })).unreadCount,
    staleTime: 0,
  }).data ?? 0;

/** Showing the list reads it. Its rows keep their "new" mark until it is next loaded. */
export function useNotifications() {
  const query = usePagedQuery({
    queryKey: ['notifications', 'list'],
    fetchPage: (cursor, signal) => api.listNotifications({ query: { cursor }, signal }),
    staleTime: 0,
  });
  const [newest] = query.pages;
  const upTo = newest?.unreadCount ? newest.items[0]?.id : undefined;

  useEffect(() => {
    if (!upTo) return;
    api
      .markNotificationsRead({ body: { upTo } })
      .then(() => queryClient.invalidateQueries({ queryKey: unreadKey }))
      // They stay unread, which is all that the user needs to know.
      .catch(() => undefined);
  }, [upTo]);

  return query;
}
