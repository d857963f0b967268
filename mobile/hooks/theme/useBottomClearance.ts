import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/constants/theme';

/** Set by whatever covers or replaces the bottom safe area: the tab bar, or a fixed footer. */
export const BottomCoverContext = createContext<number | null>(null);

/** The padding that keeps the end of scrolling content clear of the tab bar and the home bar. */
export function useBottomClearance(): number {
  const { bottom } = useSafeAreaInsets();
  return (use(BottomCoverContext) ?? bottom) + spacing.section;
}
