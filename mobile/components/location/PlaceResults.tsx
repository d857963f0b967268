import type { Place } from '@nightlife/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MenuRow, Pending, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { usePlaces } from '@/hooks/location/usePlaces';
import { joinFacts, placeDetail } from '@/services/venueWords';

export function PlaceResults({ typed, onPick }: { typed: string; onPick: (place: Place) => void }) {
  const { t } = useTranslation();
  const { query, searching } = usePlaces(typed);
  if (!query.data) return <Pending query={query} shape="row" />;
  const places = query.data.items;
  if (!places.length) {
    return searching && <Text role="status">{t('venues.place.noMatch')}</Text>;
  }
  return (
    <View>
      {!searching && (
        <Text variant="tag" color="muted" role="heading">
          {t('venues.place.popular')}
        </Text>
      )}
      {places.map((place, index) => (
        <MenuRow
          key={index}
          icon="location-outline"
          label={place.name}
          detail={joinFacts(
            placeDetail(place),
            !!place.venueCount && t('venues.count', { count: place.venueCount }),
          )}
          trailing={null}
          onPress={() => onPick(place)}
          style={styles.row}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.xs } });
