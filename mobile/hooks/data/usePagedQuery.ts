import {
  keepPreviousData,
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
  type QueryMeta,
} from '@tanstack/react-query';
import { useMemo } from 'react';

interface AnyPage {
  items: unknown[];
  nextCursor: string | null;
}

interface Options<Page> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<Page>;
  enabled?: boolean;
  staleTime?: number;
  refetchInterval?: number | false;
  refetchOnWindowFocus?: boolean;
  refetchOnReconnect?: boolean;
  /** Keeps the last list on screen while one with another key loads. */
  keepPrevious?: boolean;
  meta?: QueryMeta;
}

export interface PagedQuery<Item, Page = unknown> {
  items: Item[];
  pages: Page[];
  /** Nothing has arrived yet, from the server or from the disk. */
  isPending: boolean;
  isFetching: boolean;
  error: Error | null;
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMoreFailed: boolean;
  loadMore: () => void;
  /** Starts again from the first page, with one request. */
  refresh: () => Promise<void>;
}

const NO_PAGES: never[] = [];

export function usePagedQuery<Page extends AnyPage>({
  fetchPage,
  keepPrevious,
  ...options
}: Options<Page>): PagedQuery<Page['items'][number], Page> {
  const queryClient = useQueryClient();
  const query = useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam ?? undefined, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
  const pages = query.data?.pages ?? NO_PAGES;

  async function loadMore() {
    if (!query.hasNextPage) return;
    // Asking during a refetch would be lost, and a list asks only once for each time it nears its end.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  async function refresh() {
    queryClient.setQueryData<InfiniteData<Page>>(
      options.queryKey,
      (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
    );
    await query.refetch();
  }

  return {
    items: useMemo(() => pages.flatMap((page) => page.items), [pages]),
    pages,
    isPending: query.isPending,
    isFetching: query.isFetching,
    error: query.error,
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    loadMoreFailed: query.isFetchNextPageError,
    loadMore: () => void loadMore(),
    refresh,
  };
}
