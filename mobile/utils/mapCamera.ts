import { EARTH_RADIUS_KM, kmBetween, type Position } from '@nightlife/contract';

/** What a map shows: its centre, and how much ground one point of screen covers there. */
export interface Camera extends Position {
  kmPerPoint: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Points right of and below the map's centre. */
export interface Offset {
  x: number;
  y: number;
}

export const CLOSEST_KM_PER_POINT = 0.0005;
const FURTHEST_KM_PER_POINT = 0.5;
const RADIANS = Math.PI / 180;

const KM_A_DEGREE = EARTH_RADIUS_KM * RADIANS;

export const clamp = (value: number, min: number, max: number) =>
  Math.min(max, Math.max(min, value));

/** Distance and bearing from the centre are true, also across the date line and at the poles. */
export function project(camera: Camera, position: Position): Offset {
  const [from, to] = [camera.lat * RADIANS, position.lat * RADIANS];
  const across = (position.lng - camera.lng) * RADIANS;
  const bearing = Math.atan2(
    Math.sin(across) * Math.cos(to),
    Math.cos(from) * Math.sin(to) - Math.sin(from) * Math.cos(to) * Math.cos(across),
  );
  const points = kmBetween(camera, position) / camera.kmPerPoint;
  return { x: points * Math.sin(bearing), y: -points * Math.cos(bearing) };
}

export function unproject(camera: Camera, { x, y }: Offset): Position {
  const arc = (Math.hypot(x, y) * camera.kmPerPoint) / EARTH_RADIUS_KM;
  const bearing = Math.atan2(x, -y);
  const from = camera.lat * RADIANS;
  const north = Math.sin(arc) * Math.cos(bearing);
  const east = Math.sin(arc) * Math.sin(bearing);
  const up = Math.sin(from) * Math.cos(arc) + Math.cos(from) * north;
  const out = Math.cos(from) * Math.cos(arc) - Math.sin(from) * north;
  return {
    lat: Math.atan2(up, Math.hypot(out, east)) / RADIANS,
    lng: ((camera.lng + Math.atan2(east, out) / RADIANS + 540) % 360) - 180,
  };
}

export const cameraAt = ({ lat, lng }: Position, kmPerPoint: number): Camera => ({
  lat,
  lng,
  kmPerPoint: clamp(kmPerPoint, CLOSEST_KM_PER_POINT, FURTHEST_KM_PER_POINT),
});

const CENTRE = { x: 0, y: 0 };

/** Magnifies by `scale`, and carries the ground that was at `from` to `to`. */
export function moveCamera(camera: Camera, scale: number, from = CENTRE, to = from): Camera {
  const { kmPerPoint } = cameraAt(camera, camera.kmPerPoint / scale);
  const shrink = kmPerPoint / camera.kmPerPoint;
  const centre = unproject(camera, { x: from.x - to.x * shrink, y: from.y - to.y * shrink });
  return { ...centre, kmPerPoint };
}

/** The zoom level of a web map whose tiles are 256 points wide. */
export const zoomOf = ({ lat, kmPerPoint }: Camera) =>
  Math.log2((360 * KM_A_DEGREE * Math.cos(clamp(lat, -85, 85) * RADIANS)) / (256 * kmPerPoint));

export function regionOf({ lat, lng, kmPerPoint }: Camera, { width, height }: Size) {
  const degreesAPoint = kmPerPoint / KM_A_DEGREE;
  return {
    latitude: lat,
    longitude: lng,
    latitudeDelta: height * degreesAPoint,
    longitudeDelta: Math.min(180, (width * degreesAPoint) / Math.cos(lat * RADIANS)),
  };
}

export const cameraOf = (region: ReturnType<typeof regionOf>, { width }: Size): Camera => ({
  lat: region.latitude,
  lng: region.longitude,
  kmPerPoint: (region.longitudeDelta * KM_A_DEGREE * Math.cos(region.latitude * RADIANS)) / width,
});

/** The smallest of 1, 2, 5, 10, 20… (or 0.1, 0.2…) that is at least `value`. */
export function roundStep(value: number): number {
  const power = 10 ** Math.floor(Math.log10(value));
  return ([1, 2, 5].find((step) => step * power >= value) ?? 10) * power;
}
