import type { FeedFilter } from '@nightlife/contract';
import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TonightRow } from '@/components/events/TonightRow';
import { PlacePrompt } from '@/components/location/PlacePrompt';
import { openPlaceSheet } from '@/components/location/placeSheetState';
import { PagedList } from '@/components/ui';
import { RatingPrompt } from '@/components/venues/RatingPrompt';
import { VenueSuggestions } from '@/components/venues/VenueSuggestions';
import { spacing } from '@/constants/theme';
import { useFeed } from '@/hooks/feed/useFeed';
import { useLiveFeed } from '@/hooks/feed/useLiveFeed';
import { useSearchArea } from '@/hooks/location/useSearchArea';
import { useReducedMotion } from '@/hooks/theme';
import { queryClient } from '@/services/cache';
import { now } from '@/services/clock';
import { feedRows, isPost, withSuggestions, type FeedRow } from '@/utils/feedRows';
import { CaughtUp, FeedEnd, NearbyDivider } from './FeedMarkers';
import { LivePill } from './LivePill';
import { PostCard } from './PostCard';
import { postListProps } from './postListProps';

const emptyIcons = {
  all: 'moon-outline',
  following: 'heart-outline',
  nearby: 'navigate-outline',
  specials: 'flash-outline',
} as const;

interface Props {
  filter: FeedFilter;
  onFilter: (filter: FeedFilter) => void;
}

export function Feed({ filter, onFilter }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const animated = !useReducedMotion();
  const { area } = useSearchArea();
  const { query, pinned } = useFeed(filter, area);
  const isReloading = query.isFetching && !query.isLoadingMore;
  const live = useLiveFeed(filter, area, isReloading ? undefined : query.pages[0]?.asOf);
  const list = useRef<FlashListRef<FeedRow>>(null);

  // Once offered, they stay until a refresh, so that several venues can be followed in a row.
  const [suggests, setSuggests] = useState(false);
  const followsNothing = query.pages.length > 0 && query.items[0]?.section !== 'following';
  if (!suggests && followsNothing && (filter === 'all' || filter === 'following'))
    setSuggests(true);

  const posts = feedRows(pinned, query.items, filter, now());
  const rows = suggests ? withSuggestions(posts) : posts;
  const unseen = live.arrivals.filter((id) => !rows.some((row) => row.id === id));

  // What was just posted or revealed comes to the top of the screen, past the rows above the feed.
  const pinnedCount = useRef(0);
  useEffect(() => {
    const grew = pinned.length > pinnedCount.current;
    pinnedCount.current = pinned.length;
    if (grew) list.current?.scrollToOffset({ offset: list.current.getFirstItemOffset(), animated });
  }, [pinned.length, animated]);

  async function refreshFromTop() {
    await query.refresh();
    list.current?.scrollToOffset({ offset: 0, animated });
  }

  function refreshExtras() {
    setSuggests(false);
    return queryClient.invalidateQueries({ queryKey: ['events'] });
  }

  function takeNextStep() {
    if (filter === 'all') navigation.navigate('Compose');
    else if (filter === 'following') navigation.navigate('Tabs', { screen: 'Venues' });
    else openPlaceSheet();
  }

  function renderRow({ item }: { item: FeedRow }) {
    if (isPost(item)) return <PostCard post={item} />;
    if (item.id === 'nearby') return <NearbyDivider radiusKm={area?.radiusKm} />;
    if (item.id === 'caughtUp') return <CaughtUp onJump={() => onFilter('nearby')} />;
    return (
      <View style={styles.fullWidth}>
        <VenueSuggestions />
      </View>
    );
  }

  const empty = {
    icon: emptyIcons[filter],
    title: t(`feed.empty.${filter}.title`),
    body: t(`feed.empty.${filter}.body`),
    action: { label: t(`feed.empty.${filter}.action`), onPress: takeNextStep },
  };
  const needsPlace = !area && filter !== 'following';

  return (
    <View style={styles.fill}>
      <PagedList
        {...postListProps}
        listRef={list}
        query={query}
        data={rows}
        renderItem={renderRow}
        onRefresh={refreshExtras}
        header={
          <View style={styles.header}>
            {filter === 'all' && <RatingPrompt />}
            {filter === 'all' && <TonightRow />}
            {suggests && rows.length === 0 && <VenueSuggestions />}
          </View>
        }
        empty={needsPlace ? <PlacePrompt /> : empty}
        footer={rows.length > 0 && (needsPlace ? <PlacePrompt /> : <FeedEnd />)}
      />
      {live.isDown && (
        <LivePill
          variant="surface"
          icon="refresh"
          label={t('feed.liveDown')}
          onPress={refreshFromTop}
        />
      )}
      {!live.isDown && unseen.length > 0 && (
        <LivePill
          icon="arrow-up"
          label={t('feed.newPosts', { count: unseen.length })}
          onPress={() => live.reveal(unseen)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: spacing.sm },
  fullWidth: { marginHorizontal: -spacing.gutter, marginBottom: -spacing.md },
});
