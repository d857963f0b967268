import { useEffect, useId, useSyncExternalStore } from 'react';

let waiting: string[] = [];
const listeners = new Set<() => void>();

function setWaiting(ids: string[]) {
  waiting = ids;
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** One video plays at a time, the last to ask: several players exhaust an Android phone's memory. */
export function usePlaybackTurn(wanted: boolean): boolean {
  const id = useId();
  useEffect(() => {
    if (!wanted) return;
    setWaiting([...waiting, id]);
    return () => setWaiting(waiting.filter((each) => each !== id));
  }, [id, wanted]);
  return useSyncExternalStore(subscribe, () => waiting.at(-1) === id) && wanted;
}
