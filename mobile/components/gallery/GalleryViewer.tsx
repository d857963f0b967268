import type { GalleryOutline } from '@nightlife/contract';
import { useState } from 'react';
import { ErrorState } from '@/components/ui';
import { useOnline } from '@/hooks/data';
import { useGalleryItems, type GalleryView } from '@/hooks/gallery/useGallery';
import type { Opening } from './GalleryTile';
import { ItemViewer } from './ItemViewer';

interface Props extends Opening {
  gallery: GalleryOutline;
  view: GalleryView;
  onClose: () => void;
}

const LOADED_EACH_SIDE = 8;

/** Pages through a whole gallery, loading a little ahead of the swipe. */
export function GalleryViewer({ view, ...viewer }: Props) {
  const online = useOnline();
  const [place, setPlace] = useState(viewer.index);
  const { items, failed, retry } = useGalleryItems(view, {
    start: place - LOADED_EACH_SIDE,
    count: 2 * LOADED_EACH_SIDE + 1,
  });
  return (
    <ItemViewer
      {...viewer}
      items={items}
      onIndexChange={setPlace}
      missing={failed || !online ? <ErrorState onRetry={retry} /> : undefined}
    />
  );
}
