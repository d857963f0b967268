import { DateTime } from 'luxon';
import type { FieldProps } from './Field';

export type DateTimeMode = 'datetime' | 'date' | 'time';

export interface DateTimeFieldProps extends FieldProps {
  mode?: DateTimeMode;
  /** An ISO instant, `YYYY-MM-DD` or `HH:mm`, by mode; empty until one is chosen. */
  value: string | null | undefined;
  onChange: (value: string) => void;
  /** The zone in which an instant is shown and chosen; the phone's unless given. */
  timeZone?: string;
  /** The earliest choice, in the same form as the value. */
  min?: string;
}

const WALL_FORMATS = { datetime: "yyyy-MM-dd'T'HH:mm", date: 'yyyy-MM-dd', time: 'HH:mm' };

/** A date or a time of day belongs to no zone; UTC keeps clock changes out of it. */
export const zoneFor = (mode: DateTimeMode, timeZone: string) =>
  mode === 'datetime' ? timeZone : 'UTC';

export const readValue = (value: string, zone: string) => DateTime.fromISO(value, { zone });

export const toWallClock = (moment: DateTime, mode: DateTimeMode) =>
  moment.toFormat(WALL_FORMATS[mode], { locale: 'en-US' });

export function toValue(moment: DateTime, mode: DateTimeMode): string {
  if (!moment.isValid) return '';
  return mode === 'datetime'
    ? moment.startOf('minute').toJSDate().toISOString()
    : toWallClock(moment, mode);
}
