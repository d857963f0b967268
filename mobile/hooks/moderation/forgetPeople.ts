import { queryClient } from '@/services/cache';

const QUERIES_THAT_SHOW_PEOPLE: unknown[] = [
  'feed',
  'posts',
  'post',
  'comments',
  'person',
  'notifications',
];

/**
 * Empties every query that a block or a reported person changes. Marking them stale would not do:
 * a screen or the offline copy would show the old rows until it had loaded again.
 */
export function forgetPeople(): void {
  void queryClient.resetQueries({
    predicate: ({ queryKey }) => QUERIES_THAT_SHOW_PEOPLE.includes(queryKey[0]),
  });
}
