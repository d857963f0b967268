import type { GalleryOutline } from '@nightlife/contract';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { Text, Touchable } from '@/components/ui';
import { radii, shadows, sizes, spacing } from '@/constants/theme';
import { themedStyles, useBottomClearance, useColumnWidth, useReducedMotion } from '@/hooks/theme';
import { wordHour } from '@/services/galleryWords';
import type { PlacedHour } from '@/utils/galleryLayout';

interface Props {
  gallery: GalleryOutline;
  hours: PlacedHour[];
  current: string | undefined;
  onJump: (hour: PlacedHour) => void;
}

export const HOUR_BAR_HEIGHT = sizes.target + 2 * spacing.xs;

const HOUR_WIDTH = 66;
const MOST_TEXT_SCALE = 1.5;

/** A floating capsule that shows which hour is on screen, and jumps to any other. */
export function HourBar({ gallery, hours, current, onJump }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const list = useRef<FlatList<PlacedHour>>(null);
  const animated = !useReducedMotion();
  const bottom = useBottomClearance() - spacing.md;
  const width = HOUR_WIDTH * Math.min(useWindowDimensions().fontScale, MOST_TEXT_SCALE);
  const at = Math.max(
    0,
    hours.findIndex(({ hour }) => hour === current),
  );

  const room = useColumnWidth() - 2 * (spacing.gutter + spacing.xs);
  const centred = Math.max(0, Math.min((at + 0.5) * width - room / 2, hours.length * width - room));

  useEffect(() => {
    list.current?.scrollToOffset({ offset: centred, animated });
  }, [centred, animated]);

  return (
    <View style={[styles.dock, { bottom }]}>
      <View
        role="toolbar"
        aria-label={t('gallery.grid.hours')}
        style={[styles.capsule, { width: hours.length * width + 2 * spacing.xs }]}
      >
        <FlatList
          ref={list}
          horizontal
          data={hours}
          extraData={at}
          keyExtractor={({ hour }) => hour}
          windowSize={5}
          getItemLayout={(_, index) => ({ length: width, offset: width * index, index })}
          showsHorizontalScrollIndicator={false}
          style={styles.list}
          renderItem={({ item, index }) => {
            const { time, day, full } = wordHour(item.hour, gallery);
            const selected = index === at;
            const text = { color: selected ? 'onInk' : 'ink', numberOfLines: 1 } as const;
            return (
              <Touchable
                label={t('gallery.grid.jump', { hour: full })}
                selected={selected}
                haptic="select"
                onPress={() => onJump(item)}
                style={[styles.hour, selected && styles.current, { width }]}
              >
                <Text variant="chip" {...text} maxFontSizeMultiplier={MOST_TEXT_SCALE}>
                  {time}
                </Text>
                {day && (
                  <Text variant="meta" {...text} maxFontSizeMultiplier={1}>
                    {day}
                  </Text>
                )}
              </Touchable>
            );
          }}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  dock: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  capsule: {
    maxWidth: '100%',
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
    ...shadows.tabBar,
  },
  list: { borderRadius: radii.pill },
  hour: {
    alignItems: 'center',
    justifyContent: 'center',
    height: sizes.target,
    borderRadius: radii.pill,
  },
  current: { backgroundColor: colors.ink },
}));
