import type { Area, Position } from '@nightlife/contract';
import { sql } from 'drizzle-orm';
import type { Operand } from './database/statement';
import { invalidField } from './refusal';

type SqlPosition = Record<keyof Position, Operand<number>>;

/** The area of a query that has `areaFields`, or null if it names no position. */
export function areaOf({ lat, lng, radiusKm }: Partial<Position> & { radiusKm: number }) {
  if (lat !== undefined && lng !== undefined) return { lat, lng, radiusKm } satisfies Area;
  if (lat === undefined && lng === undefined) return null;
  throw invalidField(lat === undefined ? 'lat' : 'lng', 'required', 'Give both lat and lng.');
}

/** A point in three dimensions, which has no seam at the date line or the poles. */
export const earthPoint = ({ lat, lng }: SqlPosition) =>
  sql`ll_to_earth(${lat}::float8, ${lng}::float8)`;
