import { eventPhase, isOpenPhase, type NightEvent } from '@nightlife/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '@/app/navigation/params';
import { EventFacts } from '@/components/events/EventFacts';
import { EventLinks } from '@/components/events/EventLinks';
import { pictureOf } from '@/components/events/EventPicture';
import { RsvpBanner } from '@/components/events/RsvpBanner';
import { WithEvent } from '@/components/events/WithEvent';
import { TicketTypeRow } from '@/components/tickets/TicketTypeRow';
import { Button, DetailHeader, DetailScreen, MenuGroup, Notice, Tag, Text } from '@/components/ui';
import { MediaViewer } from '@/components/viewer/MediaViewer';
import { spacing } from '@/constants/theme';
import { useNow, useOnline } from '@/hooks/data';
import { useEventActions } from '@/hooks/events/useEventActions';
import { admissionText, whenText } from '@/services/events/wording';
import { typesOnSale } from '@/utils/basket';

const noticeTones = { draft: 'warning', cancelled: 'danger', ended: 'accent' } as const;

export default function EventScreen({ route }: ScreenProps<'Event'>) {
  return <WithEvent id={route.params.id}>{(event) => <EventDetail event={event} />}</WithEvent>;
}

function EventDetail({ event }: { event: NightEvent }) {
  const { t } = useTranslation();
  const now = useNow();
  const { save, share } = useEventActions(event);
  const phase = eventPhase(event, now);
  const picture = pictureOf(event);
  const photos = picture ? [picture] : [];
  const [viewing, setViewing] = useState<number | null>(null);
  const ticketed = event.ticketTypes.length > 0;

  return (
    <DetailScreen
      title={event.title}
      actions={phase === 'draft' ? [] : [save, share]}
      footer={isOpenPhase(phase) && ticketed && <BuyButton event={event} />}
    >
      <DetailHeader photos={photos} onPhotoPress={setViewing}>
        <View style={styles.heading}>
          <Text variant="chip" color={phase === 'on_now' ? 'success' : 'accent'}>
            {whenText(event, now)}
          </Text>
          <Text variant="detailTitle" role="heading">
            {event.title}
          </Text>
        </View>
        {!isOpenPhase(phase) && (
          <Notice tone={noticeTones[phase]} text={t(`events.detail.${phase}`)} />
        )}
        {!!event.description && (
          <Text variant="post" color="body" selectable>
            {event.description}
          </Text>
        )}
        {event.moodTags.length > 0 && (
          <View style={styles.tags}>
            {event.moodTags.map((mood) => (
              <Tag key={mood} label={t(`common.moods.${mood}`)} />
            ))}
          </View>
        )}
        <EventFacts event={event} showsPlans={isOpenPhase(phase)} />
        {isOpenPhase(phase) && <RsvpBanner event={event} />}
      </DetailHeader>
      <View style={styles.sections}>
        {ticketed && phase !== 'ended' && phase !== 'cancelled' && (
          <MenuGroup title={t('events.detail.tickets')}>
            {event.ticketTypes.map((type) => (
              <TicketTypeRow key={type.id} type={type} showsStock={phase !== 'draft'} />
            ))}
          </MenuGroup>
        )}
        <EventLinks event={event} phase={phase} />
      </View>
      <MediaViewer items={photos} index={viewing} onClose={() => setViewing(null)} />
    </DetailScreen>
  );
}

function BuyButton({ event }: { event: NightEvent }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const selling = typesOnSale(event).length > 0;
  const price = admissionText(event);
  return (
    <Button
      size="page"
      label={selling ? t('events.actions.buy', { price }) : price}
      disabled={!selling || !online}
      onPress={() => navigation.navigate('Checkout', { eventId: event.id })}
    />
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  sections: { gap: spacing.gutter, paddingHorizontal: spacing.gutter },
});
