import type { User } from '@nightlife/contract';
import { api } from '@/services/api';
import { clearCache } from '@/services/cache/persistence';
import { queryClient } from '@/services/cache/queryClient';
import { clearImageCache } from '@/services/device/imageCache';
import { forgetOpeningLink } from '@/services/device/links';
import { runSignOutTasks } from '@/services/session/signOutTasks';
import { forgetToken, saveToken } from '@/services/session/token';
import { store } from './index';
import { saveStore } from './persistence';
import { signedIn, signedOut } from './session';

/** How long a poor signal may hold up signing out. */
const FAREWELL_MS = 3000;

export const meKey = ['me'] as const;

export async function signIn({ token, user }: { token: string; user: User }): Promise<void> {
  await saveToken(token);
  queryClient.setQueryData(meKey, user);
  store.dispatch(signedIn());
}

async function sayFarewell(tokenRevoked: boolean) {
  await runSignOutTasks();
  if (!tokenRevoked) await api.signOut().catch(() => undefined);
}

async function leave(tokenRevoked: boolean) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  await Promise.race([
    sayFarewell(tokenRevoked),
    new Promise<void>((resolve) => (timer = setTimeout(resolve, FAREWELL_MS))),
  ]);
  clearTimeout(timer);
  const tokenForgotten = forgetToken();
  forgetOpeningLink();
  store.dispatch(signedOut());
  await Promise.allSettled([tokenForgotten, clearCache(), saveStore(), clearImageCache()]);
}

let leaving: Promise<void> | undefined;

export const isSigningOut = () => leaving !== undefined;

/** Ends the sign-in and leaves nothing of the account on the phone. */
export function signOut({ tokenRevoked = false } = {}): Promise<void> {
  leaving ??= leave(tokenRevoked).finally(() => (leaving = undefined));
  return leaving;
}
