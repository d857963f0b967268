import type { Media } from '@nightlife/contract';
import type { ReactNode } from 'react';
import type { LayoutRectangle } from 'react-native';

export type ViewerMedia = Media & { alt?: string | null };

export interface ViewerProps<Item> {
  /** A hole stands for an item that has not loaded yet. */
  items: readonly (Item | undefined)[];
  index: number;
  onClose: () => void;
  onIndexChange?: (index: number) => void;
  /** Where in the window the tile lies that the first item grows from. */
  origin?: LayoutRectangle;
  renderFooter?: (item: Item) => ReactNode;
  /** A button for the top right corner. */
  renderAction?: (item: Item) => ReactNode;
  /** Shown in place of a spinner while the item on screen is a hole. */
  missing?: ReactNode;
  /** Sheets that open over the viewer; iOS presents them only from inside its modal. */
  children?: ReactNode;
}
