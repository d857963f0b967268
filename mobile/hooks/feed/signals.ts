import type { PostMedia } from '@nightlife/contract';
import { useSyncExternalStore } from 'react';

/** A value that many cards may set without any of them redrawing when it changes. */
function createSignal<Value>() {
  let value: Value | null = null;
  const listeners = new Set<() => void>();
  return {
    get: () => value,
    set: (next: Value | null) => {
      value = next;
      listeners.forEach((listener) => listener());
    },
    subscribe: (listener: () => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export const useSignal = <Value>(signal: ReturnType<typeof createSignal<Value>>) =>
  useSyncExternalStore(signal.subscribe, signal.get);

export const viewing = createSignal<{ media: PostMedia[]; index: number }>();

export const reporting = createSignal<{ type: 'post' | 'comment'; id: string }>();

/** The id of the post whose video is furthest up the screen. */
export const videoInView = createSignal<string>();
