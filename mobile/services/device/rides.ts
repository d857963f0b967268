import { Linking } from 'react-native';
import { rideApps, type RideApp } from '@/utils/rideLinks';

export async function installedRideApps(): Promise<RideApp[]> {
  const installed = await Promise.all(
    rideApps.map(({ scheme }) => Linking.canOpenURL(`${scheme}://`).catch(() => false)),
  );
  return rideApps.filter((_, index) => installed[index]);
}
