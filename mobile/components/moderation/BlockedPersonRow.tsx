import type { Author } from '@nightlife/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Button, Text } from '@/components/ui';
import { radii, shadows, spacing } from '@/constants/theme';
import { useBlock } from '@/hooks/moderation/useBlock';
import { themedStyles } from '@/hooks/theme';

export function BlockedPersonRow({ person }: { person: Author }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { unblock } = useBlock();
  return (
    <View style={styles.row}>
      <Avatar name={person.name} url={person.avatarUrl} size={44} />
      <Text variant="name" align="left" numberOfLines={2} style={styles.name}>
        {person.name}
      </Text>
      <Button
        label={t('media.unblock.confirm')}
        aria-label={t('media.unblock.named', { name: person.name })}
        variant="secondary"
        onPress={() => void unblock(person)}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.row,
  },
  name: { flex: 1 },
}));
