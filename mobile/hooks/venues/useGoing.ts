import type { VenueDetail } from '@nightlife/contract';
import { useTranslation } from 'react-i18next';
import { useQueuedToggle } from '@/hooks/data';
import { api } from '@/services/api';
import { confirm } from '@/services/overlays';
import { profileOnly, refreshCounts } from './useVenue';

function withGoing(venue: VenueDetail, going: boolean): VenueDetail {
  if (venue.viewer.going === going) return venue;
  const goingCount = venue.goingCount + (going ? 1 : -1);
  return { ...venue, goingCount, viewer: { ...venue.viewer, going } };
}

/** Gives the press of "I'm going tonight", which asks first if the venue will be shut. */
export function useGoing({ id, name, opening, viewer }: VenueDetail) {
  const { t } = useTranslation();
  const { set } = useQueuedToggle<VenueDetail>({
    name: 'going',
    entity: profileOnly(id),
    value: viewer.going,
    apply: withGoing,
    send: (on) => (on ? api.attendVenue : api.unattendVenue)({ params: { id } }),
    onSaved: () => void refreshCounts(id),
  });

  return async () => {
    if (viewer.going || !opening.closedTonight) return set(!viewer.going);
    const anyway = await confirm({
      title: t('venues.going.closedTitle', { name }),
      body: t('venues.going.closedBody'),
      confirmLabel: t('venues.going.anyway'),
    });
    if (anyway) set(true);
  };
}
