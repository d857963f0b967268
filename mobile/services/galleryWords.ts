import type { PastEvent } from '@nightlife/contract';
import { i18n } from '@/services/i18n';
import { joinFacts } from '@/services/venueWords';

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
