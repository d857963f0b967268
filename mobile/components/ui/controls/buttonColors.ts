import type { ColorName } from '@/constants/theme';

export const buttonColors = {
  primary: ['ink', 'onInk'],
  secondary: ['divider', 'ink'],
  soft: ['inset', 'ink'],
  surface: ['glass', 'ink'],
  destructive: ['dangerSoft', 'danger'],
  frosted: ['frost', 'white'],
  plain: ['clear', 'ink'],
} satisfies Record<string, [fill: ColorName, content: ColorName]>;

export type ButtonVariant = keyof typeof buttonColors;
