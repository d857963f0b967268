import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient, IconButton, Text } from '@/components/ui';
import { radii, sizes, spacing } from '@/constants/theme';
import { themedStyles, useEasedValue, useTheme } from '@/hooks/theme';

interface Props {
  shown: boolean;
  position: number;
  total: number;
  onTurn: (by: number) => void;
  onClose: () => void;
  action?: ReactNode;
  /** Set while there is no item to show: the reason, or `null` for a spinner. */
  missing?: ReactNode;
  children: ReactNode;
}

/** The viewer's controls, which a tap on the picture puts away. */
export function ViewerChrome(props: Props) {
  const { shown, position, total, onTurn, onClose, action, missing, children } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const opacity = useEasedValue(shown ? 1 : 0, { duration: 150 });
  return (
    <Animated.View pointerEvents={shown ? 'box-none' : 'none'} style={[styles.chrome, { opacity }]}>
      <View style={[styles.bar, shown && styles.passThrough, { marginTop: insets.top }]}>
        <IconButton icon="close" variant="frosted" label={t('common.close')} onPress={onClose} />
        {total > 1 && (
          <View style={styles.pager}>
            <IconButton
              icon="chevron-back"
              variant="plain"
              label={t('gallery.viewer.previous')}
              disabled={position === 1}
              onPress={() => onTurn(-1)}
            />
            <Text variant="chip" color="white" aria-live="polite" maxFontSizeMultiplier={1.2}>
              {t('common.pager.position', { position, total })}
            </Text>
            <IconButton
              icon="chevron-forward"
              variant="plain"
              label={t('gallery.viewer.next')}
              disabled={position === total}
              onPress={() => onTurn(1)}
            />
          </View>
        )}
        <View style={styles.corner}>{action}</View>
      </View>
      {missing === null ? (
        <ActivityIndicator color={colors.white} aria-label={t('common.loading')} />
      ) : (
        missing
      )}
      <View
        style={[
          styles.foot,
          shown && styles.passThrough,
          { paddingBottom: Math.max(insets.bottom, spacing.lg) },
        ]}
      >
        <Gradient name="caption" />
        <View style={styles.column}>{children}</View>
      </View>
    </Animated.View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  chrome: { flex: 1, justifyContent: 'space-between' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.topBar,
    paddingHorizontal: spacing.md,
  },
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.frost,
  },
  corner: { minWidth: sizes.target },
  foot: { alignItems: 'center', paddingTop: 2 * spacing.section },
  passThrough: { pointerEvents: 'box-none' },
  column: {
    width: '100%',
    maxWidth: sizes.column,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
}));
