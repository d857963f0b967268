import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const isActive = () => AppState.currentState === 'active';

/** This screen is the one showing, and the app is in the foreground. */
export function useInFront(): boolean {
  const focused = useIsFocused();
  return useSyncExternalStore(subscribe, isActive) && focused;
}
