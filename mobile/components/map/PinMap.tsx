import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui';
import type { CanvasProps } from './mapTypes';
import { MapCanvas } from './MapCanvas';
import { MapControls, MapFrame } from './MapFrame';

type Props = ComponentProps<typeof MapControls> & Pick<CanvasProps, 'origin'>;

const PIN = 44;

/** The pin stays in the middle while the map is dragged under it, clear of the finger. */
export function PinMap({ origin, ...controls }: Props) {
  const { camera, onCameraChange } = controls;
  return (
    <MapFrame style={styles.fill}>
      {(size) => (
        <>
          <MapCanvas {...{ camera, onCameraChange, origin, size }} markers={[]} />
          <View style={styles.pin}>
            <Icon name="location" size={PIN} />
          </View>
          <MapControls {...controls} />
        </>
      )}
    </MapFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pin: {
    position: 'absolute',
    top: '50%',
    left: '50%',
    marginTop: -PIN,
    marginLeft: -PIN / 2,
    pointerEvents: 'none',
  },
});
