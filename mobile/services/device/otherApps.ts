import { Linking } from 'react-native';
import { i18n } from '@/services/i18n';
import { showToast } from '@/services/overlays';

/** Hands a link to the app that takes it. In a browser, a web page gets a tab of its own. */
export function openInOtherApp(url: string): void {
  Linking.openURL(url).catch(() => showToast(i18n.t('venues.ride.failed')));
}
