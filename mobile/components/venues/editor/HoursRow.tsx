import type { Interval } from '@nightlife/contract';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';
import { dayHoursWords } from '@/services/venueWords';

interface Props {
  name: string;
  intervals?: Interval[];
  onPress: () => void;
}

export function HoursRow({ name, intervals, onPress }: Props) {
  const styles = useStyles();
  return (
    <Touchable feedback="dim" onPress={onPress} style={styles.row}>
      <View style={styles.words}>
        <Text variant="button">{name}</Text>
        <Text align="right">{dayHoursWords(intervals)}</Text>
      </View>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.pageButton,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
