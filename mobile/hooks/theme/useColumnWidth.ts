import { useWindowDimensions } from 'react-native';
import { sizes } from '@/constants/theme';

/** The width that the app draws in: the phone's screen, or the centred column of a wide window. */
export function useColumnWidth(): number {
  return Math.min(useWindowDimensions().width, sizes.column);
}
