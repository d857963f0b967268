import type { GalleryItem } from '@nightlife/contract';
import { useState } from 'react';

export type Selected = ReadonlyMap<string, GalleryItem>;

/** The chosen items by id, or `null` while the grid is only being browsed. */
export function useSelection() {
  const [selected, setSelected] = useState<Selected | null>(null);
  // Made once, so that a change of selection redraws only the tiles that it touches.
  const [actions] = useState(() => ({
    stop: () => setSelected(null),
    replace: (items: GalleryItem[]) => setSelected(new Map(items.map((item) => [item.id, item]))),
    /** Adds these, or takes them out if all are already in. */
    toggle: (items: GalleryItem[]) =>
      setSelected((before) => {
        const next = new Map(before);
        const allIn = items.every(({ id }) => next.has(id));
        for (const item of items) {
          if (allIn) next.delete(item.id);
          else next.set(item.id, item);
        }
        return next;
      }),
  }));
  return [selected, actions] as const;
}
