import { useEffect, useState } from 'react';
import { installedRideApps } from '@/services/device/rides';
import type { RideApp } from '@/utils/rideLinks';

/** The ride apps on this phone, looked up each time that they are wanted; null until known. */
export function useRideApps(wanted: boolean): RideApp[] | null {
  const [apps, setApps] = useState<RideApp[] | null>(null);
  useEffect(() => {
    if (wanted) void installedRideApps().then(setApps);
  }, [wanted]);
  return apps;
}
