import { useEffect } from 'react';
import { PlaceSheet } from '@/components/location/PlaceSheet';
import { closePlaceSheet, usePlaceSheetVisible } from '@/components/location/placeSheetState';
import { useFollowDevice } from '@/hooks/location/useLocating';

/** Mounted for as long as someone is signed in. */
export function VenuesRuntime() {
  useFollowDevice();
  useEffect(() => closePlaceSheet, []);
  return <PlaceSheet visible={usePlaceSheetVisible()} onClose={closePlaceSheet} />;
}
