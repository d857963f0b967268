import { useOnline } from '@/hooks/data';
import { ErrorState } from './ErrorState';
import { Skeleton, type SkeletonProps } from './Skeleton';

interface Props extends SkeletonProps {
  query: { error: unknown; refetch: () => unknown };
}

/** What stands in for a query that has no data: a skeleton, or the reason. */
export function Pending({ query, ...skeleton }: Props) {
  const online = useOnline();
  if (query.error || !online) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <Skeleton {...skeleton} />;
}
