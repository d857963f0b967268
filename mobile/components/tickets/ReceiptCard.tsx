import type { Receipt } from '@nightlife/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, Text } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { formatDate } from '@/services/format';
import { Bill } from './Bill';

export function ReceiptCard({ receipt }: { receipt: Receipt }) {
  const { t } = useTranslation();
  const { event, refundedAt } = receipt;
  const number = receipt.id.slice(0, 8).toUpperCase();
  return (
    <Card style={styles.card}>
      <View style={styles.head}>
        <View style={styles.words}>
          <Text variant="name" role="heading">
            {event.title}
          </Text>
          <Text variant="meta">{event.venueName}</Text>
          <Text variant="meta">
            {t('events.wallet.issued', { date: formatDate(receipt.issuedAt), number })}
          </Text>
        </View>
        <Badge
          label={t(refundedAt ? 'events.wallet.refunded' : 'events.wallet.paid')}
          tone={refundedAt ? 'warning' : 'success'}
        />
      </View>
      <Bill lines={receipt.lineItems} price={receipt} currency={receipt.currency} />
      {refundedAt && (
        <Text color="warning">
          {t('events.wallet.refundedOn', { date: formatDate(refundedAt) })}
        </Text>
      )}
      {receipt.simulated && <Text variant="meta">{t('events.wallet.simulated')}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, borderRadius: radii.panel },
  head: { flexDirection: 'row', gap: spacing.md },
  words: { flex: 1, gap: 2 },
});
