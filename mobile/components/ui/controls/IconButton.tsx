import { BlurView } from 'expo-blur';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { radii, sizes, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/theme';
import { Icon, type IconName } from '../basics/Icon';
import { buttonColors, type ButtonVariant } from './buttonColors';
import { Touchable, type TouchableProps } from './Touchable';

export interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  variant?: ButtonVariant;
  color?: ColorName;
  size?: number;
  busy?: boolean;
}

export function IconButton(props: IconButtonProps) {
  const {
    icon,
    variant = 'secondary',
    color,
    size = sizes.target,
    busy,
    disabled,
    style,
    ...rest
  } = props;
  const { colors } = useTheme();
  const [fill, content] = buttonColors[variant];
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      {...rest}
      style={[
        styles.circle,
        disabled && styles.disabled,
        { width: size, height: size, backgroundColor: colors[fill] },
        style,
      ]}
    >
      {variant === 'frosted' && <BlurView tint="dark" intensity={20} style={styles.blur} />}
      {busy ? (
        <ActivityIndicator color={colors[content]} aria-hidden />
      ) : (
        <Icon name={icon} size={Math.round(size / 2)} color={color ?? content} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  blur: { position: 'absolute', inset: 0, overflow: 'hidden', borderRadius: radii.pill },
  disabled: { opacity: 0.4 },
});
