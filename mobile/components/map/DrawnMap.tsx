import { useRef } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';
import { Touchable } from '@/components/ui';
import { useMapGestures } from '@/hooks/map/useMapGestures';
import { themedStyles } from '@/hooks/theme';
import { project } from '@/utils/mapCamera';
import { MapGround } from './MapGround';
import type { CanvasProps } from './mapTypes';

/** The square in which a marker is centred. */
const SLOT = 120;

/** Keeps a browser from scrolling or zooming the page in place of the map. */
const ownsTouches = Platform.select({
  web: { touchAction: 'none', userSelect: 'none', cursor: 'grab' } as unknown as ViewStyle,
});

/** A map that needs no tiles and no key: true positions over distance rings. */
export function DrawnMap(props: CanvasProps) {
  const { camera, size, markers, onCameraChange } = props;
  const styles = useStyles();
  const frame = useRef<View>(null);
  const { handlers, locateAt } = useMapGestures(camera, size, (moved) => onCameraChange?.(moved));
  const measure = () => frame.current?.measureInWindow((x, y) => locateAt({ x, y }));

  return (
    <View
      ref={frame}
      testID="drawn-map"
      {...(onCameraChange && { ...handlers, onResponderGrant: measure })}
      style={[styles.map, onCameraChange ? ownsTouches : styles.inert]}
    >
      <View style={styles.inert}>
        <MapGround {...props} />
      </View>
      {markers.map(({ key, view, label, selected, onPress, ...position }) => {
        const { x, y } = project(camera, position);
        if (Math.abs(x) > (size.width + SLOT) / 2 || Math.abs(y) > (size.height + SLOT) / 2) {
          return null;
        }
        const transform = [{ translateX: x }, { translateY: y }];
        return (
          <View key={key} style={[styles.slot, selected && styles.onTop, { transform }]}>
            {onPress ? (
              <Touchable label={label} selected={selected} haptic="select" onPress={onPress}>
                <View style={styles.inert}>{view}</View>
              </Touchable>
            ) : (
              <View accessible role="img" aria-label={label} style={styles.inert}>
                {view}
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors, scheme }) => ({
  map: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    backgroundColor: scheme === 'dark' ? colors.page : colors.accentSoft,
  },
  inert: { pointerEvents: 'none' },
  slot: {
    position: 'absolute',
    top: '50%',
    left: '50%',
    width: SLOT,
    height: SLOT,
    margin: -SLOT / 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  onTop: { zIndex: 1 },
}));
