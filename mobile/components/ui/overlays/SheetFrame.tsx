import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, PanResponder, ScrollView, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, sizes, spacing } from '@/constants/theme';
import { nativeDriver, themedStyles } from '@/hooks/theme';
import { Text } from '../basics/Text';
import { IconButton } from '../controls/IconButton';
import { Overlay, type OverlayProps } from './Overlay';

export interface SheetProps extends OverlayProps {
  title?: string;
  /** Pinned at the foot. */
  footer?: ReactNode;
  /** Takes the full height, so that results do not resize it as the user types. */
  tall?: boolean;
  /** `false` when the content is its own list: no scroll view, no padding. */
  scroll?: boolean;
  /** `false` for rows that bring their own gutter. */
  padded?: boolean;
  children: ReactNode;
}

const CLOSING_DRAG = 80;

export function SheetFrame({ above, ...props }: SheetProps & { above?: ReactNode }) {
  const { t } = useTranslation();
  const { visible, onClose, onClosed, title = t('common.more') } = props;
  return (
    <Overlay visible={visible} onClose={onClose} onClosed={onClosed} label={title}>
      {(shown) => (
        <>
          <Panel {...props} shown={shown} />
          {above}
        </>
      )}
    </Overlay>
  );
}

function Panel(props: SheetProps & { shown: Animated.Value }) {
  const { shown, title, footer, tall, scroll = true, padded = true, onClose, children } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [drag] = useState(() => new Animated.Value(0));

  const settle = () =>
    Animated.spring(drag, { toValue: 0, bounciness: 0, useNativeDriver: nativeDriver }).start();
  const { panHandlers } = PanResponder.create({
    onStartShouldSetPanResponder: () => true,
    onPanResponderMove: (_, { dy }) => drag.setValue(Math.max(0, dy)),
    onPanResponderRelease: (_, { dy, vy }) => {
      if (dy > CLOSING_DRAG || vy > 1) onClose();
      settle();
    },
    onPanResponderTerminate: settle,
  });
  const rise = shown.interpolate({ inputRange: [0, 1], outputRange: [height, 0] });

  return (
    <View style={[styles.dock, { paddingTop: insets.top + spacing.section }]}>
      <Animated.View
        style={[
          styles.sheet,
          tall && styles.tall,
          { paddingBottom: Math.max(insets.bottom, spacing.lg) },
          { transform: [{ translateY: Animated.add(rise, drag) }] },
        ]}
      >
        <View {...panHandlers} style={styles.head}>
          <View style={styles.handle} />
          {!!title && (
            <Text variant="title" role="heading" align="center" numberOfLines={2}>
              {title}
            </Text>
          )}
        </View>
        <IconButton
          icon="close"
          variant="plain"
          label={t('common.close')}
          onPress={onClose}
          style={styles.close}
        />
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={padded && styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={tall ? styles.tall : styles.shrinks}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  dock: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.column,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
  tall: { flex: 1 },
  shrinks: { flexShrink: 1 },
  head: {
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.topBar,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
    paddingHorizontal: sizes.topBar,
  },
  handle: { width: 40, height: 5, borderRadius: radii.pill, backgroundColor: colors.divider },
  close: { position: 'absolute', top: 14, right: spacing.sm },
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
}));
