import { useQuery } from '@tanstack/react-query';
import { api } from '@/services/api';
import { setServerTime } from '@/services/clock';

async function fetchHealth() {
  const health = await api.getHealth();
  setServerTime(health.now);
  return health;
}

/** What the server says of itself: its contact address and demo. Asking also sets the app's clock. */
export function useHealth() {
  return useQuery({ queryKey: ['health'], queryFn: fetchHealth, staleTime: 5 * 60_000 }).data;
}
