import type { Position } from '../fields';

export const EARTH_RADIUS_KM = 6371.0088;

const toRadians = (degrees: number) => (degrees * Math.PI) / 180;

/** Kilometres from the Earth's centre, which has no seam at the date line or the poles. */
export function spacePoint({ lat, lng }: Position): [number, number, number] {
  const ring = EARTH_RADIUS_KM * Math.cos(toRadians(lat));
  return [
    ring * Math.cos(toRadians(lng)),
    ring * Math.sin(toRadians(lng)),
    EARTH_RADIUS_KM * Math.sin(toRadians(lat)),
  ];
}

/** The straight line through the Earth between two places this far apart on its surface. */
export const chordOfArc = (km: number) =>
  2 * EARTH_RADIUS_KM * Math.sin(km / (2 * EARTH_RADIUS_KM));

export const arcOfChord = (km: number) =>
  2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, km / (2 * EARTH_RADIUS_KM)));

export function kmBetween(from: Position, to: Position): number {
  const [a, b] = [spacePoint(from), spacePoint(to)];
  return arcOfChord(Math.hypot(a[0] - b[0], a[1] - b[1], a[2] - b[2]));
}
