import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { View } from 'react-native';

const STEPS: Record<string, number | undefined> = { ArrowLeft: -1, ArrowRight: 1 };

/** Turns pages while `root` is in the topmost dialog and no field or slider wants the key. */
export function useArrowKeys(root: RefObject<View | null>, turn: (by: number) => void): void {
  const onKey = useEffectEvent(({ key, target, altKey, metaKey }: KeyboardEvent) => {
    const step = STEPS[key];
    const topmost = [...document.querySelectorAll('[aria-modal]')].at(-1);
    const onTop = topmost?.contains(root.current as unknown as Node);
    if (step && onTop && !altKey && !metaKey && !(target instanceof HTMLInputElement)) turn(step);
  });
  useEffect(() => {
    const listener = (event: KeyboardEvent) => onKey(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, []);
}
