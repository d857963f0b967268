import type { GallerySpan, Media } from '@nightlife/contract';

export const COLUMNS = 3;

/** Neighbouring items, by their places in the whole gallery. */
export interface Stretch {
  start: number;
  count: number;
}

export interface PlacedSpan extends Stretch {
  span: GallerySpan;
}

export interface PlacedHour extends Stretch {
  hour: string;
  /** The index of its heading among the rows. */
  row: number;
}

export interface GridRow extends Stretch {
  type: 'heading' | 'tiles';
  hour: string;
}

export interface GalleryLayout {
  kind?: Media['kind'];
  total: number;
  spans: PlacedSpan[];
  hours: PlacedHour[];
  rows: GridRow[];
}

/** Gives every item a place from the counts alone, before any item has loaded. */
export function layOutGallery(outline: GallerySpan[], kind?: Media['kind']): GalleryLayout {
  const layout: GalleryLayout = { kind, total: 0, spans: [], hours: [], rows: [] };
  const { spans, hours, rows } = layout;
  for (const span of outline) {
    const count = kind ? span[`${kind}Count`] : span.photoCount + span.videoCount;
    if (count <= 0) continue;
    const start = layout.total;
    const latest = hours.at(-1);
    if (latest?.hour === span.hour) latest.count += count;
    else hours.push({ hour: span.hour, start, count, row: 0 });
    spans.push({ span, start, count });
    layout.total += count;
  }
  for (const placed of hours) {
    const { hour, start, count } = placed;
    placed.row = rows.push({ type: 'heading', hour, start, count }) - 1;
    for (let offset = 0; offset < count; offset += COLUMNS) {
      rows.push({
        type: 'tiles',
        hour,
        start: start + offset,
        count: Math.min(COLUMNS, count - offset),
      });
    }
  }
  return layout;
}

export const spansWithin = ({ spans }: GalleryLayout, { start, count }: Stretch) =>
  spans.filter((placed) => placed.start < start + count && placed.start + placed.count > start);

/** A binary search, for a test that holds up to some index and not beyond; 0 if it never holds. */
export function lastIndexWhere(length: number, holds: (index: number) => boolean): number {
  let [low, high] = [0, length - 1];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (holds(middle)) low = middle;
    else high = middle - 1;
  }
  return low;
}
