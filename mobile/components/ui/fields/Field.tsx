import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, sizes, spacing, typography } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';
import { Text } from '../basics/Text';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string | null;
  style?: StyleProp<ViewStyle>;
}

/** The label above a control, and the error or hint below it. */
export function Field(props: FieldProps & { aside?: ReactNode; children: ReactNode }) {
  const { label, hideLabel, hint, error, aside, style, children } = props;
  const styles = useFieldStyles();
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && <Text variant="chip">{label}</Text>}
      {children}
      {!!(error || hint || aside) && (
        <View style={styles.below}>
          <Text
            variant={error ? 'tag' : 'meta'}
            color={error ? 'danger' : 'muted'}
            role={error ? 'alert' : undefined}
            aria-live="polite"
            style={styles.message}
          >
            {error || hint}
          </Text>
          {aside}
        </View>
      )}
    </View>
  );
}

export const useFieldStyles = themedStyles(({ colors }) => ({
  field: { gap: 6 },
  below: { flexDirection: 'row', gap: spacing.md },
  message: { flex: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.pageButton,
    paddingHorizontal: 14,
    borderWidth: 2,
    borderColor: colors.clear,
    borderRadius: radii.panel,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.ink },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingVertical: spacing.md,
    paddingHorizontal: 0,
    color: colors.ink,
    fontFamily: typography.post.fontFamily,
    fontSize: typography.post.fontSize,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
