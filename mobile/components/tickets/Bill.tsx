import { FEE_PERCENT, type OrderLine, type Price } from '@nightlife/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';
import { formatMoney } from '@/services/events/money';

interface Props {
  lines: OrderLine[];
  price: Price;
  currency: string;
}

/** The lines, fee and total, alike at checkout, on the confirmation and on a receipt. */
export function Bill({ lines, price, currency }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const row = (key: string, label: string, minor: number, variant: 'body' | 'title' = 'body') => (
    <View key={key} accessible style={styles.row}>
      <Text variant={variant} style={styles.label}>
        {label}
      </Text>
      <Text variant={variant} style={styles.amount}>
        {formatMoney(minor, currency)}
      </Text>
    </View>
  );
  return (
    <View style={styles.bill}>
      {lines.map(({ ticketTypeId, name, priceMinor, quantity }) =>
        row(ticketTypeId, t('events.checkout.line', { quantity, name }), priceMinor * quantity),
      )}
      {price.totalMinor > 0 &&
        row('fee', t('events.checkout.fee', { percent: FEE_PERCENT }), price.feeMinor)}
      <View style={styles.rule} />
      {row('total', t('events.checkout.total'), price.totalMinor, 'title')}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bill: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
  amount: { fontVariant: ['tabular-nums'] },
  rule: { height: 1, marginVertical: 2, backgroundColor: colors.divider },
}));
