import { useEffect, useRef } from 'react';

const DOUBLE_TAP_MS = 250;

/** Gives a function that runs a tap's action, unless a second tap turns the two into `onDouble`. */
export function useTaps(onDouble: () => void) {
  const waiting = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(waiting.current), []);

  return (onSingle?: () => void) => {
    if (waiting.current !== undefined) {
      clearTimeout(waiting.current);
      waiting.current = undefined;
      return onDouble();
    }
    waiting.current = setTimeout(() => {
      waiting.current = undefined;
      onSingle?.();
    }, DOUBLE_TAP_MS);
  };
}
