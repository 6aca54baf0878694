import { useEventListener } from 'expo';
import { useAudioPlayer } from 'expo-audio';
import { useVideoPlayer, VideoView, type VideoPlayerStatus } from 'expo-video';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { PrivateImage } from '../../components/media/PrivateImage';
import { Icon } from '../../components/primitives/Icon';
import { usePlatform } from '../../hooks/app/use-platform';
import type { CameraHandle } from '../../ports/camera-preview';
import { createFailure } from '../../services/self-test/check-result';
import type { Probe } from '../../services/self-test/self-test-controller';

const FILL_STYLE = { position: 'absolute', width: '100%', height: '100%' } as const;

type ProbeCallbacks = Pick<Probe, 'onComplete' | 'onError'>;
type MediaProbeProps = ProbeCallbacks & { readonly uri: string };

function ignoreEvent(): void {}

function ImageProbe({ uri, onComplete, onError }: MediaProbeProps): ReactElement {
  return (
    <PrivateImage
      uri={uri}
      style={FILL_STYLE}
      onLoad={() => onComplete()}
      onError={() => onError(createFailure('imageViewError'))}
    />
  );
}

function VideoProbe({ uri, onComplete, onError }: MediaProbeProps): ReactElement {
  const player = useVideoPlayer({ uri, useCaching: false }, (newPlayer) => {
    newPlayer.muted = true;
  });
  const hasStartedRef = useRef(false);

  function handleStatus(status: VideoPlayerStatus): void {
    if (status === 'error') onError(createFailure('playerError'));
    if (status !== 'readyToPlay' || hasStartedRef.current) return;
    hasStartedRef.current = true;
    player.play();
  }

  useEventListener(player, 'statusChange', ({ status }) => handleStatus(status));
  useEventListener(player, 'playToEnd', () => onComplete());
  // The player starts loading when it is created, before the listener is added.
  const handleInitialStatus = useEffectEvent(() => handleStatus(player.status));
  useEffect(() => handleInitialStatus(), []);

  return (
    <VideoView
      player={player}
      nativeControls={false}
      surfaceType="textureView"
      playsInline
      style={FILL_STYLE}
    />
  );
}

function AudioProbe({ uri, onComplete, onError }: MediaProbeProps): ReactElement {
  const player = useAudioPlayer({ uri });
  useEventListener(player, 'playbackStatusUpdate', ({ error, didJustFinish }) => {
    if (error) onError(createFailure('playerError'));
    else if (didJustFinish) onComplete();
  });
  useEffect(() => player.play(), [player]);
  return <Icon name="volume-2" tone="secondary" />;
}

function PdfProbe({ uri, onComplete, onError }: MediaProbeProps): ReactElement {
  const { PdfView } = usePlatform();
  return (
    <View style={FILL_STYLE}>
      <PdfView
        ref={null}
        uri={uri}
        password={null}
        initialPageIndex={0}
        scale={1}
        onPageChange={() => onComplete()}
        onScaleChange={ignoreEvent}
        onPress={ignoreEvent}
        onError={(reason) => onError(createFailure(reason))}
      />
    </View>
  );
}

function CameraProbe({
  verifyPhoto,
  onComplete,
  onError,
}: ProbeCallbacks & { readonly verifyPhoto: (jpeg: Uint8Array) => Promise<void> }): ReactElement {
  const { CameraPreview } = usePlatform();
  const cameraRef = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady) cameraRef.current?.takePhoto().then(verifyPhoto).then(onComplete, onError);
  }, [isReady, verifyPhoto, onComplete, onError]);

  return (
    <CameraPreview
      ref={cameraRef}
      mode="photo"
      facing="back"
      flash="off"
      zoom={0}
      onReady={() => setIsReady(true)}
      onError={onError}
    />
  );
}

const MEDIA_PROBES = { image: ImageProbe, video: VideoProbe, audio: AudioProbe, pdf: PdfProbe };

/** Mounts the native view that a check asks for. It must be on screen, or it gets no surface. */
export function ProbeView({ probe }: { readonly probe: Probe }): ReactElement {
  const { id, request, ...callbacks } = probe;
  if (request.kind === 'camera') {
    return <CameraProbe key={id} verifyPhoto={request.verifyPhoto} {...callbacks} />;
  }
  const MediaProbe = MEDIA_PROBES[request.kind];
  return <MediaProbe key={id} uri={request.uri} {...callbacks} />;
}
