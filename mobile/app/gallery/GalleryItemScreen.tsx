import { Screen } from '@/components/ui';

export default function GalleryItemScreen() {
  return <Screen title="GalleryItem" />;
}
