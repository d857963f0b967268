import { Screen } from '@/components/ui';

export default function GalleryUploadScreen() {
  return <Screen title="GalleryUpload" />;
}
