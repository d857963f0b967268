import type { RideApp } from '@/utils/rideLinks';

/** A browser cannot tell what is installed. */
export const installedRideApps = (): Promise<RideApp[]> => Promise.resolve([]);
