import { kmBetween, type Position } from '@nightlife/contract';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { locate, mayLocate, type Fix } from '@/services/device/location';
import { store, useAppSelector } from '@/store';
import { areaActions } from '@/store/area';

/** A shorter move would reload every list for no gain. */
const WORTHWHILE_MOVE_KM = 0.25;

/** To about 100 m, which is all that a search needs to tell the server. */
export const coarsened = ({ lat, lng }: Position): Position => ({
  lat: Number(lat.toFixed(3)),
  lng: Number(lng.toFixed(3)),
});

const recordFix = (fix: Fix) => store.dispatch(areaActions.located({ ...fix, ...coarsened(fix) }));

/** Centres the lists on the phone, and says whether that worked. */
export async function centreOnDevice(): Promise<boolean> {
  store.dispatch(areaActions.locatingStarted());
  const outcome = await locate();
  if (typeof outcome === 'string') store.dispatch(areaActions.locatingFailed(outcome));
  else if (store.getState().area.locating) recordFix(outcome);
  return typeof outcome !== 'string';
}

async function refreshQuietly(isWanted: () => boolean) {
  const { centre, locating } = store.getState().area;
  if (locating || (centre && centre.source !== 'device') || !(await mayLocate())) return;
  const outcome = await locate();
  if (typeof outcome === 'string' || !isWanted()) return;
  if (!centre || kmBetween(centre, outcome) > WORTHWHILE_MOVE_KM) recordFix(outcome);
}

/** Keeps "near you" true at launch and on each return to the app, without ever prompting. */
export function useFollowDevice(): void {
  useEffect(() => {
    let signedIn = true;
    const refresh = () => void refreshQuietly(() => signedIn);
    refresh();
    const listener = AppState.addEventListener('change', (now) => now === 'active' && refresh());
    return () => {
      signedIn = false;
      listener.remove();
    };
  }, []);
}

/** Shows the system's prompt the first time that a screen needs a place and there is none. */
export function useAskForLocationOnce(): void {
  const due = useAppSelector(({ area }) => !area.asked && !area.centre);
  useEffect(() => {
    if (due) void centreOnDevice();
  }, [due]);
}
