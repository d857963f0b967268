import { shareLink, type SharedLink } from '@/services/device/linkSharing';
import { i18n } from '@/services/i18n';
import { showToast } from '@/services/overlays';

async function share(link: SharedLink): Promise<void> {
  const outcome = await shareLink(link).catch(() => 'failed' as const);
  if (outcome !== 'offered') showToast(i18n.t(`media.share.${outcome}`));
}

/** Gives `share({url, title})`, which opens the system's sheet or else copies the link. */
export const useShareLink = () => share;
