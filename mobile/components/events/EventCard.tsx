import { eventPhase, isOpenPhase, type NightEvent } from '@nightlife/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, Capsule, CoverCard, Icon, IconButton } from '@/components/ui';
import { useNow } from '@/hooks/data';
import { useEventActions } from '@/hooks/events/useEventActions';
import { admissionText, whenText } from '@/services/events/wording';
import { formatCount } from '@/services/format';
import { pictureOf } from './EventPicture';

export function EventCard({ event }: { event: NightEvent }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { save, share } = useEventActions(event);
  const { id, venue, rsvpCount } = event;
  const phase = eventPhase(event, now);
  const open = () => navigation.navigate('Event', { id });

  return (
    <CoverCard
      picture={pictureOf(event)}
      pictureHeight={210}
      title={event.title}
      line={whenText(event, now)}
      tags={[
        isOpenPhase(phase) ? admissionText(event) : t(`events.status.${phase}`),
        ...event.moodTags.map((mood) => t(`common.moods.${mood}`)),
      ]}
      topLeft={
        <Capsule
          title={venue.name}
          leading={<Avatar name={venue.name} url={venue.cover?.thumbUrl} size={24} />}
        />
      }
      topRight={
        rsvpCount > 0 && (
          <Capsule
            title={t('events.going', { count: rsvpCount, total: formatCount(rsvpCount) })}
            leading={<Icon name="people" size={16} />}
          />
        )
      }
      actions={
        <>
          <Button grow label={t('events.actions.view')} onPress={open} />
          <IconButton {...save} />
          <IconButton {...share} />
        </>
      }
      onPress={open}
    />
  );
}
