/** The service worker's store of pictures that have been seen. */
const PICTURES = 'pictures';

// Plain HTTP on a local network has neither a service worker nor its caches.
export async function clearImageCache(): Promise<void> {
  if (window.isSecureContext) await caches.delete(PICTURES);
}

export async function evictImages(urls: string[]): Promise<void> {
  if (!window.isSecureContext) return;
  const pictures = await caches.open(PICTURES);
  await Promise.all(urls.map((url) => pictures.delete(url, { ignoreVary: true })));
}
