import type { GalleryItem } from '@nightlife/contract';
import { skipToken, useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '@/services/api';
import { queryClient } from '@/services/cache';
import { galleryKeys, spanQuery } from '@/services/cache/galleries';
import { spansWithin, type GalleryLayout, type Stretch } from '@/utils/galleryLayout';

export function useGalleryOutline(eventId: string | undefined) {
  return useQuery({
    queryKey: galleryKeys.outline(eventId ?? ''),
    queryFn: eventId
      ? ({ signal }) => api.getGalleryOutline({ params: { id: eventId }, signal })
      : skipToken,
    // Its counts are how this phone learns of what was hidden on another.
    staleTime: 0,
  });
}

/** Never from a stored copy: a link must not show what has been hidden or removed since. */
export function useGalleryItem(id: string) {
  return useQuery({
    queryKey: galleryKeys.item(id),
    queryFn: ({ signal }) => api.getGalleryItem({ params: { id }, signal }),
    gcTime: 0,
    meta: { persist: false },
  });
}

export interface GalleryView {
  eventId: string;
  layout: GalleryLayout;
  /** When the outline behind the layout arrived. */
  outlinedAt: number;
}

const essentials = (results: UseQueryResult<GalleryItem[]>[]) =>
  results.map(({ data, dataUpdatedAt, isError }) => ({ data, dataUpdatedAt, isError }));

/**
 * Every place in the gallery, with the items of `stretch` filled in as they load. Where a span and
 * the outline disagree, the older is fetched again; an older span is withheld meanwhile, since it
 * may hold something that is now hidden.
 */
export function useGalleryItems({ eventId, layout, outlinedAt }: GalleryView, stretch: Stretch) {
  const wanted = spansWithin(layout, stretch);
  const queries = wanted.map(({ span }) => spanQuery(eventId, span, layout.kind));
  const results = useQueries({ queries, combine: essentials });

  const items = new Array<GalleryItem | undefined>(layout.total);
  let disagreedAt = 0;
  wanted.forEach(({ start, count }, index) => {
    const { data, dataUpdatedAt = 0 } = results[index] ?? {};
    if (!data) return;
    if (data.length !== count) disagreedAt = dataUpdatedAt;
    if (data.length !== count && dataUpdatedAt <= outlinedAt) return;
    data.slice(0, count).forEach((item, offset) => (items[start + offset] = item));
  });

  useEffect(() => {
    if (!disagreedAt) return;
    const older = disagreedAt > outlinedAt ? galleryKeys.outline : galleryKeys.spans;
    void queryClient.invalidateQueries({ queryKey: older(eventId) }, { cancelRefetch: false });
  }, [disagreedAt, outlinedAt, eventId]);

  return {
    items,
    failed: results.some(({ data, isError }) => isError && !data),
    retry: () => queryClient.invalidateQueries({ queryKey: galleryKeys.spans(eventId) }),
  };
}

/** All the items of whole spans, whether or not they are on screen. */
export async function loadStretch({ eventId, layout }: GalleryView, stretch: Stretch) {
  const loads = spansWithin(layout, stretch).map(({ span }) =>
    queryClient.fetchQuery({ ...spanQuery(eventId, span, layout.kind), networkMode: 'always' }),
  );
  return (await Promise.all(loads)).flat();
}
