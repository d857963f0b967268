import type { Area, Position } from '@nightlife/contract';
import { invalidField } from './refusal';

/** The area of a query that has `areaFields`, or null if it names no position. */
export function areaOf({ lat, lng, radiusKm }: Partial<Position> & { radiusKm: number }) {
  if (lat !== undefined && lng !== undefined) return { lat, lng, radiusKm } satisfies Area;
  if (lat === undefined && lng === undefined) return null;
  throw invalidField(lat === undefined ? 'lat' : 'lng', 'required', 'Give both lat and lng.');
}
