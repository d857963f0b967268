import type { RefObject } from 'react';
import type { View } from 'react-native';

/** Arrow keys are for browsers; see the web twin. */
export function useArrowKeys(_root: RefObject<View | null>, _turn: (by: number) => void): void {}
