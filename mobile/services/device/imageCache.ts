import { File } from 'expo-file-system';
import { Image } from 'expo-image';

export async function clearImageCache(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

async function deleteStoredCopy(url: string) {
  const path = await Image.getCachePathAsync(url);
  if (path) new File(path.startsWith('file:') ? path : `file://${path}`).delete();
}

/** Removes the stored copies of these pictures, and keeps the others for offline use. */
export async function evictImages(urls: string[]): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), ...[...new Set(urls)].map(deleteStoredCopy)]);
}
