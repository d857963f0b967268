import { use, type ReactNode, type Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, type ColorName } from '@/constants/theme';
import { BottomCoverContext, useBottomClearance, useTheme } from '@/hooks/theme';
import { Gradient } from '../basics/Gradient';
import { OfflineBanner } from '../states/OfflineBanner';
import { BottomBar } from './BottomBar';
import { FocusedStatusBar } from './FocusedStatusBar';
import { TopBar, type TopBarProps } from './TopBar';

const gradients = ['home', 'ticket', 'signIn'] as const;
type GradientName = (typeof gradients)[number];

const isGradient = (name: string): name is GradientName => gradients.some((each) => each === name);

export interface ScreenProps extends TopBarProps {
  background?: GradientName | ColorName;
  /** In place of the top bar, which shows whenever `title` is given, even empty. */
  header?: ReactNode;
  /** Wraps the content in a padded scroll view. Leave it off around a list. */
  scroll?: boolean;
  /** Fixed at the bottom, and riding the keyboard. */
  footer?: ReactNode;
  offlineBanner?: boolean;
  children?: ReactNode;
}

export function Screen(props: ScreenProps) {
  const {
    background = 'page',
    header,
    scroll,
    footer,
    offlineBanner = true,
    children,
    ...bar
  } = props;
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const cover = use(BottomCoverContext);
  const backgroundColor = colors[isGradient(background) ? 'page' : background];
  return (
    <View style={[styles.fill, { backgroundColor }]}>
      {isGradient(background) && <Gradient name={background} />}
      <FocusedStatusBar />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={{ paddingTop: top }}>
          {header ?? (bar.title !== undefined && <TopBar {...bar} />)}
          {offlineBanner && <OfflineBanner />}
        </View>
        <BottomCoverContext value={footer ? 0 : cover}>
          {scroll ? (
            <ScreenScroll>{children}</ScreenScroll>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
        </BottomCoverContext>
        {footer && <BottomBar clear={isGradient(background)}>{footer}</BottomBar>}
      </KeyboardAvoidingView>
    </View>
  );
}

/** A padded scroll view whose end stays clear of the tab bar and the home bar. */
export function ScreenScroll({
  contentContainerStyle,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const paddingBottom = useBottomClearance();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      {...props}
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
});
