import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { radii, shadows, sizes, spacing } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';
import { Text } from '../basics/Text';

const config: ToastConfig = {
  message: ({ text1, isVisible }) => (isVisible && text1 ? <Message text={text1} /> : null),
};

/** Toasts drop in at the top, where neither the keyboard nor the tab bar covers them. */
export function Toasts() {
  const { top } = useSafeAreaInsets();
  return <Toast config={config} type="message" topOffset={top + sizes.topBar + spacing.xs} />;
}

function Message({ text }: { text: string }) {
  const styles = useStyles();
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <View role="alert" style={styles.toast}>
      <Text variant="chip" color="onInk" align="center">
        {text}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  toast: {
    maxWidth: 400,
    marginHorizontal: spacing.gutter,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.toast,
    backgroundColor: colors.ink,
    pointerEvents: 'none',
    ...shadows.tabBar,
  },
}));
