import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SavedEventList } from '@/components/events/SavedEventList';
import { HomeHeader } from '@/components/location/HomeHeader';
import { Screen, Segmented } from '@/components/ui';
import { FollowedPromoterList, FollowedVenueList } from '@/components/venues/FavouriteLists';
import { spacing } from '@/constants/theme';

const segments = ['venues', 'promoters', 'events'] as const;

const lists = {
  venues: FollowedVenueList,
  promoters: FollowedPromoterList,
  events: SavedEventList,
};

export default function FavouritesScreen() {
  const { t } = useTranslation();
  const [segment, setSegment] = useState<(typeof segments)[number]>('venues');
  const List = lists[segment];
  return (
    <Screen background="home" header={<HomeHeader />}>
      <Segmented
        options={segments.map((value) => ({ value, label: t(`venues.favourites.${value}`) }))}
        value={segment}
        onChange={setSegment}
        style={styles.segments}
      />
      <List />
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
});
