import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shadows, spacing } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';

/** Android says nothing before its keyboard moves. */
const MOMENT = Platform.OS === 'ios' ? 'Will' : 'Did';

function useKeyboardOpen() {
  const [open, setOpen] = useState(false);
  useEffect(() => {
    const shown = Keyboard.addListener(`keyboard${MOMENT}Show`, () => setOpen(true));
    const hidden = Keyboard.addListener(`keyboard${MOMENT}Hide`, () => setOpen(false));
    return () => [shown, hidden].forEach((listener) => listener.remove());
  }, []);
  return open;
}

/** Holds a screen's main action above the home bar, or just above the keyboard. */
export function BottomBar({ clear, children }: { clear?: boolean; children: ReactNode }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = Math.max(useKeyboardOpen() ? 0 : bottom, spacing.md);
  return <View style={[styles.bar, !clear && styles.solid, { paddingBottom }]}>{children}</View>;
}

const useStyles = themedStyles(({ colors }) => ({
  bar: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  solid: { backgroundColor: colors.surface, ...shadows.cover },
}));
