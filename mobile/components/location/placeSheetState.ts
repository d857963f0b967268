import { useSyncExternalStore } from 'react';

// One sheet serves the whole app, and outlives the prompt that opened it.
let visible = false;
const listeners = new Set<() => void>();

function setVisible(next: boolean) {
  visible = next;
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export const openPlaceSheet = () => setVisible(true);
export const closePlaceSheet = () => setVisible(false);
export const usePlaceSheetVisible = () => useSyncExternalStore(subscribe, () => visible);
