import { createContext, use, useState, type ReactNode } from 'react';
import {
  Animated,
  View,
  useWindowDimensions,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, shadows, sizes, spacing } from '@/constants/theme';
import { BottomCoverContext, themedStyles, useEasedValue } from '@/hooks/theme';
import type { PictureSource } from '../basics/pictureProps';
import { IconButton, type IconButtonProps } from '../controls/IconButton';
import { OfflineBanner } from '../states/OfflineBanner';
import { BottomBar } from './BottomBar';
import { FocusedStatusBar } from './FocusedStatusBar';
import { PhotoPager } from './PhotoPager';
import { ScreenScroll } from './Screen';
import { TopBar } from './TopBar';

export type ScrollHandler = (event: NativeSyntheticEvent<NativeScrollEvent>) => void;

const PictureHeightContext = createContext(0);

interface Props {
  /** Shown in the bar once the picture has scrolled away. */
  title: string;
  actions?: (Omit<IconButtonProps, 'variant'> | false | null | undefined)[];
  /** How much of the window the picture takes. */
  pictureShare?: number;
  footer?: ReactNode;
  /** Content for a scroll view, or a function that draws a list and passes it `onScroll`. */
  children: ReactNode | ((onScroll: ScrollHandler) => ReactNode);
}

/** A picture-first screen. Its content starts with a DetailHeader. */
export function DetailScreen({
  title,
  actions = [],
  pictureShare = 0.46,
  footer,
  children,
}: Props) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const pictureHeight = Math.round(useWindowDimensions().height * pictureShare);
  const [solid, setSolid] = useState(false);
  const opacity = useEasedValue(solid ? 1 : 0, { duration: 150 });
  const variant = solid ? 'plain' : 'frosted';

  const onScroll: ScrollHandler = ({ nativeEvent }) =>
    setSolid(nativeEvent.contentOffset.y > pictureHeight - radii.card - top - sizes.topBar);

  return (
    <View style={styles.screen}>
      <FocusedStatusBar overPicture={!solid} />
      <View style={[styles.bar, { paddingTop: top }]}>
        <Animated.View style={[styles.barFill, { opacity, height: top + sizes.topBar }]} />
        <TopBar
          title={solid ? title : ''}
          buttonVariant={variant}
          right={actions.map(
            (action, index) => action && <IconButton key={index} {...action} variant={variant} />,
          )}
        />
        <OfflineBanner />
      </View>
      <PictureHeightContext value={pictureHeight}>
        <BottomCoverContext value={footer ? 0 : null}>
          {typeof children === 'function' ? (
            children(onScroll)
          ) : (
            <ScreenScroll onScroll={onScroll} contentContainerStyle={styles.flush}>
              {children}
            </ScreenScroll>
          )}
        </BottomCoverContext>
      </PictureHeightContext>
      {footer && <BottomBar>{footer}</BottomBar>}
    </View>
  );
}

interface HeaderProps {
  photos: PictureSource[];
  onPhotoPress?: (index: number) => void;
  children?: ReactNode;
}

/** The photos, and the card that rides up over them. */
export function DetailHeader({ photos, onPhotoPress, children }: HeaderProps) {
  const styles = useStyles();
  return (
    <View>
      <PhotoPager photos={photos} height={use(PictureHeightContext)} onPress={onPhotoPress} />
      <View style={styles.card}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  flush: { paddingHorizontal: 0, paddingTop: 0 },
  bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  barFill: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
    ...shadows.row,
  },
  card: {
    gap: spacing.lg,
    marginTop: -radii.card,
    padding: spacing.gutter,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
}));
