import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';

// One at a time, or a quick close and reopen would save our own full brightness as the user's.
let queue = Promise.resolve();
let usersLevel: number | undefined;

/** A screen that will not brighten is no reason to keep a ticket from showing. */
function enqueue(step: () => Promise<void>): void {
  queue = queue.then(step).catch(() => undefined);
}

/** Turns the screen up to full, and gives the function that puts it back. */
export function raiseBrightness(): () => void {
  enqueue(async () => {
    usersLevel ??= await Brightness.getBrightnessAsync();
    await Brightness.setBrightnessAsync(1);
  });
  return () =>
    enqueue(async () => {
      const level = usersLevel;
      usersLevel = undefined;
      if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
      else if (level !== undefined) await Brightness.setBrightnessAsync(level);
    });
}
