import { useState, type ReactNode } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
} from 'react-native';
import { themedStyles, useEasedValue } from '@/hooks/theme';

export interface OverlayProps {
  visible: boolean;
  /** The user asked to close it. */
  onClose: () => void;
  /** It has left the screen; only now can iOS present something else. */
  onClosed?: () => void;
}

interface Props extends OverlayProps {
  label?: string;
  /** Draws the content, given how far it has come in, from 0 to 1. */
  children: (shown: Animated.Value) => ReactNode;
}

/** A modal over a scrim, which stays mounted while it animates out. */
export function Overlay({ visible, onClose, onClosed, label, children }: Props) {
  const [presented, setPresented] = useState(visible);
  if (visible && !presented) setPresented(true);

  function left() {
    setPresented(false);
    // Android's modal reports no dismissal.
    if (Platform.OS === 'android') onClosed?.();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      aria-label={label}
      visible={presented}
      onRequestClose={onClose}
      onDismiss={onClosed}
    >
      <Stage visible={visible} onClose={onClose} onClosed={left}>
        {children}
      </Stage>
    </Modal>
  );
}

function Stage({ visible, onClose, onClosed, children }: Props) {
  const styles = useStyles();
  const shown = useEasedValue(visible ? 1 : 0, {
    from: 0,
    duration: visible ? 240 : 160,
    onArrive: visible ? undefined : onClosed,
  });
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.stage} onAccessibilityEscape={onClose}>
      <Animated.View style={[styles.scrim, { opacity: shown }]} aria-hidden>
        <Pressable tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </Animated.View>
      {children(shown)}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  stage: { flex: 1 },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
}));
