import type { ViewToken } from '@shopify/flash-list';
import { spacing } from '@/constants/theme';
import { videoInView } from '@/hooks/feed/signals';
import { isPost, type FeedRow } from '@/utils/feedRows';

const hasVideo = (row: FeedRow) => isPost(row) && row.media[0]?.kind === 'video';

/** What every list of posts gives its PagedList. */
export const postListProps = {
  gap: spacing.section,
  skeleton: 'card' as const,
  // A card is recycled into one of its own build, so that only its words and pictures change.
  getItemType(row: FeedRow) {
    if (!isPost(row)) return row.id;
    if (row.gallery) return 'gallery';
    return hasVideo(row) ? 'video' : Math.min(2, row.media.length);
  },
  viewabilityConfig: { itemVisiblePercentThreshold: 60 },
  onViewableItemsChanged({ viewableItems }: { viewableItems: ViewToken<FeedRow>[] }) {
    videoInView.set(viewableItems.find(({ item }) => item && hasVideo(item))?.item.id ?? null);
  },
};
