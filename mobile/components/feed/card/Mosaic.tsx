import type { Media } from '@nightlife/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '@/constants/theme';

/** Which items stack in each column, by the number of items. */
const COLUMNS = [
  [],
  [[0]],
  [[0], [1]],
  [[0], [1, 2]],
  [
    [0, 2],
    [1, 3],
  ],
];

const TALLEST = 4 / 5;
const WIDEST = 16 / 9;

function shapeOf(items: Media[]): number {
  const [only] = items;
  if (!only || items.length > 1) return items.length === 2 ? 3 / 2 : 6 / 5;
  return Math.min(WIDEST, Math.max(TALLEST, only.width / only.height || 1));
}

interface Props<Item> {
  items: Item[];
  renderTile: (item: Item, index: number) => ReactNode;
}

/** One to four tiles in a frame whose size is known before any picture loads. */
export function Mosaic<Item extends Media>({ items, renderTile }: Props<Item>) {
  return (
    <View style={[styles.frame, { aspectRatio: shapeOf(items) }]}>
      {COLUMNS[items.length]?.map((indexes, column) => (
        <View key={column} style={styles.column}>
          {indexes.map((index) => items[index] && renderTile(items[index], index))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', gap: 3, overflow: 'hidden', borderRadius: radii.thumb },
  column: { flex: 1, gap: 3 },
});
