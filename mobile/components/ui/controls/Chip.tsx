import type { ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, sizes, spacing } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';
import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  /** Grey at rest, for a white page. */
  inset?: boolean;
}

export function Chip({ label, icon, inset, style, ...props }: Props) {
  const styles = useStyles();
  const color = props.selected ? 'onInk' : 'ink';
  return (
    <Touchable
      haptic="select"
      {...props}
      style={[styles.target, props.disabled && styles.disabled, style]}
    >
      <View style={[styles.chip, inset && styles.inset, props.selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="chip" color={color} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface RowProps {
  /** Wraps onto more lines, with no gutter, in place of scrolling sideways. */
  wrap?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function ChipRow({ wrap, style, children }: RowProps) {
  const styles = useStyles();
  if (wrap) return <View style={[styles.wrapped, style]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, style]}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: { minHeight: sizes.target, justifyContent: 'center' },
  disabled: { opacity: 0.4 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 38,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.glass,
  },
  inset: { backgroundColor: colors.inset },
  selected: { backgroundColor: colors.ink },
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
