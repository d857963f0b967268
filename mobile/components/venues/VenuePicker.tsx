import { limits, type Venue } from '@nightlife/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, Button, MenuRow, Pending, SearchField, Sheet, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useDebounced } from '@/hooks/data';
import { centreOnDevice } from '@/hooks/location/useLocating';
import { useSearchArea } from '@/hooks/location/useSearchArea';
import { useVenueList } from '@/hooks/venues/useVenueList';
import { formatDistance } from '@/services/distanceFormat';
import { joinFacts } from '@/services/venueWords';

interface Props {
  visible: boolean;
  onClose: () => void;
  onPick: (venue: Venue) => void;
}

/** A sheet for choosing a venue by name, nearest first. It closes itself on a pick. */
export function VenuePicker({ visible, onClose, onPick }: Props) {
  const { t } = useTranslation();
  const pick = (venue: Venue) => {
    onPick(venue);
    onClose();
  };
  return (
    <Sheet tall visible={visible} onClose={onClose} title={t('venues.picker.title')}>
      <Choices onPick={pick} />
    </Sheet>
  );
}

function Choices({ onPick }: Pick<Props, 'onPick'>) {
  const { t } = useTranslation();
  const { area } = useSearchArea();
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim());
  const list = useVenueList(area && { ...area, radiusKm: limits.maxRadiusKm }, { q });
  if (!area) {
    return (
      <>
        <Text>{t('venues.picker.noPlace')}</Text>
        <Button label={t('venues.place.useDevice')} onPress={() => void centreOnDevice()} />
      </>
    );
  }
  return (
    <>
      <SearchField label={t('venues.search')} value={typed} onChangeText={setTyped} />
      {!list.pages.length && (
        <Pending query={{ error: list.error, refetch: list.refresh }} shape="row" />
      )}
      {list.pages.length > 0 && !list.items.length && <Text>{t('venues.picker.noMatch')}</Text>}
      {list.items.map((venue) => (
        <MenuRow
          key={venue.id}
          leading={<Avatar name={venue.name} url={venue.cover?.thumbUrl} />}
          label={venue.name}
          detail={joinFacts(formatDistance(venue.distanceKm), venue.address)}
          trailing={null}
          onPress={() => onPick(venue)}
          style={styles.row}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.xs, paddingVertical: 0 },
});
