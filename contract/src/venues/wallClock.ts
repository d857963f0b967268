import { IANAZone } from 'luxon';

// Hours are worked out in wall minutes: what a venue's own clock reads, as minutes since 1970.

export const MINUTES_A_DAY = 24 * 60;
const MINUTE_MS = 60_000;

/** Clocks change only on a quarter of an hour, and go back by an hour at most. */
const QUARTER = 15;
const QUARTERS_BACK = [0, 1, 2, 3];

const MAX_REMEMBERED = 2000;

/** The venues of one list ask the same few questions, and `Intl` and `Date` answer slowly. */
function remembered<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const known = new Map<Key, Value>();
  return (key) => {
    let value = known.get(key);
    if (value === undefined) {
      if (known.size >= MAX_REMEMBERED) known.clear();
      known.set(key, (value = compute(key)));
    }
    return value;
  };
}

const offsetsIn = remembered((timeZone: string) =>
  remembered((quarter: number) => IANAZone.create(timeZone).offset(quarter * QUARTER * MINUTE_MS)),
);

const offsetAt = (utcMinute: number, timeZone: string) =>
  offsetsIn(timeZone)(Math.floor(utcMinute / QUARTER));

const isoOfMinute = remembered((minute: number) => new Date(minute * MINUTE_MS).toISOString());

/** This minute, and each recent one after which clocks could have gone back, in UTC. */
export function minutesToRead(instant: Date): number[] {
  const minute = Math.floor(instant.getTime() / MINUTE_MS);
  const quarterStart = Math.floor(minute / QUARTER) * QUARTER;
  return [minute, ...QUARTERS_BACK.map((count) => quarterStart - count * QUARTER - 1)];
}

/**
 * The latest minute that the zone's clocks have shown. It stands still through a repeated hour, so
 * a venue that has closed does not open again when the clocks go back.
 */
export const wallMinuteAt = (instant: Date, timeZone: string) =>
  Math.max(...minutesToRead(instant).map((minute) => minute + offsetAt(minute, timeZone)));

/** When the zone's clocks first reach or jump past a wall minute. */
export function instantOfWallMinute(wallMinute: number, timeZone: string): string {
  const offsetNear = (days: number) => offsetAt(wallMinute + days * MINUTES_A_DAY, timeZone);
  let minute = wallMinute - Math.max(offsetNear(-1), offsetNear(1));
  while (minute + offsetAt(minute, timeZone) < wallMinute) minute += 1;
  return isoOfMinute(minute);
}

export const dayOfDate = (date: string) => Date.parse(date) / MINUTE_MS / MINUTES_A_DAY;

export const dateOfDay = (day: number) => isoOfMinute(day * MINUTES_A_DAY).slice(0, 10);
