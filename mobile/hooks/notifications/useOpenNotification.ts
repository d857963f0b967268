import { useLinkTo, useNavigation } from '@react-navigation/native';
import { queryClient } from '@/services/cache';

export function useOpenNotification(): (path: string) => void {
  const linkTo = useLinkTo();
  const navigation = useNavigation();
  return (path) => {
    // A notification says that something changed, so the screen that it opens must ask again.
    void queryClient.invalidateQueries({ refetchType: 'none' });
    try {
      linkTo(`/${path}`);
    } catch {
      // A newer server may name a screen that this version does not have.
      navigation.navigate('Notifications');
    }
  };
}
