import { AppState } from 'react-native';

/** Network delay makes a smaller difference meaningless. */
const TOLERANCE_MS = 5000;

let offsetMs = 0;
const correctionListeners = new Set<() => void>();

/** The time by the server's clock, which decides what is on and what has ended. */
export const now = () => new Date(Date.now() + offsetMs);

export function setServerTime(serverNow: string): void {
  const measured = Date.parse(serverNow) - Date.now();
  if (Math.abs(measured - offsetMs) < TOLERANCE_MS) return;
  offsetMs = measured;
  correctionListeners.forEach((listener) => listener());
}

/** One timer shared by every subscriber, running only while there is one. */
export function createTicker(intervalMs: number) {
  const listeners = new Set<() => void>();
  let current = now();
  let stop: (() => void) | undefined;

  function tick() {
    current = now();
    listeners.forEach((listener) => listener());
  }
  correctionListeners.add(tick);

  function start() {
    const timer = setInterval(tick, intervalMs);
    const waking = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      waking.remove();
    };
  }

  return {
    read(): Date {
      if (!stop && Math.abs(now().getTime() - current.getTime()) >= 1000) current = now();
      return current;
    },
    subscribe(listener: () => void): () => void {
      listeners.add(listener);
      stop ??= start();
      return () => {
        listeners.delete(listener);
        if (listeners.size > 0) return;
        stop?.();
        stop = undefined;
      };
    },
  };
}
