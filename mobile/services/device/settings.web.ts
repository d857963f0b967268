import { i18n } from '@/services/i18n';
import { showToast } from '@/services/overlays';

/** A page cannot open the browser's settings, so it says where they are. */
export function openSettings(): void {
  showToast(i18n.t('common.browserSettings'));
}
