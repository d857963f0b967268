import type { Wallet } from '@nightlife/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { radii, shadows, spacing } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';
import { formatMoney } from '@/services/events/money';

export function SpendingCard({ spending }: { spending: Wallet | undefined }) {
  const { t } = useTranslation();
  const styles = useStyles();

  /** One line for each currency. A quiet month shows zero in the other month's currency. */
  function totalsOf(month: keyof Wallet): string {
    if (!spending) return '–';
    const totals = spending[month].map((each) => formatMoney(each.totalMinor, each.currency));
    if (totals.length > 0) return totals.join('\n');
    const [usual] = [...spending.thisMonth, ...spending.lastMonth];
    return usual ? formatMoney(0, usual.currency) : t('events.wallet.nothing');
  }

  return (
    <View style={styles.card}>
      <View accessible>
        <Text variant="chip" color="onDarkMuted">
          {t('events.wallet.thisMonth')}
        </Text>
        <Text variant="statistic" color="white">
          {totalsOf('thisMonth')}
        </Text>
      </View>
      <View accessible style={styles.last}>
        <Text color="onDarkMuted">{t('events.wallet.lastMonth')}</Text>
        <Text variant="name" color="white" align="right">
          {totalsOf('lastMonth')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, scheme }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.gutter,
    borderRadius: radii.card,
    backgroundColor: scheme === 'dark' ? colors.plum : colors.night,
    ...shadows.card,
  },
  last: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.thumb,
    backgroundColor: colors.onDarkCard,
  },
}));
