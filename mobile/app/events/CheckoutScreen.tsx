import { limits, priceOrder, ticketCountOf, type NightEvent } from '@nightlife/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '@/app/navigation/params';
import { briefOf, EventRow } from '@/components/events/EventRow';
import { WithEvent } from '@/components/events/WithEvent';
import { Bill } from '@/components/tickets/Bill';
import { Button, Card, MenuGroup, Notice, Screen, Stepper, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useOnline } from '@/hooks/data';
import { PriceChanged, useCheckout } from '@/hooks/tickets/useCheckout';
import { hasCode } from '@/services/api';
import { errorMessage } from '@/services/errorMessages';
import { formatMoney } from '@/services/events/money';
import { priceText, stockText } from '@/services/events/wording';
import { i18n } from '@/services/i18n';
import { basketLines, orderableOf } from '@/utils/basket';

export default function CheckoutScreen({ route, navigation }: ScreenProps<'Checkout'>) {
  const { t } = useTranslation();
  return (
    <WithEvent id={route.params.eventId} title={t('events.checkout.title')}>
      {(event) => (
        <Checkout
          event={event}
          onPlaced={(id) => navigation.replace('OrderConfirmation', { id })}
        />
      )}
    </WithEvent>
  );
}

function failureText(error: Error): string {
  if (error instanceof PriceChanged) return i18n.t('events.checkout.priceChanged');
  const count = hasCode(error, 'sold_out') ? Number(error.details.remaining) : 0;
  return count > 0 ? i18n.t('events.checkout.onlyLeft', { count }) : errorMessage(error);
}

/** With nothing to choose between, one ticket is already in the basket. */
function firstWish(event: NightEvent): Record<string, number> {
  const [only, another] = event.ticketTypes.filter((type) => orderableOf(event, type) > 0);
  return only && !another ? { [only.id]: 1 } : {};
}

function Checkout(props: { event: NightEvent; onPlaced: (id: string) => void }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { checkout, event } = useCheckout(props.event, (order) => props.onPlaced(order.id));
  const [wished, setWished] = useState(() => firstWish(event));

  // While paying, the basket stays as it was sent, though the purchase itself lowers the stock.
  const busy = checkout.isPending;
  const lines = busy ? checkout.variables.lines : basketLines(event, wished);
  const price = priceOrder(lines);
  const currency = event.ticketTypes[0]?.currency ?? '';
  const room = limits.ticketsPerOrder - ticketCountOf(lines);
  const anyPriced = event.ticketTypes.some((type) => type.priceMinor > 0);

  function choose(typeId: string, quantity: number) {
    if (busy) return;
    const chosen = Object.fromEntries(lines.map((line) => [line.ticketTypeId, line.quantity]));
    setWished({ ...chosen, [typeId]: quantity });
    checkout.reset();
  }

  function payLabel() {
    if (lines.length === 0) return t('events.checkout.choose');
    if (price.totalMinor === 0) return t('events.checkout.getFree');
    return t('events.checkout.pay', { total: formatMoney(price.totalMinor, currency) });
  }

  return (
    <Screen
      title={t('events.checkout.title')}
      scroll
      footer={
        <>
          {checkout.error && <Notice tone="danger" text={failureText(checkout.error)} />}
          {!online && <Notice tone="warning" text={t('events.checkout.offline')} />}
          <Button
            size="page"
            label={payLabel()}
            busy={busy}
            disabled={lines.length === 0 || !online}
            onPress={() => checkout.mutate({ lines, currency })}
          />
        </>
      }
    >
      <EventRow event={briefOf(event)} />
      <MenuGroup title={t('events.checkout.limit', { limit: limits.ticketsPerOrder })}>
        {event.ticketTypes.map((type) => {
          const quantity = lines.find((line) => line.ticketTypeId === type.id)?.quantity ?? 0;
          const orderable = orderableOf(event, type);
          return (
            <View key={type.id} style={styles.type}>
              <View style={styles.words}>
                <Text variant="button">{type.name}</Text>
                <Text variant="title">{priceText(type)}</Text>
                <Text color="muted">{stockText(type)}</Text>
              </View>
              {orderable > 0 && (
                <Stepper
                  label={type.name}
                  value={quantity}
                  max={Math.min(orderable, quantity + room)}
                  onChange={(next) => choose(type.id, next)}
                />
              )}
            </View>
          );
        })}
      </MenuGroup>
      {lines.length > 0 && (
        <Card>
          <Bill lines={lines} price={price} currency={currency} />
        </Card>
      )}
      {anyPriced && event.payments === 'off' && (
        <Notice tone="warning" text={t('events.errors.payments_off')} />
      )}
      {price.totalMinor > 0 && event.payments === 'simulated' && (
        <Notice text={t('events.checkout.simulated')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  type: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.lg,
  },
  words: { flexGrow: 1, flexBasis: 100, gap: 2 },
});
