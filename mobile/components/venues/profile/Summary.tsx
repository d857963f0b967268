import { kmBetween, type Venue } from '@nightlife/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Tag, Text, Touchable } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { useSearchArea } from '@/hooks/location/useSearchArea';
import { themedStyles } from '@/hooks/theme';
import { formatDistance } from '@/services/distanceFormat';
import { formatCount, formatDateTime } from '@/services/format';
import { joinFacts, ratingWords } from '@/services/venueWords';
import { FollowButton } from '../FollowButton';
import { OpeningCapsule } from '../OpeningStatus';

/** The card that rides over the photos: what the place is, and how it stands tonight. */
export function Summary({ venue }: { venue: Venue }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { area } = useSearchArea();
  const { id, followerCount, goingCount, special } = venue;
  return (
    <>
      <View style={styles.status}>
        <OpeningCapsule venue={venue} />
      </View>
      <View style={styles.heading}>
        <View style={styles.words}>
          <Text variant="detailTitle" role="heading">
            {venue.name}
          </Text>
          <Text>
            {joinFacts(ratingWords(venue), area && formatDistance(kmBetween(area, venue)))}
          </Text>
        </View>
        <FollowButton type="venue" id={id} following={venue.viewer.following} />
      </View>
      <View style={styles.tags}>
        {venue.moodTags.map((mood) => (
          <Tag key={mood} label={t(`common.moods.${mood}`)} />
        ))}
        <Tag
          tone="accent"
          label={t('venues.followers', { count: followerCount, total: formatCount(followerCount) })}
        />
      </View>
      {!!venue.description && (
        <Text variant="post" color="body" selectable>
          {venue.description}
        </Text>
      )}
      {special && (
        <Touchable
          feedback="dim"
          onPress={() => navigation.navigate('Post', { id: special.postId })}
          style={[styles.banner, styles.special]}
        >
          <Icon name="flash" size={22} color="accent" />
          <View style={styles.bannerWords}>
            <Text variant="chip" color="accent" numberOfLines={3}>
              {special.text || t('venues.special.title')}
            </Text>
            <Text variant="meta" color="accent">
              {t('venues.special.until', { when: formatDateTime(special.endsAt, venue.timeZone) })}
            </Text>
          </View>
          <Icon name="chevron-forward" size={18} color="accent" />
        </Touchable>
      )}
      {goingCount > 0 && (
        <View style={styles.banner} aria-live="polite">
          <Icon name="people" size={22} color="onInk" />
          <Text variant="name" color="onInk" style={styles.bannerWords}>
            {t('venues.going.tonight', { total: formatCount(goingCount) })}
          </Text>
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  status: { marginTop: -spacing.gutter - 18, marginBottom: -spacing.xs, pointerEvents: 'none' },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 150, gap: 2 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.panel,
    backgroundColor: colors.ink,
  },
  bannerWords: { flex: 1, gap: 2 },
  special: { backgroundColor: colors.accentSoft },
}));
