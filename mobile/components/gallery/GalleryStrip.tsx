import type { PastEvent } from '@nightlife/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { EventPicture, pictureOf } from '@/components/events/EventPicture';
import { SectionTitle, Tag, Text, Touchable } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { usePastEvents, type PastEventScope } from '@/hooks/gallery/usePastEvents';
import { formatCount, formatDay } from '@/services/format';
import { describeCounts } from '@/services/galleryWords';
import { joinFacts } from '@/services/venueWords';

/** A sideways row of a venue's or promoter's latest galleries, with its own gutter; or nothing. */
export function GalleryStrip(scope: PastEventScope) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { items, loadMore } = usePastEvents(scope, { withMedia: true });
  if (!items.length) return null;
  return (
    <View>
      <SectionTitle
        title={t('gallery.past.strip')}
        action={{
          label: t('common.seeAll'),
          onPress: () => navigation.navigate('PastEvents', scope),
        }}
        style={styles.title}
      />
      <FlatList
        horizontal
        data={items}
        renderItem={({ item }) => <GalleryCover event={item} />}
        initialNumToRender={3}
        windowSize={5}
        onEndReached={loadMore}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      />
    </View>
  );
}

function GalleryCover({ event }: { event: PastEvent }) {
  const navigation = useNavigation();
  const day = formatDay(event.startsAt, event.timeZone);
  return (
    <Touchable
      label={joinFacts(event.title, day, describeCounts(event))}
      onPress={() => navigation.navigate('Gallery', { eventId: event.id })}
      style={styles.tile}
    >
      <EventPicture picture={event.cover ?? pictureOf(event)} style={styles.picture} />
      <Tag
        tone="frosted"
        icon="images"
        label={formatCount(event.mediaCount)}
        style={styles.count}
      />
      <Text variant="chip" numberOfLines={2}>
        {event.title}
      </Text>
      <Text variant="meta">{day}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.gutter },
  row: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  tile: { width: 152, gap: 2 },
  picture: { height: 152, marginBottom: spacing.xs, borderRadius: radii.panel },
  count: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
