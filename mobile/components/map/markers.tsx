import type { Position, VenuePin } from '@nightlife/contract';
import { View } from 'react-native';
import { Avatar, Icon, Text } from '@/components/ui';
import { radii, shadows, sizes } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';
import { formatCount } from '@/services/format';
import { i18n } from '@/services/i18n';
import type { MapMarker } from './mapTypes';

interface PinProps {
  name: string;
  thumbUrl?: string | null;
  openNow?: boolean;
  selected?: boolean;
}

export function VenueMarker({ name, thumbUrl, openNow, selected }: PinProps) {
  const styles = useStyles();
  return (
    <View style={styles.pin}>
      <View style={[styles.ring, selected && styles.chosen]}>
        <Avatar name={name} url={thumbUrl} size={selected ? 46 : 34} />
        {openNow && <View style={styles.open} />}
      </View>
      <View style={[styles.name, selected && styles.chosen]}>
        <Text
          variant="meta"
          weight="semibold"
          color={selected ? 'onInk' : 'ink'}
          numberOfLines={1}
          allowFontScaling={false}
        >
          {name}
        </Text>
      </View>
    </View>
  );
}

export function ClusterMarker({ pins }: { pins: VenuePin[] }) {
  const styles = useStyles();
  return (
    <View style={styles.cluster}>
      {pins.slice(0, 2).map(({ id, name, thumbUrl }, index) => (
        <View key={id} style={[styles.ring, index > 0 && styles.overlapping]}>
          <Avatar name={name} url={thumbUrl} size={32} />
        </View>
      ))}
      <View style={styles.count}>
        <Text variant="meta" weight="bold" color="onInk" allowFontScaling={false}>
          {formatCount(pins.length)}
        </Text>
      </View>
    </View>
  );
}

function YouMarker() {
  const styles = useStyles();
  return (
    <View style={styles.youRing}>
      <View style={styles.you}>
        <Icon name="person" size={12} color="white" />
      </View>
    </View>
  );
}

export const youMarker = ({ lat, lng }: Position): MapMarker => ({
  key: 'you',
  lat,
  lng,
  label: i18n.t('venues.map.you'),
  view: <YouMarker />,
});

const NAME_HEIGHT = 18;

const useStyles = themedStyles(({ colors }) => {
  const disc = {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  } as const;
  return {
    // The space above matches the name below, which keeps the photo on the venue's position.
    pin: { alignItems: 'center', minWidth: sizes.target, paddingTop: NAME_HEIGHT - 2 },
    ring: { ...disc, padding: 3, backgroundColor: colors.raised, ...shadows.tabBar },
    chosen: { backgroundColor: colors.ink },
    open: {
      ...disc,
      position: 'absolute',
      top: -1,
      right: -1,
      width: 14,
      height: 14,
      borderWidth: 2,
      borderColor: colors.raised,
      backgroundColor: colors.success,
    },
    name: {
      ...disc,
      height: NAME_HEIGHT,
      maxWidth: 88,
      marginTop: -2,
      paddingHorizontal: 6,
      backgroundColor: colors.raised,
      ...shadows.row,
    },
    cluster: { flexDirection: 'row', padding: 6 },
    overlapping: { marginLeft: -24 },
    count: {
      ...disc,
      position: 'absolute',
      top: 0,
      right: 0,
      minWidth: 22,
      height: 22,
      paddingHorizontal: 5,
      backgroundColor: colors.ink,
    },
    youRing: { ...disc, padding: 3, backgroundColor: colors.white, ...shadows.tabBar },
    you: { ...disc, width: 20, height: 20, backgroundColor: colors.like },
  };
});
