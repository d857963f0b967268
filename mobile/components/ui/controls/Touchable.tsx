import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from '@/hooks/theme';
import { haptic as playHaptic, type Haptic } from '@/services/device/haptics';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** Needed unless the content is text that says what it does. */
  label?: string;
  /** Whether a toggle, tab, radio, checkbox or switch is on. */
  selected?: boolean;
  haptic?: Haptic;
  feedback?: 'shrink' | 'dim';
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

function selectionProps(role: PressableProps['role'], selected: boolean | undefined) {
  if (selected === undefined) return null;
  if (role === 'radio' || role === 'checkbox' || role === 'switch')
    return { 'aria-checked': selected };
  return role === 'button' && Platform.OS === 'web'
    ? { 'aria-pressed': selected }
    : { 'aria-selected': selected };
}

export function Touchable(props: TouchableProps) {
  const {
    label,
    selected,
    haptic,
    feedback = 'shrink',
    role = 'button',
    onPress,
    style,
    ...rest
  } = props;
  const shrinks = !useReducedMotion() && feedback === 'shrink';
  return (
    <Pressable
      role={role}
      aria-label={label}
      {...selectionProps(role, selected)}
      {...rest}
      onPress={() => {
        if (haptic) playHaptic(haptic);
        onPress?.();
      }}
      style={({ pressed }) => [style, pressed && styles.dim, pressed && shrinks && styles.shrink]}
    />
  );
}

const styles = StyleSheet.create({
  dim: { opacity: 0.75 },
  shrink: { transform: [{ scale: 0.97 }] },
});
