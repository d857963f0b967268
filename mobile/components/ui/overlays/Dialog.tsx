import { BlurView } from 'expo-blur';
import { useTranslation } from 'react-i18next';
import { Animated, ScrollView, View } from 'react-native';
import { radii, spacing } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';
import type { Question } from '@/services/overlays';
import { Text } from '../basics/Text';
import { Button } from '../controls/Button';
import { Overlay, type OverlayProps } from './Overlay';

interface Props extends OverlayProps, Question {
  onConfirm: () => void;
}

export function Dialog({
  title,
  body,
  confirmLabel,
  cancelLabel,
  destructive,
  onConfirm,
  ...overlay
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Overlay {...overlay} label={title}>
      {(shown) => (
        <View style={styles.centre}>
          <BlurView tint="dark" intensity={overlay.visible ? 20 : 0} style={styles.blur} />
          <Animated.View style={[styles.dialog, { opacity: shown }]}>
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.words}>
              <Text variant="cardTitle" role="heading" align="center">
                {title}
              </Text>
              {!!body && <Text align="center">{body}</Text>}
            </ScrollView>
            <View style={styles.buttons}>
              <Button
                variant="secondary"
                label={cancelLabel ?? t('common.cancel')}
                onPress={overlay.onClose}
                style={styles.button}
              />
              <Button
                variant={destructive ? 'destructive' : 'primary'}
                label={confirmLabel}
                onPress={onConfirm}
                style={styles.button}
              />
            </View>
          </Animated.View>
        </View>
      )}
    </Overlay>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.gutter,
    pointerEvents: 'box-none',
  },
  blur: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  dialog: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '85%',
    gap: spacing.gutter,
    padding: spacing.section,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  words: { gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%' },
}));
