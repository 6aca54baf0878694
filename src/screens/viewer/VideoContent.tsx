import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useEffectEvent, useLayoutEffect, useState, type ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { PassThroughView } from '../../components/PassThroughView';
import { Spinner } from '../../components/Spinner';
import type { OpenPageProps } from './page-props';
import { PlaybackControls } from './PlaybackControls';
import { TapArea } from './TapArea';

const TIME_UPDATE_INTERVAL_SEC = 0.25;
/** ExoPlayer's default is over 100 MB of the Java heap, which a local file does not need. */
const BUFFER_OPTIONS = { preferredForwardBufferDuration: 10, maxBufferBytes: 48_000_000 };

export function VideoContent(props: OpenPageProps): ReactElement {
  const { item, uri, shouldAutoplay, onTap, onUnsupported } = props;
  const player = useVideoPlayer({ uri, useCaching: false }, (newPlayer) => {
    newPlayer.bufferOptions = BUFFER_OPTIONS;
  });
  const status = useEvent(player, 'statusChange')?.status ?? player.status;
  const isPlaying = useEvent(player, 'playingChange')?.isPlaying ?? false;
  const [positionSec, setPositionSec] = useState(0);
  const [isMuted, setIsMuted] = useState(false);
  /** Null until the player has been ready once. */
  const [durationSec, setDurationSec] = useState<number | null>(null);

  useEventListener(player, 'timeUpdate', ({ currentTime }) => setPositionSec(currentTime));

  // A layout effect, whose cleanup runs before `useVideoPlayer` releases the player.
  useLayoutEffect(() => {
    player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
    return () => {
      player.timeUpdateEventInterval = 0;
    };
  }, [player]);

  const handleStatus = useEffectEvent(() => {
    if (status === 'error') onUnsupported();
    if (status !== 'readyToPlay' || durationSec !== null) return;
    const { duration } = player;
    const isDurationKnown = Number.isFinite(duration) && duration > 0;
    setDurationSec(isDurationKnown ? duration : (item.durationMs ?? 0) / 1000);
    if (shouldAutoplay) player.play();
  });
  useEffect(() => handleStatus(), [status]);

  const isLoading = durationSec === null || status === 'loading';
  return (
    <>
      <VideoView
        player={player}
        contentFit="contain"
        nativeControls={false}
        allowsPictureInPicture={false}
        // Native full screen is another activity, so entering it would lock the vault.
        fullscreenOptions={{ enable: false }}
        // A SurfaceView would not follow the pager's transforms, or let the poster show through.
        surfaceType="textureView"
        useExoShutter={false}
        playsInline
        style={{ position: 'absolute', width: '100%', height: '100%' }}
      />
      <TapArea onTap={onTap} />
      <PassThroughView className="absolute inset-0 items-center justify-center">
        {isLoading && <Spinner size="large" label="Loading" />}
        {!isLoading && !isPlaying && positionSec === 0 && (
          <IconButton
            variant="floating"
            size={72}
            icon="play"
            label="Start video"
            onPress={() => player.play()}
          />
        )}
      </PassThroughView>
      {durationSec !== null && (
        <PlaybackControls
          isPlaying={isPlaying}
          isMuted={isMuted}
          positionSec={positionSec}
          durationSec={durationSec}
          onPlay={() => player.play()}
          onPause={() => player.pause()}
          onSeek={(targetSec) => {
            player.currentTime = targetSec;
            setPositionSec(targetSec);
          }}
          onMutedChange={(shouldMute) => {
            player.muted = shouldMute;
            setIsMuted(shouldMute);
          }}
        />
      )}
    </>
  );
}
