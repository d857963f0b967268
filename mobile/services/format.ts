import { getCalendars, getLocales } from 'expo-localization';
import { i18n } from './i18n';

type Instant = Date | string;

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

export const deviceLocale = getLocales()[0].languageTag;
export const deviceRegion = getLocales()[0].regionCode;
export const deviceTimeZone = () => getCalendars()[0].timeZone ?? 'UTC';

// Making a formatter costs far more than using one, and lists format on every row.
const dateFormats = new Map<string, Intl.DateTimeFormat>();

/** In the phone's locale, and in its time zone unless `options` names one. */
export function formatInstant(instant: Instant, options: Intl.DateTimeFormatOptions): string {
  const key = JSON.stringify(options);
  const format = dateFormats.get(key) ?? new Intl.DateTimeFormat(deviceLocale, options);
  dateFormats.set(key, format);
  return format.format(new Date(instant));
}

/** 10:30 PM, or 22:30 */
export const formatTime = (instant: Instant, timeZone?: string) =>
  formatInstant(instant, { timeStyle: 'short', timeZone });

/** Fri, Jan 8 */
export const formatDay = (instant: Instant, timeZone?: string) =>
  formatInstant(instant, { weekday: 'short', day: 'numeric', month: 'short', timeZone });

/** Jan 8, 2027 */
export const formatDate = (instant: Instant, timeZone?: string) =>
  formatInstant(instant, { day: 'numeric', month: 'short', year: 'numeric', timeZone });

/** Fri, Jan 8 · 10:30 PM */
export const formatDateTime = (instant: Instant, timeZone?: string) =>
  i18n.t('common.time.dateAndTime', {
    date: formatDay(instant, timeZone),
    time: formatTime(instant, timeZone),
  });

/** A calendar date with no zone, `YYYY-MM-DD`, as Fri, Jan 8 */
export const formatNight = (date: string) => formatDay(`${date}T00:00:00Z`, 'UTC');

/** A time of day with no zone, `HH:mm`, as 10:30 PM */
export const formatClockTime = (time: string) => formatTime(`2000-01-01T${time}:00Z`, 'UTC');

/** now, 5m, 3h, 2d, then the date */
export function formatAgo(instant: Instant, now: Date): string {
  const elapsed = now.getTime() - new Date(instant).getTime();
  if (elapsed < MINUTE) return i18n.t('common.time.now');
  if (elapsed < HOUR) return i18n.t('common.time.minutes', { count: Math.floor(elapsed / MINUTE) });
  if (elapsed < DAY) return i18n.t('common.time.hours', { count: Math.floor(elapsed / HOUR) });
  if (elapsed < 7 * DAY) return i18n.t('common.time.days', { count: Math.floor(elapsed / DAY) });
  return formatDate(instant);
}

/** 45m, 2h 5m, 3d; rounded up to the minute, so time left never reads as none. */
export function formatSpan(ms: number): string {
  const total = Math.max(0, Math.ceil(ms / MINUTE));
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  if (hours >= 24) return i18n.t('common.time.days', { count: Math.floor(hours / 24) });
  if (hours === 0) return i18n.t('common.time.minutes', { count: minutes });
  if (minutes === 0) return i18n.t('common.time.hours', { count: hours });
  return i18n.t('common.time.hoursMinutes', { hours, minutes });
}

/** 1:05, for a clip's length or a countdown */
export function formatDuration(ms: number): string {
  const seconds = Math.max(0, Math.round(ms / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

let numberFormat: Intl.NumberFormat | undefined;

/** 999, 1.2K, 34K, 1.2M; rounded down. Hermes on iOS has no compact notation. */
export function formatCount(count: number): string {
  numberFormat ??= new Intl.NumberFormat(deviceLocale);
  if (count < 1000) return numberFormat.format(count);
  const [unit, size] = count < 1e6 ? (['thousands', 1e3] as const) : (['millions', 1e6] as const);
  const value = count < 10 * size ? Math.floor(count / (size / 10)) / 10 : Math.floor(count / size);
  return i18n.t(`common.count.${unit}`, { value: numberFormat.format(value) });
}
