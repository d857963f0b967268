import type { GalleryOutline } from '@nightlife/contract';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, ListCell, type ScrollHandler } from '@/components/ui';
import { shadows, sizes, spacing } from '@/constants/theme';
import { loadStretch, useGalleryItems, type GalleryView } from '@/hooks/gallery/useGallery';
import type { Selected } from '@/hooks/gallery/useSelection';
import { useBottomClearance, useColumnWidth } from '@/hooks/theme';
import { showError } from '@/services/errorMessages';
import { wordHour } from '@/services/galleryWords';
import { COLUMNS, lastIndexWhere, type GridRow } from '@/utils/galleryLayout';
import { GalleryTile, type TileActions } from './GalleryTile';
import { HOUR_BAR_HEIGHT, HourBar } from './HourBar';
import { HourHeading } from './HourHeading';

interface Props extends TileActions {
  gallery: GalleryOutline;
  view: GalleryView;
  selected: Selected | null;
  header: ReactElement;
  empty: ReactElement;
  onScroll: ScrollHandler;
  onRefresh: () => Promise<unknown>;
}

const GAP = 2;

/** Loading follows the scroll in steps of this many items: one step behind, and two ahead. */
const LOAD_STEP = 30;

/** Fewer items than this are quicker to scroll through than to jump in. */
const FEWEST_TO_JUMP = 13;

// Holding the first row in place would fight the jumps, and a hide shifts places anyway.
const NO_ANCHOR = { disabled: true };

const keyOf = ({ type, start }: GridRow) => `${type}${start}`;
const typeOf = ({ type }: GridRow) => type;

export function GalleryGrid(props: Props) {
  const { gallery, view, selected, header, empty, onOpen, onToggle, onScroll, onRefresh } = props;
  const { rows, hours, total } = view.layout;
  const { t } = useTranslation();
  const list = useRef<FlashListRef<GridRow>>(null);
  const size = (useColumnWidth() - GAP * (COLUMNS - 1)) / COLUMNS;
  const barHeight = useSafeAreaInsets().top + sizes.topBar;
  const clearance = useBottomClearance();
  const [step, setStep] = useState(0);
  const [hour, setHour] = useState<string>();
  const [pulled, setPulled] = useState(false);
  const start = (Math.min(step, Math.floor(total / LOAD_STEP)) - 1) * LOAD_STEP;
  const { items, failed, retry } = useGalleryItems(view, { start, count: 3 * LOAD_STEP });
  const jumps = hours.length > 1 && total >= FEWEST_TO_JUMP;

  const follow: ScrollHandler = (event) => {
    const { contentOffset, contentSize, layoutMeasurement } = event.nativeEvent;
    // On the web, a screen that another covers has no size and reports a scroll to nowhere.
    if (!list.current || !layoutMeasurement.height) return;
    onScroll(event);
    const { getFirstItemOffset, getLayout } = list.current;
    const underBar = contentOffset.y + barHeight + spacing.gutter - getFirstItemOffset();
    const row =
      rows[lastIndexWhere(rows.length, (index) => (getLayout(index)?.y ?? 0) <= underBar)];
    const atEnd = contentOffset.y + layoutMeasurement.height >= contentSize.height - GAP;
    setStep(Math.floor((row?.start ?? 0) / LOAD_STEP));
    setHour((atEnd ? rows.at(-1) : row)?.hour);
  };

  async function jumpTo(index: number) {
    const jump = () => list.current?.scrollToIndex({ index, viewOffset: -barHeight });
    // The first jump goes by estimates, and measuring the rows where it lands can move them.
    await jump();
    await jump();
  }

  function pull() {
    setPulled(true);
    void Promise.allSettled([onRefresh(), retry()]).then(() => setPulled(false));
  }

  function renderRow({ item: row }: { item: GridRow }) {
    if (row.type === 'heading') {
      const selectAll = () => void loadStretch(view, row).then(onToggle, showError);
      return (
        <HourHeading
          title={wordHour(row.hour, gallery).full}
          count={row.count}
          onSelectAll={selected ? selectAll : undefined}
        />
      );
    }
    return (
      <View style={styles.row}>
        {Array.from({ length: row.count }, (_, column) => {
          const place = row.start + column;
          const item = items[place];
          const chosen = selected?.has(item?.id ?? '');
          return (
            <GalleryTile
              key={column}
              selected={chosen}
              {...{ item, place, total, size, onOpen, onToggle }}
            />
          );
        })}
      </View>
    );
  }

  return (
    <View style={styles.fill}>
      <FlashList
        ref={list}
        data={rows}
        keyExtractor={keyOf}
        getItemType={typeOf}
        CellRendererComponent={ListCell}
        renderItem={renderRow}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        onScroll={follow}
        refreshing={pulled}
        onRefresh={pull}
        maintainVisibleContentPosition={NO_ANCHOR}
        contentContainerStyle={{ paddingBottom: clearance + (jumps ? HOUR_BAR_HEIGHT : 0) }}
      />
      {failed && (
        <Button
          icon="refresh"
          label={t('gallery.grid.failed')}
          onPress={() => void retry()}
          style={[styles.retry, { bottom: clearance + HOUR_BAR_HEIGHT }]}
        />
      )}
      {jumps && (
        <HourBar
          gallery={gallery}
          hours={hours}
          current={hour}
          onJump={({ row }) => void jumpTo(row)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', gap: GAP, paddingBottom: GAP },
  retry: {
    position: 'absolute',
    alignSelf: 'center',
    marginHorizontal: spacing.gutter,
    ...shadows.tabBar,
  },
});
