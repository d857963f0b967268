import type { NearbyVenue } from '@nightlife/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Avatar, SectionTitle, Text, Touchable } from '@/components/ui';
import { radii, shadows, spacing } from '@/constants/theme';
import { useSearchArea } from '@/hooks/location/useSearchArea';
import { themedStyles } from '@/hooks/theme';
import { useVenueList } from '@/hooks/venues/useVenueList';
import { formatDistance } from '@/services/distanceFormat';
import { formatRating, joinFacts } from '@/services/venueWords';
import { FollowButton } from './FollowButton';

/** A full-width row of well-rated venues nearby to follow; nothing if there are none. */
export function VenueSuggestions() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { items } = useVenueList(useSearchArea().area, { sort: 'rating', limit: 10 });
  // One that is followed from here stays, so that the row does not shift under the thumb.
  const [offered, setOffered] = useState<string[]>([]);
  const shown = items.filter(({ id, viewer }) => !viewer.following || offered.includes(id));
  if (shown.some(({ id }) => !offered.includes(id))) setOffered(shown.map(({ id }) => id));
  if (!shown.length) return null;
  return (
    <View>
      <SectionTitle title={t('venues.suggestions')} style={styles.title} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {shown.map((venue) => (
          <Suggestion key={venue.id} venue={venue} />
        ))}
      </ScrollView>
    </View>
  );
}

function Suggestion({ venue }: { venue: NearbyVenue }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { id, name } = venue;
  return (
    <View style={styles.card}>
      <Touchable onPress={() => navigation.navigate('Venue', { id })} style={styles.face}>
        <Avatar name={name} url={venue.cover?.thumbUrl} size={72} />
        <Text variant="name" align="center" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Text variant="meta">
          {joinFacts(
            venue.ratingCount > 0 && `★ ${formatRating(venue.ratingAvg)}`,
            formatDistance(venue.distanceKm),
          )}
        </Text>
      </Touchable>
      <FollowButton type="venue" id={id} name={name} following={venue.viewer.following} />
    </View>
  );
}

const OVERHANG = 24;

const useStyles = themedStyles(({ colors }) => ({
  title: { marginTop: spacing.md, paddingHorizontal: spacing.gutter },
  row: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: OVERHANG + spacing.xs,
    paddingBottom: spacing.md,
  },
  card: {
    width: 160,
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.row,
  },
  face: { alignItems: 'center', gap: 2, marginTop: -OVERHANG },
  name: { alignSelf: 'stretch', marginTop: spacing.sm },
}));
