import type { User } from '@nightlife/contract';
import { useQuery } from '@tanstack/react-query';
import { api } from '@/services/api';
import { queryClient } from '@/services/cache';
import { meKey } from '@/store/sessionActions';

/** The signed-in user. Undefined only while a launch with no offline copy waits for the server. */
export function useMe(): User | undefined {
  return useQuery({ queryKey: meKey, queryFn: ({ signal }) => api.getMe({ signal }) }).data;
}

export function setMe(user: User): void {
  queryClient.setQueryData(meKey, user);
}

/** For when the server has changed the user's roles. */
export function refreshMe(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: meKey });
}
