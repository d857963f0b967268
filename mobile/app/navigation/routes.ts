import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { ScreenProps, StackParams } from './params';

export interface Route<Name extends keyof StackParams> {
  screen: ComponentType<ScreenProps<Name>>;
  /** Its address in links and in the browser. */
  path: string;
  /** Turns the text of a link's parameters into their types. */
  parse?: Record<string, (text: string) => unknown>;
  options?: NativeStackNavigationOptions;
}

export type Routes<Params> = { [Name in keyof Params & keyof StackParams]: Route<Name> };

/** For composers and editors. A native modal would cover the app's dialogs and toasts on iOS. */
export const risesFromBottom: NativeStackNavigationOptions = { animation: 'slide_from_bottom' };
