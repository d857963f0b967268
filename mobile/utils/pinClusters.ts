import type { Position, VenuePin } from '@nightlife/contract';
import Supercluster from 'supercluster';

export interface PinGroup extends Position {
  key: string;
  /** One for a lone venue. */
  pins: VenuePin[];
  /** The zoom level at which a cluster comes apart. */
  partsAtZoom: number;
}

/** Room for a pin and its name, in points. */
const PIN_ROOM = 52;
const DEEPEST_ZOOM = 20;

/** Gives the pins as they group at a whole zoom level. */
export function clusterPins(pins: VenuePin[]): (zoom: number) => PinGroup[] {
  const index = new Supercluster<VenuePin>({
    radius: PIN_ROOM,
    extent: 256,
    maxZoom: DEEPEST_ZOOM,
  }).load(
    pins.map((pin) => ({
      type: 'Feature',
      properties: pin,
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    })),
  );
  return (zoom) =>
    index.getClusters([-180, -90, 180, 90], zoom).map(({ properties, geometry }) => {
      if (!('cluster' in properties)) {
        const { id, lat, lng } = properties;
        return { key: id, lat, lng, pins: [properties], partsAtZoom: Infinity };
      }
      const [lng = 0, lat = 0] = geometry.coordinates;
      const id = properties.cluster_id;
      return {
        key: `cluster ${id} of ${properties.point_count}`,
        lat,
        lng,
        pins: index.getLeaves(id, Infinity).map((leaf) => leaf.properties),
        partsAtZoom: index.getClusterExpansionZoom(id),
      };
    });
}
