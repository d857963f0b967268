import { useState } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui';
import { shadows, spacing } from '@/constants/theme';
import { useEasedValue } from '@/hooks/theme';
import { showError } from '@/services/errorMessages';

type Props = Omit<ButtonProps, 'onPress'> & { onPress: () => Promise<unknown> };

/** Drops in over the list without moving it. */
export function LivePill({ onPress, ...button }: Props) {
  const [busy, setBusy] = useState(false);
  const opacity = useEasedValue(1, { from: 0 });
  const translateY = opacity.interpolate({ inputRange: [0, 1], outputRange: [-16, 0] });

  function press() {
    setBusy(true);
    void onPress()
      .catch(showError)
      .finally(() => setBusy(false));
  }

  return (
    <Animated.View
      aria-live="polite"
      style={[styles.place, { opacity, transform: [{ translateY }] }]}
    >
      <Button {...button} haptic="tap" busy={busy} onPress={press} style={shadows.tabBar} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', top: spacing.sm, alignSelf: 'center' },
});
