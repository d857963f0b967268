import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Icon, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';
import { formatDistance } from '@/services/distanceFormat';

export function NearbyDivider({ radiusKm }: { radiusKm?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.divider}>
      <Text variant="title" role="heading">
        {t('feed.nearby')}
      </Text>
      <View style={styles.rule} />
      {radiusKm !== undefined && (
        <Text variant="tag" color="body">
          {t('feed.nearbyWithin', { distance: formatDistance(radiusKm) })}
        </Text>
      )}
    </View>
  );
}

export function CaughtUp({ onJump }: { onJump: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.centred}>
      <Icon name="checkmark-circle" size={36} color="accent" />
      <Text variant="title" role="heading">
        {t('feed.caughtUp.title')}
      </Text>
      <Text align="center">{t('feed.caughtUp.body')}</Text>
      <Button
        label={t('feed.caughtUp.jump')}
        icon="navigate"
        onPress={onJump}
        style={styles.jump}
      />
    </View>
  );
}

export function FeedEnd() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.centred, styles.end]}>
      <Icon name="moon" color="accent" />
      <Text>{t('feed.end')}</Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: -spacing.sm,
  },
  rule: { flex: 1, height: 1, backgroundColor: colors.outline, opacity: 0.5 },
  centred: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  jump: { marginTop: spacing.sm },
  end: { paddingTop: spacing.section },
}));
