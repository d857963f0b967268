import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing, type ColorName } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const tones = {
  neutral: ['inset', 'body'],
  ink: ['ink', 'onInk'],
  accent: ['accentSoft', 'accent'],
  plum: ['plum', 'white'],
  success: ['successSoft', 'success'],
  warning: ['warningSoft', 'warning'],
  danger: ['dangerSoft', 'danger'],
  frosted: ['frost', 'white'],
} satisfies Record<string, [fill: ColorName, text: ColorName]>;

export type Tone = keyof typeof tones;

interface Props {
  label: string;
  icon?: IconName;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

/** A short status, such as "Valid" or "Sold out". */
export function Badge({ label, icon, tone = 'neutral', style }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [fill, text] = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }, style]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <Text variant="tag" color={text} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** A rounder, roomier badge that describes something, such as a mood. */
export function Tag({ style, ...props }: Props) {
  const styles = useStyles();
  return <Badge {...props} style={[styles.tag, style]} />;
}

const useStyles = themedStyles(() => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
  },
  tag: { paddingHorizontal: 10, paddingVertical: 6, borderRadius: radii.thumb },
  label: { flexShrink: 1 },
}));
