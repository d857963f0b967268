import { DateTime } from 'luxon';
import { limits } from '../limits';

/** Someone born on 29 February comes of age on 1 March. */
export function isOfAge(dob: string, now: Date, timeZone: string): boolean {
  const today = DateTime.fromJSDate(now, { zone: timeZone }).toISODate() ?? '';
  const comingOfAge = `${Number(dob.slice(0, 4)) + limits.minimumAge}${dob.slice(4)}`;
  return comingOfAge <= today;
}
