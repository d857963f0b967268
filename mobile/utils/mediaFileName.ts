import type { GalleryItem, GalleryOutline } from '@nightlife/contract';
import { DateTime } from 'luxon';

/** Short enough for any file system, at four bytes each. */
const TITLE_CHARACTERS = 40;

/** Such as `Afterglow-2027-03-05-231042-9f3c.jpg`; the last part tells a burst's shots apart. */
export function mediaFileName(
  { id, kind, takenAt }: Pick<GalleryItem, 'id' | 'kind' | 'takenAt'>,
  { title, timeZone }: Pick<GalleryOutline, 'title' | 'timeZone'>,
): string {
  const start = [...title].slice(0, TITLE_CHARACTERS).join('');
  const words = start.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? ['Nightlife'];
  const time = DateTime.fromISO(takenAt, { zone: timeZone, locale: 'en-US' });
  const stem = [...words, time.toFormat('yyyy-MM-dd-HHmmss'), id.slice(0, 4)].join('-');
  return `${stem}.${kind === 'video' ? 'mp4' : 'jpg'}`;
}
