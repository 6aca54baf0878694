import { useEventListener } from 'expo';
import { useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import type { OpenPageProps } from './page-props';
import { PlaybackControls } from './PlaybackControls';

const STATUS_INTERVAL_MS = 200;

export function AudioContent(props: OpenPageProps): ReactElement | null {
  const { item, uri, shouldAutoplay, onUnsupported } = props;
  const player = useAudioPlayer({ uri }, { updateInterval: STATUS_INTERVAL_MS });
  const status = useAudioPlayerStatus(player);
  const [isMuted, setIsMuted] = useState(false);
  const [speed, setSpeed] = useState(1);
  const [hasLoaded, setHasLoaded] = useState(false);

  // An error appears in one status only, which a render could miss.
  useEventListener(player, 'playbackStatusUpdate', ({ error, isLoaded }) => {
    if (error) onUnsupported();
    else if (isLoaded) setHasLoaded(true);
  });
  useEffect(() => {
    if (player.isLoaded) setHasLoaded(true);
  }, [player]);

  const startAutoplay = useEffectEvent(() => shouldAutoplay && player.play());
  useEffect(() => {
    if (hasLoaded) startAutoplay();
  }, [hasLoaded]);

  if (!hasLoaded) return null;
  return (
    <PlaybackControls
      isPlaying={status.playing}
      isMuted={isMuted}
      speed={speed}
      positionSec={status.currentTime}
      durationSec={status.duration || (item.durationMs ?? 0) / 1000}
      onPlay={() => player.play()}
      onPause={() => player.pause()}
      onSeek={(targetSec) => void player.seekTo(targetSec)}
      onMutedChange={(shouldMute) => {
        player.muted = shouldMute;
        setIsMuted(shouldMute);
      }}
      onSpeedChange={(nextSpeed) => {
        player.setPlaybackRate(nextSpeed);
        setSpeed(nextSpeed);
      }}
    />
  );
}
