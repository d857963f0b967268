import { eventPhase, type NightEvent } from '@nightlife/contract';
import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { SectionTitle, Text, Touchable } from '@/components/ui';
import { radii, shadows, spacing } from '@/constants/theme';
import { useNow } from '@/hooks/data';
import { themedStyles } from '@/hooks/theme';
import { whenText } from '@/services/events/wording';
import { EventPicture, pictureOf } from './EventPicture';

interface Props extends Pick<ComponentProps<typeof SectionTitle>, 'title' | 'action'> {
  events: NightEvent[];
  onEndReached?: () => void;
}

/** A titled sideways row of small event cards, or nothing when there are none. */
export function EventShelf({ events, onEndReached, ...heading }: Props) {
  const styles = useStyles();
  if (events.length === 0) return null;
  return (
    <View>
      <SectionTitle {...heading} style={styles.title} />
      <FlatList
        horizontal
        data={events}
        renderItem={({ item }) => <EventTile event={item} />}
        initialNumToRender={2}
        windowSize={5}
        onEndReached={onEndReached}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      />
    </View>
  );
}

function EventTile({ event }: { event: NightEvent }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const now = useNow();
  const { id, title, venue } = event;
  const when = whenText(event, now);
  return (
    <Touchable
      label={t('events.cardLabel', { title, venue: venue.name, when })}
      onPress={() => navigation.navigate('Event', { id })}
      style={styles.tile}
    >
      <EventPicture picture={pictureOf(event)} style={styles.picture} />
      <View style={styles.words}>
        <Text variant="name" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="meta" numberOfLines={1}>
          {venue.name}
        </Text>
        <Text
          variant="meta"
          weight="semibold"
          color={eventPhase(event, now) === 'on_now' ? 'success' : 'accent'}
          numberOfLines={2}
        >
          {when}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  title: { paddingHorizontal: spacing.gutter },
  row: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    width: 264,
    padding: 7,
    paddingRight: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.row,
  },
  picture: { width: 76, height: 88, borderRadius: radii.panel + 2 },
  words: { flex: 1, gap: 3 },
}));
