import type { NearbyVenue } from '@nightlife/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Capsule, CoverCard, Icon, IconButton, Tag } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useNow } from '@/hooks/data';
import { useShareLink } from '@/hooks/sharing/useShareLink';
import { useColumnWidth } from '@/hooks/theme';
import { formatDistance } from '@/services/distanceFormat';
import { formatCount } from '@/services/format';
import { joinFacts, priceWords, ratingWords } from '@/services/venueWords';
import { venueAsOf } from '@/utils/venueAsOf';
import { FollowButton } from './FollowButton';
import { OpeningCapsule } from './OpeningStatus';

const PICTURE_HEIGHT = 168;
const ROOM_FOR_TWO_CAPSULES = 375;

export function VenueCard({ venue: listed }: { venue: NearbyVenue }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const share = useShareLink();
  const venue = venueAsOf(listed, useNow());
  const { id, name, goingCount, priceLevel, special } = venue;
  const total = formatCount(goingCount);
  const roomy = useColumnWidth() / useWindowDimensions().fontScale >= ROOM_FOR_TWO_CAPSULES;
  return (
    <View>
      <CoverCard
        picture={venue.cover}
        pictureHeight={PICTURE_HEIGHT}
        title={name}
        line={joinFacts(
          ratingWords(venue),
          formatDistance(venue.distanceKm),
          !!priceLevel && priceWords(priceLevel),
        )}
        tags={venue.moodTags.map((mood) => t(`common.moods.${mood}`))}
        topLeft={<OpeningCapsule venue={venue} />}
        topRight={
          goingCount > 0 && (
            <Capsule
              title={roomy ? t('venues.going.brief', { total }) : total}
              leading={<Icon name="people" size={16} />}
            />
          )
        }
        actions={
          <>
            <FollowButton
              grow
              type="venue"
              id={id}
              name={name}
              following={venue.viewer.following}
            />
            <IconButton
              icon="share-outline"
              variant="soft"
              label={t('venues.shareVenue', { name })}
              onPress={() => void share({ url: venue.shareUrl, title: name })}
            />
          </>
        }
        onPress={() => navigation.navigate('Venue', { id })}
      />
      {special && (
        <View style={styles.special}>
          <Tag tone="plum" icon="flash" label={special.text || t('venues.special.title')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  special: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.lg,
    right: spacing.lg,
    height: PICTURE_HEIGHT,
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
});
