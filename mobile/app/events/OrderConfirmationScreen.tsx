import type { Order } from '@nightlife/contract';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '@/app/navigation/params';
import { EventRow } from '@/components/events/EventRow';
import { Bill } from '@/components/tickets/Bill';
import { Button, Card, EmptyState, Pending, Screen, Text, type IconName } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useNow, useOnline } from '@/hooks/data';
import { useOrder, usePayAgain } from '@/hooks/tickets/useOrder';
import { haptic } from '@/services/device/haptics';
import { formatDuration } from '@/services/format';

const icons: Record<Order['status'], IconName> = {
  paid: 'checkmark',
  pending: 'hourglass-outline',
  failed: 'close',
  refunded: 'arrow-undo-outline',
};

/** A payment can still arrive after the hold has lapsed. */
const isUnsettled = (order: Order | undefined) =>
  order?.status === 'pending' || order?.status === 'failed';

export default function OrderConfirmationScreen({ route }: ScreenProps<'OrderConfirmation'>) {
  const { t } = useTranslation();
  const query = useOrder(route.params.id, isUnsettled);
  const order = query.data;
  const paid = order?.status === 'paid';
  useEffect(() => {
    if (paid) haptic('success');
  }, [paid]);

  return (
    <Screen
      title={t('events.order.title')}
      leave="close"
      scroll
      footer={order && <NextSteps order={order} />}
    >
      {order ? (
        <>
          <Outcome order={order} />
          <EventRow event={order.event} />
          <Card style={styles.bill}>
            <Bill lines={order.items} price={order} currency={order.currency} />
            {order.simulated && <Text variant="meta">{t('events.wallet.simulated')}</Text>}
          </Card>
        </>
      ) : (
        <Pending query={query} />
      )}
    </Screen>
  );
}

function Outcome({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { status, tickets, event, expiresAt } = order;
  const now = useNow(status === 'pending' ? 'second' : 'minute');
  const bodies = {
    paid: t('events.order.paidBody', { count: tickets.length }),
    pending: t('events.order.pendingBody', {
      time: formatDuration(Date.parse(expiresAt) - now.getTime()),
    }),
    failed: t('events.order.failedBody'),
    refunded: t(
      event.status === 'cancelled' ? 'events.order.cancelledBody' : 'events.order.refundedBody',
    ),
  };
  return (
    <EmptyState icon={icons[status]} title={t(`events.order.${status}`)} body={bodies[status]} />
  );
}

function NextSteps({ order }: { order: Order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const payAgain = usePayAgain();
  const [ticket] = order.tickets;

  if (order.status === 'pending') {
    return (
      <Button
        size="page"
        label={t('events.order.payAgain')}
        busy={payAgain.isPending}
        disabled={!online}
        onPress={() => payAgain.mutate(order)}
      />
    );
  }
  return (
    <>
      {order.status === 'paid' && ticket ? (
        <Button
          size="page"
          label={t('events.order.show', { count: order.tickets.length })}
          onPress={() => navigation.navigate('Ticket', { id: ticket.id })}
        />
      ) : (
        <Button
          size="page"
          label={t('events.order.backToEvent')}
          onPress={() => navigation.navigate('Event', { id: order.eventId }, { pop: true })}
        />
      )}
      <Button
        size="page"
        variant="secondary"
        label={t('events.actions.wallet')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Wallet' }, { pop: true })}
      />
    </>
  );
}

const styles = StyleSheet.create({ bill: { gap: spacing.md } });
