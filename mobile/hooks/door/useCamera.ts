import { useQuery } from '@tanstack/react-query';
import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { prepareCodeReader } from '@/services/device/codeReader';

/** Asks for the camera once, and looks again whenever the user comes back, maybe from Settings. */
export function useCamera(inFront: boolean) {
  const [permission, , recheck] = useCameraPermissions({ request: true });
  const reader = useQuery({
    queryKey: ['door', 'reader'],
    queryFn: () => prepareCodeReader().then(() => true),
    networkMode: 'always',
    staleTime: Infinity,
    meta: { persist: false },
  });
  const refused = permission?.status === 'denied';

  useEffect(() => {
    if (inFront && refused) void recheck();
  }, [inFront, refused, recheck]);

  return {
    refused,
    ready: !!permission?.granted && reader.isSuccess,
    readerFailed: reader.isError,
    retryReader: () => void reader.refetch(),
  };
}
