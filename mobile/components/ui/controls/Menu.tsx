import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { radii, shadows, spacing } from '@/constants/theme';
import { themedStyles, useEasedValue } from '@/hooks/theme';
import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable, type TouchableProps } from './Touchable';

export function MenuGroup({ title, children }: { title?: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title && (
        <Text variant="tag" color="muted" role="heading" style={styles.title}>
          {title}
        </Text>
      )}
      <View style={styles.group}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

interface RowProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** A second line under the label. */
  detail?: string;
  icon?: IconName;
  /** In place of the icon, such as an avatar. */
  leading?: ReactNode;
  /** In place of the chevron; `null` for nothing. */
  trailing?: ReactNode;
  destructive?: boolean;
}

/** Without `onPress` it only displays, and may then hold a button in `trailing`. */
export function MenuRow({
  label,
  detail,
  icon,
  leading,
  trailing,
  destructive,
  style,
  ...props
}: RowProps) {
  const styles = useStyles();
  const color = destructive ? 'danger' : 'ink';
  const showsChevron = trailing === undefined && !!props.onPress && !destructive;
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} size={22} color={color} />)}
      <View style={styles.words}>
        <Text variant="button" color={color} align="left">
          {label}
        </Text>
        {!!detail && (
          <Text color="muted" align="left">
            {detail}
          </Text>
        )}
      </View>
      {showsChevron ? <Icon name="chevron-forward" size={18} color="muted" /> : trailing}
    </>
  );
  if (!props.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable
      feedback="dim"
      {...props}
      style={[styles.row, props.disabled && styles.disabled, style]}
    >
      {content}
    </Touchable>
  );
}

interface SwitchProps extends Pick<RowProps, 'label' | 'detail' | 'icon' | 'disabled' | 'style'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so that it is one large target with one name. */
export function SwitchRow({ value, onChange, ...props }: SwitchProps) {
  const styles = useStyles();
  const translateX = useEasedValue(value ? 20 : 0, { duration: 160 });
  return (
    <MenuRow
      {...props}
      role="switch"
      selected={value}
      haptic="select"
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <Animated.View style={[styles.knob, { transform: [{ translateX }] }]} />
        </View>
      }
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  section: { gap: spacing.sm },
  title: { paddingHorizontal: spacing.gutter },
  group: { borderRadius: radii.card, backgroundColor: colors.surface, ...shadows.row },
  divider: {
    height: StyleSheet.hairlineWidth,
    marginHorizontal: spacing.gutter,
    backgroundColor: colors.divider,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: 56,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 10,
  },
  disabled: { opacity: 0.4 },
  words: { flex: 1 },
  track: { width: 50, padding: 3, borderRadius: radii.pill, backgroundColor: colors.outline },
  trackOn: { backgroundColor: colors.ink },
  knob: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.onInk },
}));
