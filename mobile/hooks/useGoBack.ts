import { useNavigation } from '@react-navigation/native';

/** Goes back, or home when the screen was the first one opened. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => (navigation.canGoBack() ? navigation.goBack() : navigation.navigate('Tabs'));
}
