import { setStringAsync } from 'expo-clipboard';
import type { SharedLink, ShareOutcome } from './linkSharing';

const wasDismissed = (error: unknown) => error instanceof Error && error.name === 'AbortError';

/** Most desktop browsers have no share sheet, so there the link is copied. */
export async function shareLink({ url, title }: SharedLink): Promise<ShareOutcome> {
  const wasOffered = await navigator.share?.({ url, title }).then(() => true, wasDismissed);
  if (wasOffered) return 'offered';
  if (!(await setStringAsync(url))) throw new Error('The browser refused to copy');
  return 'copied';
}
