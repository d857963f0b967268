import { View, type ViewProps } from 'react-native';
import { radii, shadows, spacing } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';

export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View {...props} style={[styles.card, style]} />;
}

/** A grey panel inside a card. */
export function InsetPanel({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View {...props} style={[styles.panel, style]} />;
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    padding: spacing.gutter,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  panel: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.panel,
    backgroundColor: colors.inset,
  },
}));
