import type { FollowedVenue, NextEvent } from '@nightlife/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState, PagedList, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useNow } from '@/hooks/data';
import { useFollowedPromoters, useFollowedVenues } from '@/hooks/venues/useFavourites';
import { formatCount } from '@/services/format';
import { nextEventWords } from '@/services/venueWords';
import { venueAsOf } from '@/utils/venueAsOf';
import { HostRow } from './HostRow';
import { OpeningLine } from './OpeningStatus';
import { VenueSuggestions } from './VenueSuggestions';

function NextLine({ event }: { event: NextEvent }) {
  return (
    <Text variant="meta" numberOfLines={2} align="left">
      {nextEventWords(event, useNow())}
    </Text>
  );
}

function FollowedVenueRow({ venue }: { venue: FollowedVenue }) {
  return (
    <HostRow type="venue" host={venue} pictureUrl={venue.cover?.thumbUrl}>
      <OpeningLine venue={venueAsOf(venue, useNow())} />
      <NextLine event={venue.nextEvent} />
    </HostRow>
  );
}

export function FollowedVenueList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PagedList
      query={useFollowedVenues()}
      skeleton="row"
      gap={spacing.md}
      renderItem={({ item }) => <FollowedVenueRow venue={item} />}
      footer={<VenueSuggestions />}
      empty={
        <EmptyState
          icon="heart-outline"
          title={t('venues.favourites.noVenuesTitle')}
          body={t('venues.favourites.noVenuesBody')}
          action={{
            label: t('venues.favourites.findVenues'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Venues' }),
          }}
        />
      }
    />
  );
}

export function FollowedPromoterList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PagedList
      query={useFollowedPromoters()}
      skeleton="row"
      gap={spacing.md}
      renderItem={({ item }) => (
        <HostRow type="promoter" host={item} pictureUrl={item.avatarUrl}>
          <Text variant="chip" color="muted" align="left">
            {t('venues.followers', {
              count: item.followerCount,
              total: formatCount(item.followerCount),
            })}
          </Text>
          <NextLine event={item.nextEvent} />
        </HostRow>
      )}
      empty={{
        icon: 'megaphone-outline',
        title: t('venues.favourites.noPromotersTitle'),
        body: t('venues.favourites.noPromotersBody'),
        action: {
          label: t('venues.favourites.findEvents'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Events' }),
        },
      }}
    />
  );
}
