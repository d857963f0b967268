import { Screen } from '@/components/ui';

export default function GalleryScreen() {
  return <Screen title="Gallery" />;
}
