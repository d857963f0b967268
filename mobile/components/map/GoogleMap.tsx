import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker, PROVIDER_GOOGLE, type Region } from 'react-native-maps';
import { useReducedMotion, useTheme } from '@/hooks/theme';
import { cameraOf, regionOf, type Camera } from '@/utils/mapCamera';
import type { CanvasProps, MapMarker } from './mapTypes';

const GLIDE_MS = 300;

/** Google draws a marker from a snapshot, and retaking it is dear. This lets a photo arrive first. */
const SNAPSHOT_MS = 2000;

const NO_OTHER_BUSINESSES = [{ featureType: 'poi.business', stylers: [{ visibility: 'off' }] }];

export function GoogleMap(props: CanvasProps) {
  const { camera, markers, origin, onCameraChange, coveredBelow = 0 } = props;
  // Padded at both ends, the map keeps its centre, and fits a region into what is left.
  const size = useMemo(
    () => ({ ...props.size, height: Math.max(1, props.size.height - 2 * coveredBelow) }),
    [props.size, coveredBelow],
  );
  const { colors, scheme } = useTheme();
  const reducedMotion = useReducedMotion();
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  const shown = useRef<Camera>(camera);
  const movable = !!onCameraChange;

  useEffect(() => {
    const { lat, lng, kmPerPoint } = shown.current;
    if (!ready || (camera.lat === lat && camera.lng === lng && camera.kmPerPoint === kmPerPoint)) {
      return;
    }
    shown.current = camera;
    map.current?.animateToRegion(regionOf(camera, size), reducedMotion ? 1 : GLIDE_MS);
  }, [camera, size, ready, reducedMotion]);

  function settle(region: Region, { isGesture }: { isGesture?: boolean }) {
    if (!isGesture) return;
    shown.current = cameraOf(region, size);
    onCameraChange?.(shown.current);
  }

  return (
    <View style={[StyleSheet.absoluteFill, !movable && styles.inert]}>
      <MapView
        ref={map}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        initialRegion={regionOf(camera, size)}
        onMapReady={() => setReady(true)}
        onRegionChangeComplete={settle}
        // Android crashes on padding that is set before the map is ready.
        mapPadding={
          ready ? { top: coveredBelow, bottom: coveredBelow, left: 0, right: 0 } : undefined
        }
        userInterfaceStyle={scheme}
        customMapStyle={NO_OTHER_BUSINESSES}
        scrollEnabled={movable}
        zoomEnabled={movable}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
      >
        {!!origin.radiusKm && (
          <Circle
            center={{ latitude: origin.lat, longitude: origin.lng }}
            radius={origin.radiusKm * 1000}
            strokeColor={colors.accent}
            strokeWidth={2}
          />
        )}
        {markers.map((marker) => (
          <GoogleMarker key={`${marker.key} ${marker.label} ${marker.selected}`} marker={marker} />
        ))}
      </MapView>
    </View>
  );
}

function GoogleMarker({ marker }: { marker: MapMarker }) {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(setSettled, SNAPSHOT_MS, true);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker
      coordinate={{ latitude: marker.lat, longitude: marker.lng }}
      anchor={{ x: 0.5, y: 0.5 }}
      zIndex={marker.selected ? 1 : 0}
      tracksViewChanges={!settled}
      accessibilityLabel={marker.label}
      onPress={marker.onPress}
    >
      {marker.view}
    </Marker>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
