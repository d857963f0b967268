import type { PastEvent } from '@nightlife/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { pictureOf } from '@/components/events/EventPicture';
import { Avatar, Button, Capsule, CoverCard, Icon, IconButton } from '@/components/ui';
import { useShareLink } from '@/hooks/sharing/useShareLink';
import { formatCount, formatDay } from '@/services/format';
import { describeCounts } from '@/services/galleryWords';
import { joinFacts } from '@/services/venueWords';

export function PastEventCard({ event }: { event: PastEvent }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shareLink = useShareLink();
  const { id, title, venue, mediaCount } = event;
  const hasMedia = mediaCount > 0;
  const open = () => navigation.navigate('Gallery', { eventId: id });
  const emptyLabel = event.viewer.canUpload ? 'gallery.grid.add' : 'gallery.past.openEmpty';
  return (
    <CoverCard
      picture={event.cover ?? pictureOf(event)}
      pictureHeight={hasMedia ? 210 : 96}
      title={title}
      line={joinFacts(formatDay(event.startsAt, event.timeZone), describeCounts(event))}
      topLeft={
        <Capsule
          title={venue.name}
          leading={<Avatar name={venue.name} url={venue.cover?.thumbUrl} size={24} />}
        />
      }
      topRight={
        hasMedia && (
          <Capsule title={formatCount(mediaCount)} leading={<Icon name="images" size={16} />} />
        )
      }
      actions={
        <>
          <Button
            grow
            variant={hasMedia ? 'primary' : 'secondary'}
            label={t(hasMedia ? 'gallery.past.open' : emptyLabel)}
            onPress={open}
          />
          {hasMedia && (
            <IconButton
              icon="share-outline"
              label={t('gallery.past.share', { title })}
              onPress={() => void shareLink({ url: event.galleryUrl, title })}
            />
          )}
        </>
      }
      onPress={open}
    />
  );
}
