import { type ReactNode, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import type { CameraPreviewProps } from '../../src/ports/camera-preview';
import { addTempBlob } from './browser-temp-file-store';
import { createCanvasContext, encodeCanvasJpeg } from './canvas';

/** Long and short edge of the sensor frame. */
const FRAME_SIZES = { photo: [960, 720], video: [640, 360] } as const;
const MAX_ZOOM_FACTOR = 4;
const JPEG_QUALITY = 92;

/** Crops the camera's frame centrally to the shape of `canvas`. */
function drawFrame(canvas: HTMLCanvasElement, video: HTMLVideoElement, zoom: number): void {
  const coverScale = Math.max(canvas.width / video.videoWidth, canvas.height / video.videoHeight);
  const scale = coverScale * (1 + zoom * (MAX_ZOOM_FACTOR - 1));
  const width = video.videoWidth * scale;
  const height = video.videoHeight * scale;
  canvas
    .getContext('2d', { alpha: false })
    ?.drawImage(video, (canvas.width - width) / 2, (canvas.height - height) / 2, width, height);
}

function stopStream(stream: MediaStream | null): void {
  for (const track of stream?.getTracks() ?? []) track.stop();
}

function recordUntilStopped(recorder: MediaRecorder): Promise<string> {
  return new Promise((resolve) => {
    // Without a time slice there is one event, whose data is a complete file with its duration.
    recorder.ondataavailable = ({ data }) => resolve(addTempBlob(data));
    recorder.start();
  });
}

/** Preview, photos and videos all come from one canvas. A webcam has no flash. */
export function BrowserCameraPreview(props: CameraPreviewProps): ReactNode {
  const { ref, mode, facing } = props;
  const hasAudio = mode === 'video' && !props.isMuted;
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const streamRef = useRef<MediaStream | null>(null);
  const recorderRef = useRef<MediaRecorder | null>(null);
  const windowSize = useWindowDimensions();
  const [longEdge, shortEdge] = FRAME_SIZES[mode];
  const isLandscape = windowSize.width > windowSize.height;

  const reportReady = useEffectEvent(() => props.onReady());
  const reportError = useEffectEvent((error: Error) => props.onError(error));
  const showFrame = useEffectEvent((video: HTMLVideoElement) => {
    if (canvasRef.current) drawFrame(canvasRef.current, video, props.zoom);
  });

  useEffect(() => {
    const video = document.createElement('video');
    let isActive = true;

    function showFrames(): void {
      if (!isActive) return;
      showFrame(video);
      video.requestVideoFrameCallback(showFrames);
    }

    async function startCamera(): Promise<void> {
      const stream = await navigator.mediaDevices.getUserMedia({
        video: { facingMode: facing === 'back' ? 'environment' : 'user', height: 720 },
        audio: hasAudio,
      });
      if (!isActive) return stopStream(stream);
      streamRef.current = stream;
      video.muted = true;
      video.srcObject = stream;
      await video.play();
      showFrames();
      if (isActive) reportReady();
    }

    startCamera().catch((error: Error) => isActive && reportError(error));
    return () => {
      isActive = false;
      recorderRef.current?.stop();
      stopStream(streamRef.current);
      streamRef.current = null;
    };
  }, [facing, mode, hasAudio]);

  useImperativeHandle(ref, () => {
    function getCamera(): { canvas: HTMLCanvasElement; stream: MediaStream } {
      if (!canvasRef.current || !streamRef.current) throw new Error('camera is not ready');
      return { canvas: canvasRef.current, stream: streamRef.current };
    }
    return {
      async takePhoto() {
        const { canvas } = getCamera();
        const context = createCanvasContext(canvas.width, canvas.height);
        context.drawImage(canvas, 0, 0);
        return encodeCanvasJpeg(context, JPEG_QUALITY);
      },
      async recordVideo() {
        const { canvas, stream } = getCamera();
        const tracks = [...canvas.captureStream().getTracks(), ...stream.getAudioTracks()];
        recorderRef.current = new MediaRecorder(new MediaStream(tracks));
        return recordUntilStopped(recorderRef.current);
      },
      stopRecording: () => recorderRef.current?.stop(),
    };
  }, []);

  return (
    <canvas
      ref={canvasRef}
      width={isLandscape ? longEdge : shortEdge}
      height={isLandscape ? shortEdge : longEdge}
      className="camera-preview"
      // As on Android, the front camera's preview is mirrored and its captures are not.
      style={facing === 'front' ? { transform: 'scaleX(-1)' } : undefined}
    />
  );
}
