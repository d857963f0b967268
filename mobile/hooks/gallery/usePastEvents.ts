import { usePagedQuery } from '@/hooks/data';
import { api } from '@/services/api';
import { galleryKeys } from '@/services/cache/galleries';

export interface PastEventScope {
  venueId?: string;
  promoterId?: string;
}

/** A venue's or a promoter's ended events or, with neither, the user's own. */
export function usePastEvents({ venueId, promoterId }: PastEventScope, { withMedia = false } = {}) {
  const hostId = venueId ?? promoterId;
  const listHosted = venueId ? api.listVenuePastEvents : api.listPromoterPastEvents;
  return usePagedQuery({
    queryKey: [...galleryKeys.pastEvents, hostId ?? 'own', withMedia],
    fetchPage: (cursor, signal) =>
      hostId
        ? listHosted({ params: { id: hostId }, query: { cursor, withMedia }, signal })
        : api.listPastEvents({ query: { cursor }, signal }),
    meta: { persistPages: 3 },
  });
}
