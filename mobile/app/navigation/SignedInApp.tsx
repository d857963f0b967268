import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from '@/hooks/theme';
import { AccountsRuntime } from '../accounts/AccountsRuntime';
import { EventsRuntime } from '../events/EventsRuntime';
import { FeedRuntime } from '../feed/FeedRuntime';
import { GalleryRuntime } from '../gallery/GalleryRuntime';
import { VenuesRuntime } from '../venues/VenuesRuntime';
import { Container } from './Container';
import { HomeTabs } from './HomeTabs';
import { linking } from './linking';
import type { StackParams } from './params';
import { ScreenBoundary } from './ScreenBoundary';
import { stackRoutes } from './stackRoutes';

const Stack = createNativeStackNavigator<StackParams>();

export function SignedInApp() {
  const reducedMotion = useReducedMotion();
  return (
    <Container linking={linking}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
      >
        <Stack.Screen name="Tabs" component={HomeTabs} />
        {stackRoutes.map(([name, { screen, options }]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={screen}
            options={reducedMotion ? { ...options, animation: 'fade' } : options}
          />
        ))}
      </Stack.Navigator>
      <FeedRuntime />
      <VenuesRuntime />
      <GalleryRuntime />
      <EventsRuntime />
      <AccountsRuntime />
    </Container>
  );
}
