import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { IconButton } from '@/components/ui';
import { radii, shadows, spacing } from '@/constants/theme';
import { moveCamera, type Camera, type Size } from '@/utils/mapCamera';

/** Draws a map once its size is known. */
export function MapFrame(props: {
  style: StyleProp<ViewStyle>;
  children: (size: Size) => ReactNode;
}) {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      testID="map-frame"
      style={[styles.frame, props.style]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A tab that is out of sight measures nothing.
        if (layout.width && layout.height) setSize({ width: layout.width, height: layout.height });
      }}
    >
      {size && props.children(size)}
    </View>
  );
}

interface ControlsProps {
  camera: Camera;
  onCameraChange: (camera: Camera) => void;
  locating: boolean;
  onLocate: () => void;
}

export function MapControls({ camera, onCameraChange, locating, onLocate }: ControlsProps) {
  const { t } = useTranslation();
  const look = { variant: 'surface', style: shadows.capsule } as const;
  const zoom = (scale: number) => () => onCameraChange(moveCamera(camera, scale));
  return (
    <View style={styles.controls}>
      <IconButton
        {...look}
        icon="navigate-outline"
        label={t('venues.map.myPosition')}
        busy={locating}
        onPress={onLocate}
      />
      <IconButton {...look} icon="add" label={t('venues.map.zoomIn')} onPress={zoom(2)} />
      <IconButton {...look} icon="remove" label={t('venues.map.zoomOut')} onPress={zoom(0.5)} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.panel },
  controls: { position: 'absolute', top: spacing.md, right: spacing.md, gap: spacing.sm },
});
