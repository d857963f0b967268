import { DateTime } from 'luxon';

/** A night runs from 06:00 to 06:00 venue time and bears the date on which it began. */
export const NIGHT_STARTS_AT_HOUR = 6;

/** A night's date, `YYYY-MM-DD`. */
export type Night = string;

const DATE_FORMAT = 'yyyy-MM-dd';

export function nightOf(instant: Date, timeZone: string): Night {
  const local = DateTime.fromJSDate(instant, { zone: timeZone });
  const began = local.hour < NIGHT_STARTS_AT_HOUR ? local.minus({ days: 1 }) : local;
  return began.toFormat(DATE_FORMAT, { locale: 'en-US' });
}

export function addNights(night: Night, count: number): Night {
  return DateTime.fromISO(night, { zone: 'utc' })
    .plus({ days: count })
    .toFormat(DATE_FORMAT, { locale: 'en-US' });
}

export function nightBounds(night: Night, timeZone: string): { start: Date; end: Date } {
  const startOf = (date: Night) =>
    DateTime.fromISO(date, { zone: timeZone }).set({ hour: NIGHT_STARTS_AT_HOUR }).toJSDate();
  return { start: startOf(night), end: startOf(addNights(night, 1)) };
}

/** The Friday, Saturday and Sunday nights of the weekend under way, or else of the next one. */
export function weekendOf(night: Night): { first: Night; last: Night } {
  const FRIDAY = 5;
  const first = addNights(night, FRIDAY - DateTime.fromISO(night, { zone: 'utc' }).weekday);
  return { first, last: addNights(first, 2) };
}
