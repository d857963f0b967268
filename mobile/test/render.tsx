import '@/services/i18n';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { OverlayHost } from '@/components/ui';
import { queryClient } from '@/services/cache';
import { store } from '@/store';
import { signedOut } from '@/store/session';

const Stack = createNativeStackNavigator();

beforeEach(() => {
  queryClient.clear();
  store.dispatch(signedOut());
});

/** The app's store, cache and overlays around one screen; also the `wrapper` for `renderHook`. */
export function Providers({ children }) {
  return (
    <Provider store={store}>
      <QueryClientProvider client={queryClient}>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Test">{() => children}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
        <OverlayHost />
      </QueryClientProvider>
    </Provider>
  );
}

export const renderInApp = (element) => render(element, { wrapper: Providers });
