import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, VideoView, type VideoPlayerStatus } from 'expo-video';
import { useEffect, useEffectEvent, useLayoutEffect, useState, type ReactElement } from 'react';
import { IconButton } from '../../components/controls/IconButton';
import { RotatedView } from '../../components/media/RotatedView';
import { PassThroughView } from '../../components/primitives/PassThroughView';
import { Spinner } from '../../components/feedback/Spinner';
import { usePlatform } from '../../hooks/app/use-platform';
import { useStore } from '../../hooks/app/use-store';
import { useSession } from '../../hooks/session/use-session';
import { t } from '../../messages/translate';
import { createItemPreview } from '../../services/preview/create-item-preview';
import { defineSessionState } from '../../services/session/session-state';
import { createStore } from '../../services/store';
import type { OpenPageProps } from './page-props';
import { PlaybackControls } from './PlaybackControls';
import { TapArea } from './TapArea';
import { useSlideStatus } from './use-slideshow';

const TIME_UPDATE_INTERVAL_SEC = 0.25;
/** ExoPlayer's default is over 100 MB of the Java heap, which a local file does not need. */
const BUFFER_OPTIONS = { preferredForwardBufferDuration: 10, maxBufferBytes: 48_000_000 };

/** Shared by all videos, so that a muted slideshow stays silent. */
const getMutedStore = defineSessionState(() => createStore(false));

export function VideoContent(props: OpenPageProps): ReactElement {
  const { item, uri, shouldAutoplay, isSlideshow, onTap, onUnsupported } = props;
  const session = useSession();
  const { mediaDecoder } = usePlatform();
  const player = useVideoPlayer({ uri, useCaching: false }, (newPlayer) => {
    newPlayer.bufferOptions = BUFFER_OPTIONS;
    // Off by default on Android, where voices would rise with the speed.
    newPlayer.preservesPitch = true;
  });
  const [status, setStatus] = useState<VideoPlayerStatus>('idle');
  const isPlaying = useEvent(player, 'playingChange')?.isPlaying ?? false;
  const [positionSec, setPositionSec] = useState(0);
  const mutedStore = getMutedStore(session);
  const isMuted = useStore(mutedStore);
  const [speed, setSpeed] = useState(1);
  const [hasEnded, setHasEnded] = useState(false);
  const [hasVideoFrame, setHasVideoFrame] = useState(true);
  /** Null until the player has been ready once. */
  const [durationSec, setDurationSec] = useState<number | null>(null);

  useEventListener(player, 'timeUpdate', ({ currentTime }) => setPositionSec(currentTime));
  useEventListener(player, 'statusChange', (event) => setStatus(event.status));
  useEventListener(player, 'playToEnd', () => setHasEnded(true));
  useSlideStatus(props, isPlaying ? 'playing' : hasEnded ? 'ended' : 'pending');
  // The player starts loading when it is created, before the listener is added.
  useEffect(() => setStatus(player.status), [player]);

  useEffect(() => {
    player.muted = isMuted;
  }, [player, isMuted]);

  // A layout effect, whose cleanup runs before `useVideoPlayer` releases the player.
  useLayoutEffect(() => {
    player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
    return () => {
      player.timeUpdateEventInterval = 0;
    };
  }, [player]);

  // Without a decoder for the picture, a player plays the sound alone and reports no error.
  async function canDecodeVideoFrame(): Promise<boolean> {
    const tracks = player.availableVideoTracks;
    if (tracks.length > 0 ? tracks.some((track) => track.isSupported) : item.thumbLength > 0) {
      return true;
    }
    return (await createItemPreview(mediaDecoder, { uri }, 'video')) !== null;
  }

  const handleStatus = useEffectEvent(() => {
    if (status === 'error' || !hasVideoFrame) onUnsupported();
    if (status !== 'readyToPlay' || durationSec !== null) return;
    const { duration } = player;
    const isDurationKnown = Number.isFinite(duration) && duration > 0;
    setDurationSec(isDurationKnown ? duration : (item.durationMs ?? 0) / 1000);
    if (shouldAutoplay) player.play();
    void canDecodeVideoFrame().then(setHasVideoFrame);
  });
  useEffect(() => handleStatus(), [status, hasVideoFrame]);

  const isSlidePlayable = isSlideshow && durationSec !== null && !hasEnded;
  useEffect(() => {
    if (isSlidePlayable && !session.signal.aborted) player.play();
  }, [isSlidePlayable, player, session]);

  const isLoading = durationSec === null || status === 'loading';
  return (
    <>
      <RotatedView rotation={item.rotation}>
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
      </RotatedView>
      <TapArea onTap={onTap} />
      <PassThroughView className="absolute inset-0 items-center justify-center">
        {isLoading && <Spinner size="large" label={t('common.loading')} />}
        {!isLoading && !isPlaying && !isSlideshow && positionSec === 0 && (
          <IconButton
            variant="floating"
            size={72}
            icon="play"
            label={t('viewer.playback.startVideo')}
            onPress={() => player.play()}
          />
        )}
      </PassThroughView>
      {durationSec !== null && (
        <PlaybackControls
          isPlaying={isPlaying}
          isMuted={isMuted}
          speed={speed}
          positionSec={positionSec}
          durationSec={durationSec}
          onPlay={() => player.play()}
          onPause={() => player.pause()}
          onSeek={(targetSec) => {
            player.currentTime = targetSec;
            setPositionSec(targetSec);
            if (targetSec < durationSec) setHasEnded(false);
          }}
          onRotateScreen={props.onRotateScreen}
          onMutedChange={mutedStore.setState}
          onSpeedChange={(nextSpeed) => {
            player.playbackRate = nextSpeed;
            setSpeed(nextSpeed);
          }}
        />
      )}
    </>
  );
}
