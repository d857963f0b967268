import type { Post } from '@nightlife/contract';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Tag, Touchable } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';

/** The tagged venue and event, each of which opens its page. */
export function PostTags({ post }: { post: Post }) {
  const navigation = useNavigation();
  const venue = post.venue?.id === post.authorId ? null : post.venue;
  const { event } = post;
  if (post.gallery || (!venue && !event)) return null;
  return (
    <View style={styles.tags}>
      {venue && (
        <Touchable
          label={venue.name}
          onPress={() => navigation.navigate('Venue', { id: venue.id })}
          style={styles.target}
        >
          <Tag icon="location" label={venue.name} />
        </Touchable>
      )}
      {event && (
        <Touchable
          label={event.title}
          onPress={() => navigation.navigate('Event', { id: event.id })}
          style={styles.target}
        >
          <Tag icon="calendar" tone="accent" label={event.title} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginVertical: -6 },
  target: { maxWidth: '100%', minHeight: sizes.target, justifyContent: 'center' },
});
