import {
  limits,
  type GalleryItem,
  type GalleryOutline,
  type GallerySpan,
  type Media,
  type PastEvent,
} from '@nightlife/contract';
import { queryOptions } from '@tanstack/react-query';
import { api } from '@/services/api';
import { evictImages } from '@/services/device/imageCache';
import { patchEntity, removeEntity } from './entities';
import { queryClient } from './queryClient';

export const galleryKeys = {
  pastEvents: ['pastEvents'] as const,
  removalRequests: ['removalRequests'] as const,
  item: (id: string) => ['galleryItem', id] as const,
  outline: (eventId: string) => ['gallery', eventId, 'outline'] as const,
  spans: (eventId: string) => ['gallery', eventId, 'span'] as const,
};

/** About half of the room for offline copies, so that a long scroll cannot push the feed out. */
const MOST_ITEMS_CACHED = 750;

function dropOldSpans() {
  const newestFirst = queryClient
    .getQueryCache()
    .findAll({ queryKey: ['gallery'], predicate: ({ queryKey }) => queryKey[2] === 'span' })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  let room = MOST_ITEMS_CACHED;
  for (const query of newestFirst) {
    room -= (query.state.data as GalleryItem[] | undefined)?.length ?? 0;
    const inUse = query.getObserversCount() > 0 || query.state.fetchStatus !== 'idle';
    if (room < 0 && !inUse) queryClient.getQueryCache().remove(query);
  }
}

export const spanQuery = (eventId: string, { cursor, until }: GallerySpan, kind?: Media['kind']) =>
  queryOptions({
    queryKey: [...galleryKeys.spans(eventId), until, cursor, kind ?? 'all'],
    async queryFn({ signal }) {
      const query = { cursor: cursor ?? undefined, until, kind, limit: limits.maxPage };
      const { items } = await api.listGallery({ params: { id: eventId }, query, signal });
      dropOldSpans();
      return items;
    },
  });

/** The counts, covers and requests that an addition or a removal changes. */
export async function refreshGallery(eventId: string): Promise<void> {
  const keys = [galleryKeys.outline(eventId), galleryKeys.pastEvents, galleryKeys.removalRequests];
  await Promise.all(keys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

function spanEndsHolding({ id, eventId }: GalleryItem) {
  return queryClient
    .getQueriesData<GalleryItem[]>({ queryKey: galleryKeys.spans(eventId) })
    .filter(([, items]) => items?.some((item) => item.id === id))
    .map(([queryKey]) => queryKey[galleryKeys.spans(eventId).length]);
}

/** Takes a hidden, reported or deleted item out of every list, count, cover and stored picture. */
export function forgetItem(item: GalleryItem): void {
  const videos = item.kind === 'video' ? 1 : 0;
  const lessOne = <Counts extends Pick<PastEvent, 'mediaCount' | 'videoCount'>>(
    counts: Counts,
  ) => ({
    ...counts,
    mediaCount: Math.max(0, counts.mediaCount - 1),
    videoCount: Math.max(0, counts.videoCount - videos),
  });
  const ends = spanEndsHolding(item);
  const spanWithout = (span: GallerySpan) => ({
    ...span,
    photoCount: span.photoCount - (1 - videos),
    videoCount: span.videoCount - videos,
  });
  queryClient.setQueryData<GalleryOutline>(
    galleryKeys.outline(item.eventId),
    (outline) =>
      outline && {
        ...lessOne(outline),
        spans: outline.spans.map((span) => (ends.includes(span.until) ? spanWithout(span) : span)),
      },
  );
  patchEntity<PastEvent>({ id: item.eventId, has: 'galleryUrl' }, lessOne);
  removeEntity(item.id);
  evictImages([item.thumbUrl, item.displayUrl, item.url]).catch(() => undefined);
}
