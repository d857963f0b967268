import { useEffect } from 'react';
import { useWindowDimensions, type LayoutRectangle } from 'react-native';
import {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { VerticalPullOptions } from 'react-native-zoom-toolkit';

interface Options {
  /** The tile that the picture grows from and returns to; without one it fades. */
  tile?: LayoutRectangle;
  frame: { width: number; height: number };
  onClosed: () => void;
}

// Reanimated skips these by itself under reduced motion.
const OPENING = { duration: 260, easing: Easing.out(Easing.cubic) };
const CLOSING = { duration: 200, easing: Easing.out(Easing.cubic) };

const CLOSING_PULL = 110;
const CLOSING_SPEED = 900;

/** How the viewer arrives, follows a downward pull and leaves. */
export function useViewerMotion({ tile, frame, onClosed }: Options) {
  const { width, height } = useWindowDimensions();
  const open = useSharedValue(0);
  const pull = useSharedValue(0);
  const leaving = useSharedValue(false);

  const from = tile
    ? {
        x: tile.x + (tile.width - width) / 2,
        y: tile.y + (tile.height - height) / 2,
        scale: tile.width / Math.min(frame.width, frame.height),
        solidAt: 0.15,
      }
    : { x: 0, y: 0, scale: 0.92, solidAt: 1 };

  useEffect(() => open.set(withTiming(1, OPENING)), [open]);

  function close() {
    'worklet';
    if (leaving.get()) return;
    leaving.set(true);
    open.set(withTiming(0, CLOSING, () => scheduleOnRN(onClosed)));
  }

  function followPull({ translateY, released, velocityY }: VerticalPullOptions) {
    'worklet';
    if (leaving.get()) return;
    pull.set(Math.max(0, translateY));
    const meant = translateY > CLOSING_PULL || (translateY > 0 && velocityY > CLOSING_SPEED);
    if (released && meant) close();
  }

  const pagerStyle = useAnimatedStyle(() => {
    const away = 1 - open.get();
    return {
      opacity: Math.min(1, open.get() / from.solidAt),
      transform: [
        { translateX: from.x * away },
        { translateY: from.y * away },
        { scale: 1 + (from.scale - 1) * away },
      ],
    };
  });
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: open.get() * interpolate(pull.get(), [0, height / 2], [1, 0.2], 'clamp'),
  }));
  const chromeStyle = useAnimatedStyle(() => ({
    opacity: open.get() * interpolate(pull.get(), [0, CLOSING_PULL / 2], [1, 0], 'clamp'),
  }));

  return { close, followPull, pagerStyle, backdropStyle, chromeStyle };
}
