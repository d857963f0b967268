import type { Media } from '@nightlife/contract';
import type { VideoPlayer as Player } from 'expo-video';
import { lazy, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Picture, Tag } from '@/components/ui';
import { useReducedMotion } from '@/hooks/theme';
import { usePlaybackTurn } from '@/hooks/viewer/usePlaybackTurn';

const VideoSurface = lazy(() => import('./VideoSurface'));

interface Props {
  media: Media;
  /** Without it there is only the poster, and no player is made. */
  playing: boolean;
  /** An inline preview: silent, looping, and still under reduced motion. */
  muted?: boolean;
  onPlayerChange?: (player: Player | null) => void;
  style?: StyleProp<ViewStyle>;
}

export function VideoPlayer({ media, playing, muted = false, onPlayerChange, style }: Props) {
  const { t } = useTranslation();
  const reducedMotion = useReducedMotion();
  const hasTurn = usePlaybackTurn(playing && media.status === 'ready' && !(muted && reducedMotion));
  return (
    <View style={[styles.frame, style]}>
      <Picture source={media} style={StyleSheet.absoluteFill} />
      {hasTurn && (
        <Suspense>
          <VideoSurface
            key={media.url}
            url={media.url}
            preview={muted}
            autoPlay={!reducedMotion}
            onPlayerChange={onPlayerChange}
          />
        </Suspense>
      )}
      {!muted && media.status === 'processing' && (
        <Tag
          tone="frosted"
          icon="hourglass-outline"
          label={t('gallery.video.processing')}
          style={styles.note}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center', overflow: 'hidden', pointerEvents: 'none' },
  note: { alignSelf: 'center' },
});
