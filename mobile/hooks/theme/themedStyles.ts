import { StyleSheet } from 'react-native';
import type { Scheme, Theme } from '@/constants/theme';
import { useTheme } from './useTheme';

/** Makes a hook that returns the styles for the current scheme, each scheme built once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  const sheetFor = (theme: Theme) => (sheets[theme.scheme] ??= StyleSheet.create(build(theme)));
  return function useStyles() {
    'use no memo';
    return sheetFor(useTheme());
  };
}
