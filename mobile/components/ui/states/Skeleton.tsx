import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { radii, spacing } from '@/constants/theme';
import { nativeDriver, themedStyles, useReducedMotion } from '@/hooks/theme';

export interface SkeletonProps {
  shape?: 'card' | 'row' | 'text';
  count?: number;
}

/** The outline of content on its way. */
export function Skeleton({ shape = 'card', count = shape === 'row' ? 6 : 2 }: SkeletonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [opacity] = useState(() => new Animated.Value(1));
  const reducedMotion = useReducedMotion();

  useEffect(() => {
    if (reducedMotion) return;
    const fade = (toValue: number) =>
      Animated.timing(opacity, { toValue, duration: 700, useNativeDriver: nativeDriver });
    const pulse = Animated.loop(Animated.sequence([fade(0.55), fade(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, reducedMotion]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, { opacity }]}
    >
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles[shape]}>
          {shape !== 'text' && <View style={shape === 'card' ? styles.picture : styles.avatar} />}
          <View style={styles.lines}>
            <View style={[styles.line, styles.short]} />
            <View style={styles.line} />
          </View>
        </View>
      ))}
    </Animated.View>
  );
}

const useStyles = themedStyles(({ colors }) => {
  const block = { gap: spacing.lg, padding: spacing.lg, backgroundColor: colors.surface };
  return {
    list: { gap: spacing.lg },
    card: { ...block, borderRadius: radii.card },
    row: { ...block, flexDirection: 'row', alignItems: 'center', borderRadius: radii.panel },
    text: {},
    picture: { height: 180, borderRadius: radii.thumb, backgroundColor: colors.divider },
    avatar: { width: 44, height: 44, borderRadius: radii.pill, backgroundColor: colors.divider },
    lines: { flexGrow: 1, gap: spacing.sm },
    line: { height: 12, borderRadius: radii.pill, backgroundColor: colors.divider },
    short: { width: '55%', height: 16 },
  };
});
