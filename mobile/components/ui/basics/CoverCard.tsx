import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, shadows, spacing } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';
import { Touchable } from '../controls/Touchable';
import { Tag } from './Badge';
import { Gradient } from './Gradient';
import { Picture } from './Picture';
import type { PictureSource } from './pictureProps';
import { Text } from './Text';

interface Props {
  picture?: PictureSource | null;
  title: string;
  line?: string;
  tags?: string[];
  /** Capsules that straddle the top edge. */
  topLeft?: ReactNode;
  topRight?: ReactNode;
  /** Buttons at the foot of the panel. */
  actions?: ReactNode;
  /** How much of the picture shows above the panel. */
  pictureHeight?: number;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

const OVERHANG = 18;

export function CoverCard(props: Props) {
  const {
    picture,
    title,
    line,
    tags = [],
    topLeft,
    topRight,
    actions,
    pictureHeight = 190,
  } = props;
  const styles = useStyles();
  // The card's press lies behind the panel, because a button may not hold other buttons.
  return (
    <View style={[styles.frame, props.style]}>
      <Touchable label={title} onPress={props.onPress} feedback="dim" style={styles.cover}>
        {picture ? (
          <Picture source={picture} style={StyleSheet.absoluteFill} />
        ) : (
          <Gradient name="cover" />
        )}
      </Touchable>
      <View style={[styles.panel, { marginTop: pictureHeight }]}>
        <View style={styles.panelFill} />
        <View style={styles.words}>
          <Text variant="cardTitle" numberOfLines={2}>
            {title}
          </Text>
          {!!line && <Text numberOfLines={2}>{line}</Text>}
          {tags.length > 0 && (
            <View style={styles.tags}>
              {tags.map((tag, index) => (
                <Tag key={index} label={tag} />
              ))}
            </View>
          )}
        </View>
        {actions && <View style={styles.actions}>{actions}</View>}
      </View>
      <View style={styles.edge}>
        {topLeft}
        <View style={styles.right}>{topRight}</View>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: { marginTop: OVERHANG, borderRadius: radii.card, ...shadows.cover },
  cover: { position: 'absolute', inset: 0, overflow: 'hidden', borderRadius: radii.card },
  panel: { margin: 7, padding: 14, gap: spacing.md, pointerEvents: 'box-none' },
  panelFill: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.panel + 2,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  words: { gap: 2, pointerEvents: 'none' },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  edge: {
    position: 'absolute',
    top: -OVERHANG,
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  right: { marginLeft: 'auto' },
}));
