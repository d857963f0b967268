import type { SearchRemedy } from '@nightlife/contract';
import { openPlaceSheet } from '@/components/location/placeSheetState';
import type { EmptyStateProps } from '@/components/ui';
import type { VenueSearch } from '@/hooks/venues/useVenueSearch';
import { formatDistance } from '@/services/distanceFormat';
import { i18n } from '@/services/i18n';

function remedyLabel({ drop, radiusKm }: SearchRemedy): string {
  const distance = formatDistance(radiusKm ?? 0);
  const [only] = drop;
  if (!only) return i18n.t('venues.empty.widen', { distance });
  if (radiusKm) return i18n.t('venues.empty.dropAndWiden', { distance });
  return i18n.t(`venues.empty.drop.${drop.length > 1 ? 'several' : only}`);
}

/** What to say of a search that found nothing, with the one press that the server knows will help. */
export function emptySearch(search: VenueSearch, remedy: SearchRemedy | null | undefined) {
  return {
    icon: 'moon-outline',
    title: i18n.t(remedy ? 'venues.empty.title' : 'venues.empty.nowhereTitle'),
    body: i18n.t(remedy ? 'venues.empty.body' : 'venues.empty.nowhereBody'),
    action: remedy
      ? { label: remedyLabel(remedy), onPress: () => search.applyRemedy(remedy) }
      : { label: i18n.t('venues.empty.elsewhere'), onPress: openPlaceSheet },
  } satisfies EmptyStateProps;
}
