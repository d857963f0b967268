import { CameraView, type BarcodeSettings } from 'expo-camera';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { EmptyState, Text } from '@/components/ui';
import { radii } from '@/constants/theme';
import { useCamera } from '@/hooks/door/useCamera';
import { themedStyles, useTheme } from '@/hooks/theme';
import { openSettings } from '@/services/device/settings';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };

interface Props {
  /** The camera runs only while its screen is in front. */
  inFront: boolean;
  torch: boolean;
  checking?: boolean;
  /** Called many times a second while a code is in view. On the web the first one given is kept. */
  onCode: (code: string) => void;
}

export function Viewfinder({ inFront, torch, checking, onCode }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const camera = useCamera(inFront);
  const [mountFailed, setMountFailed] = useState(false);

  function retry() {
    setMountFailed(false);
    camera.retryReader();
  }

  if (camera.refused) {
    return (
      <EmptyState
        icon="camera-outline"
        title={t('events.door.cameraTitle')}
        body={t('events.door.cameraBody')}
        action={{ label: t('common.openSettings'), onPress: openSettings }}
      />
    );
  }
  if (mountFailed || camera.readerFailed) {
    return (
      <EmptyState
        icon="camera-outline"
        title={t('events.door.cameraFailed')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    );
  }
  return (
    <>
      <View style={styles.square}>
        {camera.ready && inFront ? (
          <CameraView
            facing="back"
            enableTorch={torch}
            barcodeScannerSettings={QR_ONLY}
            onBarcodeScanned={({ data }) => onCode(data)}
            onMountError={() => setMountFailed(true)}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <ActivityIndicator color={colors.white} aria-label={t('common.loading')} />
        )}
        <View style={styles.frame} />
      </View>
      <Text variant="post" color="onDarkMuted" align="center" aria-live="polite">
        {t(checking ? 'events.door.checking' : 'events.door.aim')}
      </Text>
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  square: {
    aspectRatio: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.black,
  },
  frame: {
    position: 'absolute',
    inset: '12%',
    borderWidth: 3,
    borderRadius: radii.card,
    borderColor: colors.onDarkMuted,
    pointerEvents: 'none',
  },
}));
