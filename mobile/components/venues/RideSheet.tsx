import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { MenuRow, Sheet, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useRideApps } from '@/hooks/venues/useRideApps';
import { openInOtherApp } from '@/services/device/otherApps';
import { directionsLink, type Destination } from '@/utils/rideLinks';

interface Props {
  visible: boolean;
  onClose: () => void;
  destination: Destination;
}

export function RideSheet({ visible, onClose, destination }: Props) {
  const { t } = useTranslation();
  const apps = useRideApps(visible);

  function open(link: string) {
    onClose();
    openInOtherApp(link);
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      padded={false}
      title={t('venues.ride.title', { name: destination.name })}
    >
      {apps?.length === 0 && <Text style={styles.note}>{t('venues.ride.noApps')}</Text>}
      {apps?.map((app) => (
        <MenuRow
          key={app.scheme}
          icon="car-outline"
          label={app.name}
          detail={t('venues.ride.filledIn')}
          onPress={() => open(app.linkTo(destination))}
        />
      ))}
      <MenuRow
        icon="map-outline"
        label={t('venues.ride.directions')}
        detail={t('venues.ride.inMaps')}
        onPress={() => open(directionsLink(destination, Platform.OS))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
