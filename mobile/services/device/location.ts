import type { Position } from '@nightlife/contract';
import * as Location from 'expo-location';

export interface Fix extends Position {
  approximate: boolean;
}

export type LocationProblem = 'refused' | 'servicesOff' | 'slow';

const PATIENCE_MS = 10_000;
const LAST_KNOWN_MAX_AGE_MS = 30 * 60_000;
const APPROXIMATE_METRES = 1000;

/** A browser rejects with this code when its own prompt is refused. */
const isRefusal = (error: unknown) => (error as { code?: unknown } | null)?.code === 1;

/** The module has no timeout, and indoors a fix may never come. */
async function withinPatience<Result>(work: Promise<Result>): Promise<Result | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const expiry = new Promise<null>((resolve) => (timer = setTimeout(resolve, PATIENCE_MS, null)));
  return Promise.race([work, expiry]).finally(() => clearTimeout(timer));
}

export const mayLocate = () =>
  Location.getForegroundPermissionsAsync().then(
    ({ granted }) => granted,
    () => false,
  );

/** Asks for permission if need be. `exact` is for placing a pin, and takes no earlier position. */
export async function locate({ exact = false } = {}): Promise<Fix | LocationProblem> {
  try {
    const { status } = await Location.requestForegroundPermissionsAsync();
    // With services off, iOS reports a refusal too.
    if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
    if (status !== Location.PermissionStatus.GRANTED) return 'refused';
    const options = {
      accuracy: exact ? Location.Accuracy.High : Location.Accuracy.Balanced,
      // Read only by the web build, which would otherwise repeat its first answer for ever.
      maximumAge: 0,
    };
    const found =
      (await withinPatience(Location.getCurrentPositionAsync(options))) ??
      (exact ? null : await Location.getLastKnownPositionAsync({ maxAge: LAST_KNOWN_MAX_AGE_MS }));
    if (!found) return 'slow';
    const { latitude, longitude, accuracy } = found.coords;
    return { lat: latitude, lng: longitude, approximate: (accuracy ?? 0) > APPROXIMATE_METRES };
  } catch (error) {
    return isRefusal(error) ? 'refused' : 'servicesOff';
  }
}
