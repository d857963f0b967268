import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { lazy, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { BottomCoverContext } from '@/hooks/theme';
import NewsScreen from '../tabs/NewsScreen';
import WalletScreen from '../tabs/WalletScreen';
import type { TabParams } from './params';
import { ScreenBoundary } from './ScreenBoundary';
import { TabBar, useTabBarHeight } from './TabBar';

const VenuesScreen = lazy(() => import('../tabs/VenuesScreen'));
const EventsScreen = lazy(() => import('../tabs/EventsScreen'));
const FavouritesScreen = lazy(() => import('../tabs/FavouritesScreen'));

const Tabs = createBottomTabNavigator<TabParams>();

export function HomeTabs() {
  return (
    <BottomCoverContext value={useTabBarHeight()}>
      <Tabs.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      >
        <Tabs.Screen name="News" component={NewsScreen} />
        <Tabs.Screen name="Venues" component={VenuesScreen} />
        <Tabs.Screen name="Events" component={EventsScreen} />
        <Tabs.Screen name="Favourites" component={FavouritesScreen} />
        <Tabs.Screen name="Wallet" component={WalletScreen} />
      </Tabs.Navigator>
    </BottomCoverContext>
  );
}

function TabScene({ children }: { children: ReactNode }) {
  const focused = useIsFocused();
  return (
    <View style={[styles.scene, !focused && styles.covered]}>
      <ScreenBoundary isTab>{children}</ScreenBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  // In a browser the other tabs lie under the open one, still painted and in reach of the keyboard.
  covered: Platform.OS === 'web' ? ({ visibility: 'hidden' } as ViewStyle) : {},
});
