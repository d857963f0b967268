import type { VenueDetail } from '@nightlife/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from '@/services/api';
import { patchEntity, queryClient } from '@/services/cache';
import { queueWish } from '@/services/cache/wishQueue';
import { showError } from '@/services/errorMessages';
import { i18n } from '@/services/i18n';
import { showToast } from '@/services/overlays';
import { profileOnly, refreshCounts } from './useVenue';

const promptKey = ['ratingPrompt'];

function withRating(venue: VenueDetail, rating: number | null): VenueDetail {
  const ratingSpread = venue.ratingSpread.map(
    (count, index) =>
      count + Number(index + 1 === rating) - Number(index + 1 === venue.viewer.rating),
  );
  const ratingCount = ratingSpread.reduce((sum, count) => sum + count, 0);
  const total = ratingSpread.reduce((sum, count, index) => sum + count * (index + 1), 0);
  const ratingAvg = ratingCount && total / ratingCount;
  return { ...venue, ratingSpread, ratingCount, ratingAvg, viewer: { ...venue.viewer, rating } };
}

async function sendRating(id: string, stars: number | null) {
  const params = { id };
  await (stars ? api.rateVenue({ params, body: { stars } }) : api.unrateVenue({ params }));
  void queryClient.invalidateQueries({ queryKey: promptKey });
}

/** Gives a function that sets the viewer's stars, or removes them with null. */
export function useRating({ id, viewer }: VenueDetail) {
  return (wanted: number | null) =>
    void queueWish({
      key: `rating:${id}`,
      current: viewer.rating,
      wanted,
      show: (stars) =>
        patchEntity<VenueDetail>(profileOnly(id), (venue) => withRating(venue, stars), {
          repeatable: true,
        }),
      send: (stars) => sendRating(id, stars),
    }).then((saved) => saved && void refreshCounts(id), showError);
}

/** The venue from a recent night out to ask about, and the answer: stars, or null to decline. */
export function useRatingPrompt() {
  const { data } = useQuery({
    queryKey: promptKey,
    queryFn: ({ signal }) => api.getRatingPrompt({ signal }),
    meta: { persist: false },
  });
  const answer = useMutation({
    mutationFn: ({ id, stars }: { id: string; stars: number | null }) =>
      stars ? sendRating(id, stars) : api.dismissRatingPrompt({ params: { id } }),
    onSuccess(_, { id, stars }) {
      if (stars) showToast(i18n.t('venues.rating.thanks'));
      void refreshCounts(id);
      return queryClient.invalidateQueries({ queryKey: promptKey });
    },
    onError: showError,
  });
  return { venue: data?.venue, answer };
}
