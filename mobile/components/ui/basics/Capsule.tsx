import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, shadows, sizes, spacing } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';
import { Touchable } from '../controls/Touchable';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  /** An avatar, an icon or a status dot. */
  leading?: ReactNode;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The raised pill that straddles a card's top edge. */
export function Capsule({ title, subtitle, leading, onPress, style }: Props) {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      <View style={styles.words}>
        <Text variant={subtitle ? 'name' : 'chip'} numberOfLines={1} align="left">
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="meta" numberOfLines={1} align="left">
            {subtitle}
          </Text>
        )}
      </View>
    </>
  );
  const shape = [styles.capsule, subtitle ? styles.twoLines : null, style];
  return onPress ? (
    <Touchable onPress={onPress} style={[styles.pressable, shape]}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.fixed, shape]}>{content}</View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    flexShrink: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
    ...shadows.capsule,
  },
  fixed: { minHeight: 36 },
  pressable: { minHeight: sizes.target },
  twoLines: { paddingVertical: 6, paddingLeft: 6, paddingRight: spacing.lg },
  words: { flexShrink: 1 },
}));
