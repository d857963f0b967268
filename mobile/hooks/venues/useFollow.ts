import type { HostType } from '@nightlife/contract';
import { useQueuedToggle } from '@/hooks/data';
import { api } from '@/services/api';
import { queryClient } from '@/services/cache';

interface Followable {
  id: string;
  followerCount: number;
  viewer: { following: boolean };
}

const calls = {
  venue: ['followVenue', 'unfollowVenue'],
  promoter: ['followPromoter', 'unfollowPromoter'],
} as const;

function withFollow(host: Followable, following: boolean): Followable {
  if (host.viewer.following === following) return host;
  const followerCount = host.followerCount + (following ? 1 : -1);
  return { ...host, followerCount, viewer: { ...host.viewer, following } };
}

export function useFollow(type: HostType, id: string, following: boolean) {
  return useQueuedToggle<Followable>({
    name: 'follow',
    entity: { id, has: 'followerCount' },
    value: following,
    apply: withFollow,
    send: (on) => api[calls[type][on ? 0 : 1]]({ params: { id } }),
    onSaved: () => {
      void queryClient.invalidateQueries({ queryKey: ['feed'] });
      void queryClient.invalidateQueries({ queryKey: ['favourites', type] });
    },
  });
}
