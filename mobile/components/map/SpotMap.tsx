import { kmBetween, type Venue } from '@nightlife/contract';
import { StyleSheet } from 'react-native';
import { useAppSelector } from '@/store';
import { cameraAt, project } from '@/utils/mapCamera';
import { MapCanvas } from './MapCanvas';
import { MapFrame } from './MapFrame';
import { VenueMarker, youMarker } from './markers';

const STREET_LEVEL = 0.004;
const WALKABLE_KM = 3;
const MARGIN = 28;

/** A still map of one venue, drawn back far enough to show you too if you are near. */
export function SpotMap({ venue }: { venue: Venue }) {
  const fix = useAppSelector((state) => state.area.fix);
  const you = fix && kmBetween(fix, venue) <= WALKABLE_KM ? fix : null;
  const { id, name, lat, lng } = venue;
  const view = <VenueMarker name={name} thumbUrl={venue.cover?.thumbUrl} selected />;
  const km = project({ lat, lng, kmPerPoint: 1 }, you ?? venue);
  return (
    <MapFrame style={styles.fill}>
      {(size) => (
        <MapCanvas
          size={size}
          camera={cameraAt(
            venue,
            Math.max(
              STREET_LEVEL,
              Math.abs(km.x) / (size.width / 2 - MARGIN),
              Math.abs(km.y) / (size.height / 2 - MARGIN),
            ),
          )}
          origin={{ lat, lng }}
          lights={[venue]}
          markers={[...(you ? [youMarker(you)] : []), { key: id, lat, lng, label: name, view }]}
        />
      )}
    </MapFrame>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
