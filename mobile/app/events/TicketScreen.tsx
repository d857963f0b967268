import { eventPhase, type Ticket } from '@nightlife/contract';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '@/app/navigation/params';
import { EventPicture } from '@/components/events/EventPicture';
import { TicketPager } from '@/components/tickets/TicketPager';
import { Button, EmptyState, Pending, Screen, ScreenScroll, Text } from '@/components/ui';
import { radii, shadows, spacing } from '@/constants/theme';
import { useNow } from '@/hooks/data';
import { themedStyles } from '@/hooks/theme';
import { useInFront } from '@/hooks/tickets/useInFront';
import { useOrder } from '@/hooks/tickets/useOrder';
import { useStoredTickets, useTicketSync } from '@/hooks/tickets/useWallet';
import { raiseBrightness } from '@/services/device/brightness';
import { whenText } from '@/services/events/wording';
import { standingOf } from '@/utils/passes';

export default function TicketScreen({ route }: ScreenProps<'Ticket'>) {
  const { t } = useTranslation();
  const stored = useStoredTickets();
  const sync = useTicketSync();
  const opened = stored.find((ticket) => ticket.id === route.params.id);

  return (
    <Screen title={t('events.ticket.title')} background="ticket">
      {opened ? (
        <OrderTickets
          key={opened.id}
          opened={opened}
          tickets={stored.filter((ticket) => ticket.orderId === opened.orderId)}
        />
      ) : (
        <ScreenScroll>
          {sync.isSuccess ? (
            <EmptyState icon="ticket-outline" title={t('events.ticket.missing')} />
          ) : (
            <Pending query={sync} />
          )}
        </ScreenScroll>
      )}
    </Screen>
  );
}

function OrderTickets({ opened, tickets }: { opened: Ticket; tickets: Ticket[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const now = useNow();
  const inFront = useInFront();
  const { event } = opened;
  const phase = eventPhase(event, now);
  const anyUsed = tickets.some((ticket) => ticket.status === 'used');
  const hasGallery = phase === 'ended' || (phase === 'on_now' && anyUsed);

  // So that the holder sees each ticket turn to "Used" as the door scans it.
  const awaitsScan = inFront && tickets.some((ticket) => standingOf(ticket, now) === 'valid');
  useOrder(opened.orderId, () => awaitsScan);
  useEffect(() => (inFront ? raiseBrightness() : undefined), [inFront]);

  return (
    <ScreenScroll contentContainerStyle={styles.content}>
      <View style={styles.poster}>
        <EventPicture picture={event.picture} style={styles.flyer} />
        <View style={styles.words}>
          <Text variant="cardTitle" color="white" role="heading" numberOfLines={2}>
            {event.title}
          </Text>
          <Text variant="chip" color="white">
            {whenText(event, now)}
          </Text>
          <Text color="white" numberOfLines={1}>
            {event.venueName}
          </Text>
        </View>
      </View>
      <TicketPager tickets={tickets} startAt={tickets.indexOf(opened)} />
      <View style={styles.links}>
        {hasGallery && (
          <Button
            icon="images-outline"
            label={t('events.actions.gallery')}
            onPress={() => navigation.navigate('Gallery', { eventId: event.id })}
          />
        )}
        <Button
          variant="secondary"
          label={t('events.actions.view')}
          onPress={() => navigation.navigate('Event', { id: event.id })}
        />
      </View>
    </ScreenScroll>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  content: { gap: 0, paddingHorizontal: 0, paddingTop: 0 },
  flyer: { width: 72, height: 90, borderRadius: radii.thumb },
  words: { flex: 1, gap: 2 },
  poster: {
    zIndex: 1,
    marginHorizontal: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.night,
    ...shadows.cover,
  },
  links: { gap: spacing.sm, padding: spacing.gutter, paddingTop: spacing.md },
}));
