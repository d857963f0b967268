import { eventPhase, type EventBrief, type NightEvent } from '@nightlife/contract';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { radii, shadows, spacing } from '@/constants/theme';
import { useNow } from '@/hooks/data';
import { themedStyles } from '@/hooks/theme';
import { formatDateTime } from '@/services/format';
import { EventPicture, pictureOf } from './EventPicture';
import { PhaseBadge } from './PhaseBadge';

export const briefOf = (event: NightEvent): EventBrief => ({
  ...event,
  venueName: event.venue.name,
  address: event.venue.address,
  picture: pictureOf(event),
});

interface Props {
  event: EventBrief;
  /** For those who work the event. */
  showsPhase?: boolean;
  onPress?: () => void;
}

export function EventRow({ event, showsPhase, onPress }: Props) {
  const styles = useStyles();
  const now = useNow();
  const content = (
    <>
      <EventPicture picture={event.picture} style={styles.picture} />
      <View style={styles.words}>
        <Text variant="name" numberOfLines={2} align="left">
          {event.title}
        </Text>
        <Text align="left">{formatDateTime(event.startsAt, event.timeZone)}</Text>
        <View style={styles.foot}>
          {showsPhase && <PhaseBadge phase={eventPhase(event, now)} />}
          <Text color="muted" numberOfLines={1} align="left" style={styles.venue}>
            {event.venueName}
          </Text>
        </View>
      </View>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable feedback="dim" onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size={18} color="muted" />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.row,
  },
  picture: { width: 64, height: 76, borderRadius: radii.thumb },
  words: { flex: 1, gap: 2 },
  foot: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  venue: { flex: 1 },
}));
