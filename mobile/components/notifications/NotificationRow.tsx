import type { Notification } from '@nightlife/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Badge, Text, Touchable } from '@/components/ui';
import { radii, shadows, spacing } from '@/constants/theme';
import { useNow } from '@/hooks/data';
import { themedStyles } from '@/hooks/theme';
import { formatAgo } from '@/services/format';

interface Props {
  notification: Notification;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: Props) {
  const { kind, from, subject, read, createdAt } = notification;
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNow('minute');
  const wording = kind === 'special' && !subject ? 'special_bare' : kind;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Avatar name={from.name} url={from.avatarUrl} />
      <View style={styles.words}>
        <View style={styles.heading}>
          <Text variant="name" numberOfLines={1} align="left" style={styles.name}>
            {from.name}
          </Text>
          <Text variant="meta" color="muted" style={styles.time}>
            {formatAgo(createdAt, now)}
          </Text>
        </View>
        <Text numberOfLines={3} align="left">
          {t(`accounts.notifications.kinds.${wording}`, { subject })}
        </Text>
      </View>
      {!read && (
        <Badge tone="plum" label={t('accounts.notifications.isNew')} style={styles.badge} />
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.row,
  },
  words: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
  time: { flexShrink: 0 },
  badge: { position: 'absolute', top: -spacing.sm, right: spacing.gutter },
}));
