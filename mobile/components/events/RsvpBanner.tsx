import type { NightEvent } from '@nightlife/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { useRsvp } from '@/hooks/events/useEvent';
import { themedStyles } from '@/hooks/theme';
import { formatCount } from '@/services/format';
import { showActions } from '@/services/overlays';

export function RsvpBanner({ event }: { event: NightEvent }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { set } = useRsvp(event);
  const { rsvpCount: count, viewer } = event;

  // A second tap asks first, so that a double tap cannot undo itself.
  const offerToWithdraw = () =>
    showActions([
      {
        label: t('events.actions.withdraw'),
        icon: 'close-circle-outline',
        destructive: true,
        onPress: () => set(false),
      },
    ]);

  return (
    <View style={styles.banner}>
      <View style={styles.words} aria-live="polite">
        <Text variant="title" color="onInk">
          {count > 0
            ? t('events.going', { count, total: formatCount(count) })
            : t('events.detail.beFirst')}
        </Text>
        <Text variant="meta" color="onInk">
          {t('events.detail.rsvpNote')}
        </Text>
      </View>
      <Button
        variant="surface"
        icon={viewer.rsvped ? 'checkmark' : undefined}
        label={t(viewer.rsvped ? 'events.actions.rsvped' : 'events.actions.rsvp')}
        selected={viewer.rsvped}
        haptic="tap"
        onPress={viewer.rsvped ? offerToWithdraw : () => set(true)}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.panel,
    backgroundColor: colors.ink,
  },
  words: { flexGrow: 1, flexBasis: 110, gap: 2 },
}));
