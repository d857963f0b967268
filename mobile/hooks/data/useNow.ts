import { useSyncExternalStore } from 'react';
import { createTicker } from '@/services/clock';

const tickers = { second: createTicker(1000), minute: createTicker(30_000) };

/** The server's time, redrawn often enough to show the given unit. */
export function useNow(unit: keyof typeof tickers = 'minute'): Date {
  return useSyncExternalStore(tickers[unit].subscribe, tickers[unit].read);
}
