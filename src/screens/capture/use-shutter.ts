import { useRef, useState, type RefObject } from 'react';
import { playHaptic } from '../../hooks/feedback/haptics';
import { useActivity } from '../../hooks/session/use-activity';
import { usePlatform } from '../../hooks/app/use-platform';
import { useSession } from '../../hooks/session/use-session';
import { getCaptureNameWords } from '../../messages/capture-messages';
import type { CameraHandle, CameraPreviewProps } from '../../ports/camera-preview';
import type { CaptureResult, CaptureTarget } from '../../services/capture/capture';
import { capturePhoto } from '../../services/capture/save-capture';
import { startRecording, type ActiveRecording } from '../../services/capture/start-recording';
import { useCaptureReport } from './use-capture-report';
import { useDoubleTapGuard } from './use-double-tap-guard';
import { useLeaveGuard } from './use-leave-guard';

export type CameraMode = CameraPreviewProps['mode'];

export interface Shutter {
  readonly cameraRef: RefObject<CameraHandle | null>;
  /** The kind of capture that occupies the camera. Saving does not occupy it. */
  readonly activeMode: CameraMode | null;
  /** True for a moment after a video was started or stopped. */
  readonly isBlocked: boolean;
  /** Captures that are not saved yet, including the active one. */
  readonly pendingCount: number;
  /** Items captured on this screen, newest first. */
  readonly itemIds: readonly string[];
  /** Takes a photo, starts a video, or stops the video that is recording. */
  readonly pressShutter: (mode: CameraMode) => void;
}

export function useShutter(target: CaptureTarget): Shutter {
  const platform = usePlatform();
  const session = useSession();
  const reportCapture = useCaptureReport();
  const cameraRef = useRef<CameraHandle>(null);
  const cameraTaskRef = useRef<Promise<unknown> | null>(null);
  const recordingRef = useRef<ActiveRecording | null>(null);
  const { isBlocked, blockSecondTap } = useDoubleTapGuard();
  const [activeMode, setActiveMode] = useState<CameraMode | null>(null);
  const [pendingCount, setPendingCount] = useState(0);
  const [itemIds, setItemIds] = useState<readonly string[]>([]);

  useActivity(activeMode === 'video');
  useLeaveGuard(activeMode !== null, async () => {
    recordingRef.current?.stopRecording();
    await cameraTaskRef.current;
  });

  function occupyCamera<Result>(mode: CameraMode, task: Promise<Result>): Promise<Result> {
    cameraTaskRef.current = task;
    setActiveMode(mode);
    void Promise.allSettled([task]).then(() => {
      cameraTaskRef.current = null;
      setActiveMode(null);
    });
    return task;
  }

  function startCapture(camera: CameraHandle, mode: CameraMode): Promise<CaptureResult> {
    const namedTarget = { ...target, ...getCaptureNameWords(mode) };
    if (mode === 'photo') {
      return capturePhoto(platform, session, namedTarget, () =>
        occupyCamera(mode, camera.takePhoto()),
      );
    }
    const recording = startRecording(
      platform,
      session,
      { ...namedTarget, kind: mode },
      (stopSignal) => {
        stopSignal.addEventListener('abort', () => camera.stopRecording());
        return camera.recordVideo();
      },
    );
    recordingRef.current = recording;
    void occupyCamera(mode, recording.delivery);
    return recording.result;
  }

  function pressShutter(mode: CameraMode): void {
    const camera = cameraRef.current;
    playHaptic('selection');
    if (mode === 'video') blockSecondTap();
    if (activeMode === 'video') recordingRef.current?.stopRecording();
    if (!camera || cameraTaskRef.current) return;
    setPendingCount((count) => count + 1);
    void reportCapture(mode, startCapture(camera, mode)).then((itemId) => {
      setPendingCount((count) => count - 1);
      if (itemId !== null) setItemIds((earlierIds) => [itemId, ...earlierIds]);
    });
  }

  return { cameraRef, activeMode, isBlocked, pendingCount, itemIds, pressShutter };
}
