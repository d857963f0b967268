import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  isValidElement,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Platform, StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { useOnline, type PagedQuery } from '@/hooks/data';
import { useBottomClearance, useTheme } from '@/hooks/theme';
import { Text } from '../basics/Text';
import { Button } from '../controls/Button';
import { EmptyState, type EmptyStateProps } from '../states/EmptyState';
import { Pending } from '../states/Pending';
import type { SkeletonProps } from '../states/Skeleton';
import { ListCell } from './ListCell';

type Paging = Omit<PagedQuery<unknown>, 'items'>;

type Rows<Item> =
  { query: Paging & { items: Item[] }; data?: undefined } | { query: Paging; data: Item[] };

type Props<Item> = Rows<Item> &
  Omit<FlashListProps<Item>, 'data' | 'renderItem' | 'onRefresh'> & {
    renderItem: (info: { item: Item; index: number }) => ReactElement | null;
    /** Full width, and shown in every state. */
    header?: ReactNode;
    /** After the last page. */
    footer?: ReactNode;
    empty: EmptyStateProps | ReactElement;
    skeleton?: SkeletonProps['shape'];
    /** Space above each row; the gutter beside it goes with `padded`. */
    gap?: number;
    padded?: boolean;
    /** Runs beside the list's own refresh on a pull. */
    onRefresh?: () => unknown;
    listRef?: Ref<FlashListRef<Item> | null>;
  };

const idOf = (item: unknown, index: number) => (item as { id?: string }).id ?? String(index);

/** A recycled list with its loading, empty, failed and offline states, paging and pull to refresh. */
export function PagedList<Item>(props: Props<Item>) {
  const {
    query,
    data,
    renderItem,
    header,
    footer,
    empty,
    skeleton,
    gap = spacing.lg,
    padded = true,
    onRefresh,
    listRef,
    ...list
  } = props;
  const ref = useRef<FlashListRef<Item>>(null);
  useScrollToTop(ref);
  useImperativeHandle(listRef, () => ref.current as FlashListRef<Item>);
  const paddingBottom = useBottomClearance();
  const online = useOnline();
  const [pulled, setPulled] = useState(false);

  function pull() {
    if (!online) return;
    setPulled(true);
    void Promise.allSettled([query.refresh(), onRefresh?.()]).then(() => setPulled(false));
  }

  const row = [padded && styles.gutter, { paddingTop: gap }];
  const loaded = query.pages.length > 0;
  return (
    <FlashList
      ref={ref}
      data={props.data === undefined ? props.query.items : data}
      keyExtractor={idOf}
      CellRendererComponent={ListCell}
      renderItem={(info) => <View style={row}>{renderItem(info)}</View>}
      ListHeaderComponent={<>{header}</>}
      ListEmptyComponent={
        loaded ? (
          !query.hasMore ? (
            isValidElement(empty) ? (
              empty
            ) : (
              <EmptyState {...empty} />
            )
          ) : null
        ) : (
          <View style={styles.pending}>
            <Pending query={{ error: query.error, refetch: query.refresh }} shape={skeleton} />
          </View>
        )
      }
      ListFooterComponent={query.hasMore ? <MoreRow query={query} /> : <>{loaded && footer}</>}
      onEndReached={query.loadMore}
      onEndReachedThreshold={2}
      // Rows are drawn well ahead of the screen, so a browser need not report every frame.
      scrollEventThrottle={Platform.OS === 'web' ? 48 : undefined}
      refreshing={pulled}
      onRefresh={pull}
      // Holding the first row in place would hide a row that is added above it.
      maintainVisibleContentPosition={NO_ANCHOR}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom }}
      {...list}
    />
  );
}

const NO_ANCHOR = { disabled: true };

function MoreRow({ query }: { query: Paging }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const online = useOnline();
  if (!online) return null;
  return (
    <View style={styles.more}>
      {query.isLoadingMore && (
        <ActivityIndicator color={colors.muted} aria-label={t('common.loading')} />
      )}
      {query.loadMoreFailed && !query.isLoadingMore && (
        <>
          <Text>{t('common.failed.more')}</Text>
          <Button variant="secondary" label={t('common.retry')} onPress={query.loadMore} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: spacing.gutter },
  pending: { paddingHorizontal: spacing.gutter, paddingTop: spacing.lg },
  more: { alignItems: 'center', gap: spacing.sm, minHeight: 68, padding: spacing.section },
});
