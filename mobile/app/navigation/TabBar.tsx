import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, IconButton, Touchable } from '@/components/ui';
import { radii, shadows, sizes, spacing } from '@/constants/theme';
import { themedStyles, useColumnWidth, useEasedValue } from '@/hooks/theme';
import type { TabParams } from './params';

const icons = {
  News: 'home',
  Venues: 'wine',
  Events: 'calendar',
  Favourites: 'heart',
  Wallet: 'wallet',
} as const satisfies Record<keyof TabParams, string>;

const TAB_COUNT = Object.keys(icons).length;
const PADDING = (sizes.tabBar - sizes.target) / 2;
const MARGIN = spacing.lg;
const GAP = 10;

function useTabBarLayout() {
  const room = useColumnWidth() - 2 * MARGIN;
  const bottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  const roomBeside = room - sizes.tabBar - GAP;
  const stacked = roomBeside < TAB_COUNT * sizes.target + 2 * PADDING;
  return {
    bottom,
    stacked,
    capsuleWidth: stacked ? room : roomBeside,
    height: bottom + sizes.tabBar + (stacked ? sizes.pageButton + GAP : 0),
  };
}

export const useTabBarHeight = () => useTabBarLayout().height;

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom, stacked, capsuleWidth } = useTabBarLayout();
  const stride = (capsuleWidth - 2 * PADDING - sizes.target) / (TAB_COUNT - 1);
  const translateX = useEasedValue(state.index * stride, { duration: 180 });

  return (
    <View style={[styles.dock, stacked && styles.stacked, { bottom }]}>
      <View role="tablist" style={[styles.capsule, { width: capsuleWidth }]}>
        <BlurView intensity={30} style={styles.frost}>
          <View style={styles.glass} />
        </BlurView>
        <Animated.View style={[styles.disc, { transform: [{ translateX }] }]} />
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const selected = index === state.index;
          const open = () => {
            const press = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (!selected && !press.defaultPrevented) navigation.navigate(name);
          };
          return (
            <Touchable
              key={route.key}
              role="tab"
              label={t(`common.tabs.${name}`)}
              selected={selected}
              haptic="select"
              onPress={open}
              style={styles.tab}
            >
              <Icon
                name={selected ? icons[name] : `${icons[name]}-outline`}
                size={22}
                color={selected ? 'onInk' : 'ink'}
              />
            </Touchable>
          );
        })}
      </View>
      <IconButton
        icon="add"
        variant="primary"
        label={t('common.tabs.compose')}
        size={stacked ? sizes.pageButton : sizes.tabBar}
        haptic="tap"
        onPress={() => navigation.navigate('Compose')}
        style={shadows.tabBar}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  dock: {
    position: 'absolute',
    left: MARGIN,
    right: MARGIN,
    flexDirection: 'row',
    gap: GAP,
    pointerEvents: 'box-none',
  },
  stacked: { flexDirection: 'column-reverse', alignItems: 'flex-end' },
  capsule: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: PADDING,
    borderRadius: radii.pill,
    ...shadows.tabBar,
  },
  frost: { position: 'absolute', inset: 0, overflow: 'hidden', borderRadius: radii.pill },
  glass: { flex: 1, backgroundColor: colors.glass },
  disc: {
    position: 'absolute',
    top: PADDING,
    left: PADDING,
    width: sizes.target,
    height: sizes.target,
    borderRadius: radii.pill,
    backgroundColor: colors.ink,
  },
  tab: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
}));
