import type { GalleryItem } from '@nightlife/contract';
import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { Icon, Picture, Text, Touchable } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';
import { haptic } from '@/services/device/haptics';
import { formatDuration } from '@/services/format';

export interface Opening {
  index: number;
  origin: LayoutRectangle;
}

export interface TileActions {
  onOpen: (opening: Opening) => void;
  onToggle: (items: GalleryItem[]) => void;
}

interface Props extends TileActions {
  item?: GalleryItem;
  place: number;
  total: number;
  size: number;
  /** Undefined while nothing is being selected. */
  selected?: boolean;
}

const LONG_PRESS_MS = 350;

export const GalleryTile = memo(function GalleryTile(props: Props) {
  const { item, place, total, size, selected, onOpen, onToggle } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const frame = useRef<View>(null);
  const selecting = selected !== undefined;

  function open() {
    frame.current?.measureInWindow((x, y, width, height) =>
      onOpen({ index: place, origin: { x, y, width, height } }),
    );
  }

  function toggle() {
    haptic('select');
    if (item) onToggle([item]);
  }

  // The list places distant rows by estimate, which only a whole height keeps exact.
  return (
    <View
      ref={frame}
      collapsable={false}
      style={[styles.frame, { width: size, height: Math.round(size) }]}
    >
      {item && (
        <Touchable
          role={selecting ? 'checkbox' : 'button'}
          selected={selected}
          label={t(`gallery.grid.tile.${item.kind}`, { position: place + 1, total })}
          feedback="dim"
          delayLongPress={LONG_PRESS_MS}
          onPress={selecting ? toggle : open}
          onLongPress={toggle}
          style={styles.target}
        >
          <Picture
            source={item}
            transition={0}
            style={[StyleSheet.absoluteFill, selected && styles.chosen]}
          />
          {item.kind === 'video' && (
            <View style={styles.length}>
              <Icon name="play" size={11} color="white" />
              <Text variant="meta" weight="semibold" color="white" maxFontSizeMultiplier={1.3}>
                {formatDuration(Math.max(1000, item.durationMs ?? 0))}
              </Text>
            </View>
          )}
          {selecting && (
            <View style={[styles.mark, selected && styles.marked]}>
              {selected && <Icon name="checkmark" size={16} color="onInk" />}
            </View>
          )}
        </Touchable>
      )}
    </View>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  frame: { backgroundColor: colors.divider },
  target: { flex: 1, pointerEvents: 'box-only' },
  chosen: { borderRadius: radii.thumb, transform: [{ scale: 0.82 }] },
  length: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  mark: {
    position: 'absolute',
    top: 6,
    left: 6,
    alignItems: 'center',
    justifyContent: 'center',
    width: 26,
    height: 26,
    borderWidth: 2,
    borderColor: colors.white,
    borderRadius: radii.pill,
    backgroundColor: colors.frost,
  },
  marked: { borderColor: colors.divider, backgroundColor: colors.ink },
}));
