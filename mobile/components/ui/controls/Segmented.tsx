import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, sizes, spacing } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';
import { Text } from '../basics/Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Grey, for a white page. */
  inset?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Segmented<Value extends string>({
  options,
  value,
  onChange,
  inset,
  style,
}: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.track, inset && styles.inset, style]}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            selected={selected}
            haptic="select"
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && styles.selected]}
          >
            <Text variant="chip" color={selected ? 'onInk' : 'ink'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.glass,
  },
  inset: { backgroundColor: colors.inset },
  segment: {
    flex: 1,
    minHeight: sizes.target,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colors.ink },
}));
