import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountsParams } from '../accounts/params';
import type { EventsParams } from '../events/params';
import type { FeedParams } from '../feed/params';
import type { GalleryParams } from '../gallery/params';
import type { MediaParams } from '../media/params';
import type { VenuesParams } from '../venues/params';

export type TabParams = {
  News: undefined;
  Venues: undefined;
  Events: undefined;
  Favourites: undefined;
  Wallet: undefined;
};

export type StackParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & FeedParams &
  VenuesParams &
  GalleryParams &
  EventsParams &
  AccountsParams &
  MediaParams;

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

// Types every useNavigation() call, so components need not import from this layer.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
