import { usePush } from '@/hooks/notifications/usePush';

/** Mounted for as long as someone is signed in. */
export function AccountsRuntime() {
  usePush();
  return null;
}
