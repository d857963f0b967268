import type { ReactNode } from 'react';
import { themes } from '@/constants/theme';
import { ThemeContext } from '@/hooks/theme';

/** Draws its children in the dark scheme whatever the system setting. */
export function DarkScope({ children }: { children: ReactNode }) {
  return <ThemeContext value={themes.dark}>{children}</ThemeContext>;
}
