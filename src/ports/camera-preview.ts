import type { Ref } from 'react';

export interface CameraHandle {
  /** An upright JPEG that has never been in a file. */
  takePhoto(): Promise<Uint8Array>;
  /** Starts recording. Resolves to a temporary file's URI when it stops for any reason. */
  recordVideo(): Promise<string>;
  stopRecording(): void;
}

/**
 * Fills its parent, cropping centrally. The sensor frame is 4:3 in photo mode and 16:9 in video
 * mode, oriented as the window is, so a parent of that shape shows exactly what is captured.
 */
export interface CameraPreviewProps {
  readonly ref: Ref<CameraHandle>;
  readonly mode: 'photo' | 'video';
  readonly facing: 'back' | 'front';
  /** In video mode, `on` lights the torch. */
  readonly flash: 'off' | 'auto' | 'on';
  /** 0 to 1. */
  readonly zoom: number;
  /** Videos have no sound, and need no microphone permission. */
  readonly isMuted?: boolean;
  readonly onReady: () => void;
  readonly onError: (error: Error) => void;
}
