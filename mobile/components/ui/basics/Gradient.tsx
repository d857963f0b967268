import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { Theme } from '@/constants/theme';
import { useTheme } from '@/hooks/theme';

interface Props {
  name: keyof Theme['gradients'];
  style?: StyleProp<ViewStyle>;
}

/** One of the theme's gradients, filling its parent behind the other children. */
export function Gradient({ name, style }: Props) {
  const { gradients } = useTheme();
  return <LinearGradient {...gradients[name]} style={[styles.fill, style]} />;
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
