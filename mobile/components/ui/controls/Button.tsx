import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/theme';
import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { buttonColors, type ButtonVariant } from './buttonColors';
import { Touchable, type TouchableProps } from './Touchable';

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  iconColor?: ColorName;
  variant?: ButtonVariant;
  size?: 'card' | 'page';
  busy?: boolean;
  /** Shares the width of a row with its neighbours. */
  grow?: boolean;
}

export function Button(props: ButtonProps) {
  const {
    label,
    icon,
    iconColor,
    variant = 'primary',
    size = 'card',
    busy,
    grow,
    disabled,
    style,
    ...rest
  } = props;
  const { colors } = useTheme();
  const [fill, content] = buttonColors[variant];
  return (
    <Touchable
      label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      {...rest}
      style={[
        styles.pill,
        size === 'page' && styles.page,
        grow && styles.grow,
        disabled && styles.disabled,
        { backgroundColor: colors[fill] },
        style,
      ]}
    >
      <View style={[styles.content, busy && styles.hidden]}>
        {icon && <Icon name={icon} size={18} color={iconColor ?? content} />}
        <Text variant="button" color={content} align="center" style={styles.label}>
          {label}
        </Text>
      </View>
      {busy && (
        <ActivityIndicator color={colors[content]} style={StyleSheet.absoluteFill} aria-hidden />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.target,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  page: { minHeight: sizes.pageButton },
  grow: { flex: 1 },
  disabled: { opacity: 0.4 },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
});
