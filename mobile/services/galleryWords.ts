import type { GalleryOutline, PastEvent } from '@nightlife/contract';
import { FileFault } from '@/services/device/mediaFiles.types';
import { errorMessage } from '@/services/errorMessages';
import { formatDate, formatInstant } from '@/services/format';
import { i18n } from '@/services/i18n';
import { joinFacts } from '@/services/venueWords';

const HOUR = 3_600_000;

/** Sound checks and queues are shot before the doors open. */
const HOURS_BEFORE = 6;

/** 240 photos · 3 videos */
export function describeCounts({
  mediaCount,
  videoCount,
}: Pick<PastEvent, 'mediaCount' | 'videoCount'>) {
  if (!mediaCount) return i18n.t('gallery.past.noMedia');
  const photoCount = mediaCount - videoCount;
  return joinFacts(
    photoCount > 0 && i18n.t('gallery.photoCount', { count: photoCount }),
    videoCount > 0 && i18n.t('gallery.videoCount', { count: videoCount }),
  );
}

/** 11 PM, with its `day` when that is not the event's own night or the morning after. */
export function wordHour(hour: string, { startsAt, timeZone }: GalleryOutline) {
  const sinceStart = Date.parse(hour) - Date.parse(startsAt);
  const thatNight = sinceStart > -HOURS_BEFORE * HOUR && sinceStart < (23 - HOURS_BEFORE) * HOUR;
  const time = formatInstant(hour, { hour: 'numeric', timeZone });
  if (thatNight) return { time, full: time };
  const day = formatInstant(hour, { day: 'numeric', month: 'short', timeZone });
  return { time, day, full: joinFacts(formatDate(hour, timeZone), time) };
}

export function describeUploads({
  added,
  duplicates,
  failed,
}: Record<'added' | 'duplicates' | 'failed', number>): string {
  return joinFacts(
    i18n.t('gallery.upload.added', { count: added }),
    duplicates > 0 && i18n.t('gallery.upload.duplicates', { count: duplicates }),
    failed > 0 && i18n.t('gallery.upload.failures', { count: failed }),
  );
}

export const describeItemFault = (error: unknown) =>
  error instanceof FileFault
    ? i18n.t(`gallery.save.problems.${error.problem}`)
    : errorMessage(error);
