import type { VideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';

const POLL_MS = 200;

/** A player stops a little short of the length that the file states. */
const ENDED_WITHIN_MS = 150;

const stateOf = (player: VideoPlayer) => ({
  playing: player.playing,
  muted: player.muted,
  failed: player.status === 'error',
  positionMs: player.currentTime * 1000,
});

const steer = (player: VideoPlayer, change: Partial<Pick<VideoPlayer, 'muted' | 'currentTime'>>) =>
  Object.assign(player, change);

/** A player's state and controls. */
export function usePlayback(player: VideoPlayer, durationMs: number) {
  const [state, setState] = useState(() => stateOf(player));
  const read = () => setState(stateOf(player));

  useEffect(() => {
    const timer = setInterval(() => setState(stateOf(player)), POLL_MS);
    return () => clearInterval(timer);
  }, [player]);

  return {
    ...state,
    positionMs: Math.min(state.positionMs, durationMs),
    togglePlay() {
      if (player.playing) return player.pause();
      if (state.positionMs > durationMs - ENDED_WITHIN_MS) steer(player, { currentTime: 0 });
      player.play();
    },
    toggleSound() {
      steer(player, { muted: !player.muted });
      read();
    },
    seek(positionMs: number) {
      steer(player, { currentTime: positionMs / 1000 });
      setState({ ...state, positionMs });
    },
  };
}
