import type { Area, Position } from '@nightlife/contract';

// The globe is cut into rows 0.1° tall, and each row into cells about as wide as they are tall:
// at most 11.2 km a side, so 16 km corner to corner.

const ROWS = 1800;
const MAX_COLUMNS = 3600;

/** The polar radius: the smallest, so that a circle errs on the wide side. */
const EARTH_RADIUS_KM = 6357;

const radians = (degrees: number) => (degrees * Math.PI) / 180;
const degrees = (angle: number) => (angle * 180) / Math.PI;
const clamp = (value: number, low: number, high: number) => Math.min(high, Math.max(low, value));

const rowOf = (lat: number) => clamp(Math.floor((lat + 90) * 10), 0, ROWS - 1);
const southEdgeOf = (row: number) => row / 10 - 90;

function columnsIn(row: number): number {
  const widestLat = clamp(0, southEdgeOf(row), southEdgeOf(row + 1));
  return Math.ceil(MAX_COLUMNS * Math.cos(radians(widestLat)));
}

const columnOf = (lng: number, columns: number) => Math.floor(((lng + 180) / 360) * columns);

const cellAt = (row: number, column: number, columns: number) =>
  row * MAX_COLUMNS + ((column + columns) % columns);

export function cellOf({ lat, lng }: Position): number {
  const row = rowOf(lat);
  const columns = columnsIn(row);
  return cellAt(row, columnOf(lng, columns), columns);
}

/** How far east and west of its centre, in degrees, a circle reaches within one row. */
function reachIn(row: number, centreLat: number, radius: number): number {
  const centre = radians(centreLat);
  const widest = Math.asin(clamp(Math.sin(centre) / Math.cos(radius), -1, 1));
  const lat = clamp(widest, radians(southEdgeOf(row)), radians(southEdgeOf(row + 1)));
  const cosine =
    (Math.cos(radius) - Math.sin(centre) * Math.sin(lat)) / (Math.cos(centre) * Math.cos(lat));
  return degrees(Math.acos(clamp(cosine, -1, 1)));
}

/** Every cell that the area touches; none without an area. */
export function cellsOf(area: Area | null): number[] {
  if (!area) return [];
  const radius = area.radiusKm / EARTH_RADIUS_KM;
  const cells = new Set<number>();
  const lastRow = rowOf(area.lat + degrees(radius));
  for (let row = rowOf(area.lat - degrees(radius)); row <= lastRow; row += 1) {
    const columns = columnsIn(row);
    const reach = reachIn(row, area.lat, radius);
    const last = columnOf(area.lng + reach, columns);
    for (let column = columnOf(area.lng - reach, columns); column <= last; column += 1) {
      cells.add(cellAt(row, column, columns));
    }
  }
  return [...cells];
}
