import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { RotatedView } from '../../components/media/RotatedView';
import { useToast } from '../../hooks/feedback/use-toast';
import { useSession } from '../../hooks/session/use-session';
import { useMediaUri } from '../../hooks/vault/use-media-uri';
import { addRotations } from '../../lib/media/rotation';
import { getMotionVideo, type Item } from '../../lib/vault';
import { MediaProcessingError } from '../../services/media/media-error';
import { openMotionVideoUri } from '../../services/media/media-uri';

interface PlayerProps {
  readonly uri: string;
  readonly onEnd: () => void;
  readonly onError: (error: unknown) => void;
}

function Player({ uri, onEnd, onError }: PlayerProps): ReactElement {
  const session = useSession();
  const player = useVideoPlayer({ uri, useCaching: false });

  function handleStatus({ status }: Pick<typeof player, 'status'>): void {
    if (status === 'error') onError(new MediaProcessingError({ code: 'motionVideoUnplayable' }));
    if (status === 'readyToPlay' && !session.signal.aborted) player.play();
  }
  useEventListener(player, 'statusChange', handleStatus);
  useEventListener(player, 'playToEnd', onEnd);
  // The player starts loading when it is created, before the listener is added.
  const handleInitialStatus = useEffectEvent(() => handleStatus(player));
  useEffect(() => handleInitialStatus(), [player]);
  useEffect(() => session.addLockHandler(() => player.pause()), [session, player]);

  return (
    <VideoView
      player={player}
      contentFit="contain"
      nativeControls={false}
      // The photo shows through until the first frame, which a SurfaceView would not allow.
      surfaceType="textureView"
      useExoShutter={false}
      playsInline
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}

interface MotionVideoProps {
  readonly photo: Item;
  /** Also called after an error, which this component shows. */
  readonly onEnd: () => void;
}

/** Plays the video of a live or motion photo once, over the photo. */
export function MotionVideo({ photo, onEnd }: MotionVideoProps): ReactElement {
  const video = getMotionVideo(photo, useSession().vault);
  const { showError } = useToast();
  const { uri, error } = useMediaUri(photo, openMotionVideoUri);

  function handleError(cause: unknown): void {
    showError(cause);
    onEnd();
  }
  const handleOpenError = useEffectEvent(handleError);
  useEffect(() => {
    if (error !== null) handleOpenError(error);
  }, [error]);

  return (
    <RotatedView rotation={addRotations(photo.rotation, video?.rotation ?? 0)}>
      {uri !== null && <Player uri={uri} onEnd={onEnd} onError={handleError} />}
    </RotatedView>
  );
}
