import type { Venue } from '@nightlife/contract';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { SpotMap } from '@/components/map';
import { Button, Text } from '@/components/ui';
import { openInOtherApp } from '@/services/device/otherApps';
import { directionsLink } from '@/utils/rideLinks';
import { Section } from './Section';

export function GettingThere({ venue }: { venue: Venue }) {
  const { t } = useTranslation();
  return (
    <Section title={t('venues.gettingThere')}>
      <View style={styles.map}>
        <SpotMap venue={venue} />
      </View>
      <Text variant="post" selectable>
        {venue.address}
      </Text>
      <Button
        variant="soft"
        icon="navigate-outline"
        label={t('venues.ride.directions')}
        onPress={() => openInOtherApp(directionsLink(venue, Platform.OS))}
      />
    </Section>
  );
}

const styles = StyleSheet.create({ map: { height: 180 } });
