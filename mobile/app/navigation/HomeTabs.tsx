import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { lazy } from 'react';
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
        screenLayout={({ children }) => <ScreenBoundary isTab>{children}</ScreenBoundary>}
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
