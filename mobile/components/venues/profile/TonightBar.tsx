import type { Venue, VenueDetail } from '@nightlife/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import { useGoing } from '@/hooks/venues/useGoing';
import { isProfile } from '@/hooks/venues/useVenue';
import { RideSheet } from '../RideSheet';

export function TonightBar({ venue }: { venue: Venue }) {
  const { t } = useTranslation();
  const [riding, setRiding] = useState(false);
  return (
    <View style={styles.bar}>
      {isProfile(venue) ? (
        <GoingButton venue={venue} />
      ) : (
        <Button grow disabled size="page" label={t('venues.going.action')} />
      )}
      <IconButton
        icon="car-outline"
        size={sizes.pageButton}
        label={t('venues.ride.action')}
        onPress={() => setRiding(true)}
      />
      <RideSheet visible={riding} onClose={() => setRiding(false)} destination={venue} />
    </View>
  );
}

function GoingButton({ venue }: { venue: VenueDetail }) {
  const { t } = useTranslation();
  const toggle = useGoing(venue);
  const { going } = venue.viewer;
  return (
    <Button
      grow
      size="page"
      variant={going ? 'secondary' : 'primary'}
      icon={going ? 'checkmark-circle' : undefined}
      iconColor="success"
      label={t(going ? 'venues.going.done' : 'venues.going.action')}
      selected={going}
      haptic={going ? 'tap' : 'success'}
      onPress={() => void toggle()}
    />
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
