import Ionicons from '@expo/vector-icons/Ionicons';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration: whatever holds an icon carries the words. */
export function Icon({ name, size = 20, color = 'ink' }: Props) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
