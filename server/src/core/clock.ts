export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const after = (instant: Date, milliseconds: number) =>
  new Date(instant.getTime() + milliseconds);

export const before = (instant: Date, milliseconds: number) => after(instant, -milliseconds);

export interface Clock {
  now(): Date;
  /** Stops the clock at an instant. Only the stand-in, the demo's seeding and tests do. */
  stopAt(instant: Date): void;
}

export function createClock(): Clock {
  let stoppedAt: Date | undefined;
  return {
    now: () => stoppedAt ?? new Date(),
    stopAt: (instant) => {
      stoppedAt = instant;
    },
  };
}
