import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '@/app/navigation/params';
import { EventStrip } from '@/components/events/EventStrip';
import { AuthorPostList } from '@/components/feed/AuthorPostList';
import { GalleryStrip } from '@/components/gallery/GalleryStrip';
import { DetailHeader, DetailScreen, Pending, Screen } from '@/components/ui';
import { DoorFacts } from '@/components/venues/profile/DoorFacts';
import { GettingThere } from '@/components/venues/profile/GettingThere';
import { Ratings } from '@/components/venues/profile/Ratings';
import { Summary } from '@/components/venues/profile/Summary';
import { TonightBar } from '@/components/venues/profile/TonightBar';
import { WeekHours } from '@/components/venues/profile/WeekHours';
import { MediaViewer } from '@/components/viewer/MediaViewer';
import { spacing } from '@/constants/theme';
import { useShareLink } from '@/hooks/sharing/useShareLink';
import { isProfile, useVenue } from '@/hooks/venues/useVenue';

export default function VenueScreen({ route, navigation }: ScreenProps<'Venue'>) {
  const { t } = useTranslation();
  const { id } = route.params;
  const { query, venue } = useVenue(id);
  const share = useShareLink();
  const [photoIndex, setPhotoIndex] = useState<number | null>(null);

  if (!venue) {
    return (
      <Screen title="" scroll>
        <Pending query={query} />
      </Screen>
    );
  }

  const profile = isProfile(venue) ? venue : null;
  const photos = profile?.photos ?? (venue.cover ? [venue.cover] : []);

  const header = (
    <View style={styles.sections}>
      <DetailHeader photos={photos} onPhotoPress={setPhotoIndex}>
        <Summary venue={venue} />
      </DetailHeader>
      <EventStrip venueId={id} />
      <WeekHours venue={venue} />
      {profile && <DoorFacts venue={profile} />}
      <GettingThere venue={venue} />
      {profile && <Ratings venue={profile} />}
      <GalleryStrip venueId={id} />
    </View>
  );

  return (
    <>
      <DetailScreen
        title={venue.name}
        pictureShare={0.42}
        actions={[
          profile?.viewer.canManage && {
            icon: 'settings-outline',
            label: t('venues.manage.title'),
            onPress: () => navigation.navigate('HostTools', { id }),
          },
          profile?.viewer.canManage && {
            icon: 'create-outline',
            label: t('venues.manage.edit'),
            onPress: () => navigation.navigate('VenueEditor', { id }),
          },
          {
            icon: 'share-outline',
            label: t('common.share'),
            onPress: () => void share({ url: venue.shareUrl, title: venue.name }),
          },
        ]}
        footer={<TonightBar venue={venue} />}
      >
        {(onScroll) => (
          <AuthorPostList
            authorType="venue"
            authorId={id}
            header={header}
            onScroll={onScroll}
            onRefresh={query.refetch}
          />
        )}
      </DetailScreen>
      <MediaViewer items={photos} index={photoIndex} onClose={() => setPhotoIndex(null)} />
    </>
  );
}

const styles = StyleSheet.create({ sections: { gap: spacing.lg } });
