import readExif from 'exif-reader';
import { DateTime } from 'luxon';

const UTC_OFFSET = /^[+-](0\d|1[0-4]):[0-5]\d$/;

/** A camera whose clock was never set writes a zero date, or the start of some epoch. */
export const isPlausible = (date: unknown): date is Date =>
  date instanceof Date && date.getUTCFullYear() > 1980 && date.getUTCFullYear() < 2200;

function tagsOf(exif: Buffer) {
  try {
    return readExif(exif).Photo;
  } catch {
    return undefined;
  }
}

/** ISO 8601, with an offset only if the camera wrote one. Unreadable tags never fail a photo. */
export function captureTimeOf(exif: Buffer | undefined): string | null {
  const tags = exif && tagsOf(exif);
  // The reader gives the camera's wall clock as if it were UTC.
  const wallClock = [tags?.DateTimeOriginal, tags?.DateTimeDigitized].find(isPlausible);
  if (!wallClock) return null;
  // Fractions keep the frames of a burst in order.
  const fraction = /^\d{1,3}/.exec(String(tags?.SubSecTimeOriginal))?.[0] ?? '';
  const offset = String(tags?.OffsetTimeOriginal).trim();
  const local = DateTime.fromJSDate(wallClock, { zone: 'utc' })
    .set({ millisecond: Number(fraction.padEnd(3, '0')) })
    .toISO({ includeOffset: false, suppressMilliseconds: true });
  return local && local + (UTC_OFFSET.test(offset) ? offset : '');
}
