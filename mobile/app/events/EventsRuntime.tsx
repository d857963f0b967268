import { useTicketSync } from '@/hooks/tickets/useWallet';

/** Mounted for as long as someone is signed in, so a ticket bought elsewhere reaches this phone. */
export function EventsRuntime() {
  useTicketSync();
  return null;
}
