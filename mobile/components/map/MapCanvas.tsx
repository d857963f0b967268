import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { DrawnMap } from './DrawnMap';
import { GoogleMap } from './GoogleMap';
import type { CanvasProps } from './mapTypes';

/** Google's view crashes in a build that has no key for it. */
export function MapCanvas(props: CanvasProps) {
  const keys = Constants.expoConfig?.extra?.googleMaps as Record<string, boolean> | undefined;
  return keys?.[Platform.OS] ? <GoogleMap {...props} /> : <DrawnMap {...props} />;
}
