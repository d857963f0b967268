import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radii, spacing } from '@/constants/theme';
import { useOnline } from '@/hooks/data';
import { themedStyles } from '@/hooks/theme';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';

/** Draws nothing while there is a connection. */
export function OfflineBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useOnline()) return null;
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} color="warning" />
      <Text variant="tag" color="warning">
        {t('common.offline.banner')}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.xs,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.warningSoft,
  },
}));
