import type { NightEvent } from '@nightlife/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, FactGrid, FactTile, Pending, ProgressBar, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useSales } from '@/hooks/events/useEventTools';
import { formatMoney } from '@/services/events/money';

export function SalesCard({ event: { id, ticketTypes } }: { event: NightEvent }) {
  const { t } = useTranslation();
  const query = useSales(id);
  const sales = query.data;
  const currency = ticketTypes[0]?.currency;
  if (!sales) return <Pending query={query} shape="row" />;

  return (
    <Card style={styles.card}>
      <FactGrid>
        <FactTile label={t('events.manage.sold')} value={String(sales.soldCount)} />
        <FactTile label={t('events.manage.rsvps')} value={String(sales.rsvpCount)} />
        {currency && (
          <>
            <FactTile
              label={t('events.manage.takings')}
              value={formatMoney(sales.takingsMinor, currency)}
            />
            <FactTile label={t('events.manage.admitted')} value={String(sales.admittedCount)} />
          </>
        )}
      </FactGrid>
      {ticketTypes.map(({ id: typeId, name, sold, capacity }) => (
        <View key={typeId} style={styles.type}>
          <View style={styles.line}>
            <Text variant="chip" style={styles.name}>
              {name}
            </Text>
            <Text color="muted">{t('events.manage.soldOf', { sold, capacity })}</Text>
          </View>
          <ProgressBar label={name} progress={capacity > 0 ? sold / capacity : 0} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  type: { gap: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
});
