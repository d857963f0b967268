import { useUploadQueue } from '@/hooks/gallery/useUploadQueue';

/** Mounted for as long as someone is signed in. */
export function GalleryRuntime() {
  useUploadQueue();
  return null;
}
