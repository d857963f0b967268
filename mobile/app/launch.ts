import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { onTokenRevoked } from '@/services/api/transport';
import { clearCache, restoreCache } from '@/services/cache/persistence';
import { startCrashReports } from '@/services/crashReports';
import { watchConnectivity } from '@/services/device/connectivity';
import { loadFonts } from '@/services/device/fonts';
import { keepAppOffline } from '@/services/device/offlineShell';
import { i18n } from '@/services/i18n';
import { showToast } from '@/services/overlays';
import { isSignedIn, restoreToken } from '@/services/session/token';
import { store } from '@/store';
import { restoreStore } from '@/store/persistence';
import { signedIn, signedOut } from '@/store/session';
import { isSigningOut, signOut } from '@/store/sessionActions';

/** Everything that the first screen needs from the phone. It never waits for the network. */
export async function launch(): Promise<void> {
  startCrashReports();
  keepAppOffline();
  onlineManager.setEventListener(watchConnectivity);
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
  onTokenRevoked(() => {
    if (isSigningOut()) return;
    void signOut({ tokenRevoked: true }).then(() => showToast(i18n.t('errors.not_signed_in')));
  });

  await Promise.all([loadFonts(), restoreToken(), restoreStore(), restoreCache()]);

  // With no token, whatever a sign-out that was cut short left behind is cleared now.
  store.dispatch(isSignedIn() ? signedIn() : signedOut());
  if (!isSignedIn()) await clearCache();
}
