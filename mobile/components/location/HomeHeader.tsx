import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Icon, IconButton, Text, Touchable } from '@/components/ui';
import { radii, sizes, spacing } from '@/constants/theme';
import { useSearchArea } from '@/hooks/location/useSearchArea';
import { useUnreadCount } from '@/hooks/notifications/useNotifications';
import { useMe } from '@/hooks/session';
import { themedStyles } from '@/hooks/theme';
import { formatDistance } from '@/services/distanceFormat';
import { DemoOffer } from './DemoOffer';
import { openPlaceSheet } from './placeSheetState';

/** The top of every tab. `right` adds a control before the avatar. */
export function HomeHeader({ right }: { right?: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const me = useMe();
  const unread = useUnreadCount();
  const { area, label } = useSearchArea();
  return (
    <>
      <View style={styles.bar}>
        <Touchable
          label={t('venues.place.change', { place: label })}
          feedback="dim"
          onPress={openPlaceSheet}
          style={styles.place}
        >
          <View style={styles.pin}>
            <Icon name="location" size={20} />
          </View>
          <View style={styles.words}>
            <Text variant="title" numberOfLines={1} align="left">
              {label}
            </Text>
            {area && (
              <Text variant="meta" color="body" numberOfLines={1}>
                {t('venues.place.within', { distance: formatDistance(area.radiusKm) })}
              </Text>
            )}
          </View>
          <Icon name="chevron-down" size={16} color="body" />
        </Touchable>
        {right}
        {me?.roles.includes('scanner') && (
          <IconButton
            icon="scan-outline"
            variant="surface"
            label={t('venues.header.scan')}
            onPress={() => navigation.navigate('ScannerEvents')}
          />
        )}
        <Touchable
          label={unread ? t('venues.header.unread', { count: unread }) : t('venues.header.profile')}
          onPress={() => navigation.navigate('Profile')}
        >
          <Avatar name={me?.name ?? ''} url={me?.avatarUrl} />
          {unread > 0 && <View style={styles.unread} />}
        </Touchable>
      </View>
      <DemoOffer />
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  place: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.sm,
    minHeight: sizes.target,
    marginRight: 'auto',
  },
  pin: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.toast,
    backgroundColor: colors.glass,
  },
  words: { flexShrink: 1 },
  unread: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 13,
    height: 13,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.like,
  },
}));
