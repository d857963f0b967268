import type { Area, FeedFilter, Post } from '@nightlife/contract';
import { skipToken, useQuery, type InfiniteData } from '@tanstack/react-query';
import { useEffect } from 'react';
import { usePagedQuery } from '@/hooks/data';
import { api } from '@/services/api';
import { queryClient } from '@/services/cache';
import { pinnedKey, unpinPosts } from '@/services/cache/posts';

const feedKey = (filter: FeedFilter, area: Area | null) => ['feed', filter, area];

const NONE: Post[] = [];

/** Coming back to a list then costs one request, however far it was scrolled. */
function keepFirstPage(queryKey: unknown[]) {
  const query = queryClient.getQueryCache().find({ queryKey });
  const data = query?.state.data as InfiniteData<unknown> | undefined;
  if (!data) return;
  query?.setState({
    data: { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
  });
}

export function useFeed(filter: FeedFilter, area: Area | null) {
  const query = usePagedQuery({
    queryKey: feedKey(filter, area),
    fetchPage: (cursor, signal) => api.getFeed({ query: { ...area, filter, cursor }, signal }),
    // The list never moves under its reader: what is new waits behind the pill.
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  });
  const { data: pinned = NONE } = useQuery<Post[]>({
    queryKey: pinnedKey,
    queryFn: skipToken,
    meta: { persist: false },
  });

  useEffect(
    () => () => {
      unpinPosts();
      keepFirstPage(feedKey(filter, area));
    },
    [filter, area],
  );

  async function refresh() {
    await query.refresh();
    if (!queryClient.getQueryState(feedKey(filter, area))?.error) unpinPosts();
  }

  return { query: { ...query, refresh }, pinned };
}
