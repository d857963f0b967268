import NetInfo from '@react-native-community/netinfo';
import { apiUrl } from '@/constants/config';

export function watchConnectivity(report: (online: boolean) => void): () => void {
  // Left alone, NetInfo on iOS tests the connection against a Google host.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: (response) => Promise.resolve(response.status === 200),
  });
  // Either flag is null until it is known.
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    report(isConnected !== false && isInternetReachable !== false),
  );
}
