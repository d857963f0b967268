import { useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { radii, shadows, sizes } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';
import { haptic } from '@/services/device/haptics';
import type { SliderProps } from './Slider.types';

const THUMB = 28;

export function Slider({ label, valueText, value, min, max, step = 1, onChange }: SliderProps) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const travel = Math.max(1, width - THUMB);
  const offset = ((value - min) / (max - min)) * travel;

  function moveTo(wanted: number) {
    const next = Math.min(max, Math.max(min, min + Math.round((wanted - min) / step) * step));
    if (next === value) return;
    haptic('select');
    onChange(next);
  }

  function follow({ nativeEvent }: GestureResponderEvent) {
    moveTo(min + ((nativeEvent.locationX - THUMB / 2) / travel) * (max - min));
    // On Android, answering true keeps a scroll view from taking the drag.
    return true;
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText ?? String(value)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        moveTo(value + (nativeEvent.actionName === 'increment' ? step : -step))
      }
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={follow}
      onResponderMove={follow}
      style={styles.target}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: offset + THUMB / 2 }]} />
      </View>
      <View style={[styles.thumb, { left: offset }]} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: { height: sizes.target, justifyContent: 'center', pointerEvents: 'box-only' },
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.divider },
  fill: { height: 6, borderRadius: radii.pill, backgroundColor: colors.ink },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    borderRadius: radii.pill,
    backgroundColor: colors.ink,
    ...shadows.capsule,
  },
}));
