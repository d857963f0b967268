import type { EventPhase, NightEvent } from '@nightlife/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MenuGroup, MenuRow } from '@/components/ui';
import { useAppSelector } from '@/store';

/** The viewer's own ways on from an event: their tickets, its gallery, its tools. */
export function EventLinks({ event, phase }: { event: NightEvent; phase: EventPhase }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, viewer } = event;
  const ticket = useAppSelector(({ tickets }) => tickets.items.find((it) => it.eventId === id));
  const holdsTickets = !!ticket && viewer.ticketCount > 0;
  const started = phase === 'on_now' || phase === 'ended';
  if (!holdsTickets && !started && !viewer.canManage) return null;

  return (
    <MenuGroup>
      {holdsTickets && (
        <MenuRow
          icon="ticket-outline"
          label={t('events.detail.yourTickets', { count: viewer.ticketCount })}
          onPress={() => navigation.navigate('Ticket', { id: ticket.id })}
        />
      )}
      {started && (
        <MenuRow
          icon="images-outline"
          label={t('events.actions.gallery')}
          onPress={() => navigation.navigate('Gallery', { eventId: id })}
        />
      )}
      {viewer.canManage && (
        <MenuRow
          icon="options-outline"
          label={t('events.actions.manage')}
          onPress={() => navigation.navigate('EventManage', { id }, { pop: true })}
        />
      )}
    </MenuGroup>
  );
}
