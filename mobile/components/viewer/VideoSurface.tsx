import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';

interface Props {
  url: string;
  preview: boolean;
  autoPlay: boolean;
  onPlayerChange?: (player: VideoPlayer | null) => void;
}

export default function VideoSurface({ url, preview, autoPlay, onPlayerChange }: Props) {
  const player = useVideoPlayer({ uri: url, useCaching: true }, (made) => {
    made.muted = preview;
    made.loop = preview;
    // Unless told otherwise, iOS stops the user's music even for a silent clip.
    made.audioMixingMode = preview ? 'mixWithOthers' : 'auto';
  });
  const announce = useEffectEvent((current: VideoPlayer | null) => onPlayerChange?.(current));

  useEffect(() => {
    announce(player);
    return () => announce(null);
  }, [player]);

  // A browser reports an error when a clip is taken away while it still waits to start.
  useEffect(() => {
    if (!autoPlay) return;
    if (player.status === 'readyToPlay') return player.play();
    const waiting = player.addListener('statusChange', ({ status }) => {
      if (status !== 'readyToPlay') return;
      waiting.remove();
      player.play();
    });
    return () => waiting.remove();
  }, [player, autoPlay]);

  return (
    <VideoView
      player={player}
      nativeControls={false}
      playsInline
      contentFit="cover"
      // Android's default surface ignores rounded corners and transforms.
      surfaceType="textureView"
      style={styles.surface}
    />
  );
}

const styles = StyleSheet.create({
  surface: { position: 'absolute', width: '100%', height: '100%' },
});
