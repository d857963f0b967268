import { Image } from 'expo-image';

export async function clearImageCache(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

/** Removes the stored copies of these pictures. expo-image can only drop all of its copies. */
export function evictImages(_urls: string[]): Promise<void> {
  return clearImageCache();
}
