import type { Venue } from '@nightlife/contract';
import { StyleSheet, View } from 'react-native';
import { Capsule, Text } from '@/components/ui';
import { radii } from '@/constants/theme';
import { useNow } from '@/hooks/data';
import { useTheme } from '@/hooks/theme';
import { openingWords, type OpeningWords } from '@/services/venueWords';

function Dot({ tone }: Pick<OpeningWords, 'tone'>) {
  const { colors } = useTheme();
  const backgroundColor = colors[tone === 'muted' ? 'outline' : tone];
  return <View style={[styles.dot, { backgroundColor }]} />;
}

export function OpeningCapsule({ venue }: { venue: Venue }) {
  const { text, tone } = openingWords(venue, useNow());
  return <Capsule title={text} leading={<Dot tone={tone} />} />;
}

export function OpeningLine({ venue }: { venue: Venue }) {
  const { text, tone } = openingWords(venue, useNow());
  return (
    <View style={styles.line}>
      <Dot tone={tone} />
      <Text variant="chip" color={tone} style={styles.words}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: radii.pill },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  words: { flexShrink: 1 },
});
