import { usePagedQuery } from '@/hooks/data';
import { api } from '@/services/api';

/** Other doors scan too. */
const POLL_MS = 10_000;

export const scansKey = (eventId: string) => ['door', 'scans', eventId];

export function useScans(eventId: string, { live }: { live: boolean }) {
  const query = usePagedQuery({
    queryKey: scansKey(eventId),
    fetchPage: (cursor, signal) =>
      api.listScans({ params: { id: eventId }, query: { cursor }, signal }),
    staleTime: 0,
    refetchInterval: live && POLL_MS,
  });
  return { query, admittedCount: query.pages[0]?.admittedCount };
}

export const useScannerEvents = () =>
  usePagedQuery({
    queryKey: ['door', 'events'],
    fetchPage: (cursor, signal) => api.listScannerEvents({ query: { cursor }, signal }),
    staleTime: 0,
  });
