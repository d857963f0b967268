export { themedStyles } from './themedStyles';
export { BottomCoverContext, useBottomClearance } from './useBottomClearance';
export { useColumnWidth } from './useColumnWidth';
export { nativeDriver, useEasedValue } from './useEasedValue';
export { useReducedMotion } from './useReducedMotion';
export { ThemeContext, useTheme } from './useTheme';
