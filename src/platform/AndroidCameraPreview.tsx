import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getVaultNative } from '../../modules/vault-native/src/vault-native-module';
import type { CameraPreviewProps } from '../ports/camera-preview';

const JPEG_QUALITY = 95;

export function AndroidCameraPreview({
  ref,
  mode,
  facing,
  flash,
  zoom,
  isMuted,
  onReady,
  onError,
}: CameraPreviewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(
    ref,
    () => ({
      async takePhoto() {
        // Without `pictureRef`, or with `skipProcessing`, the library writes a file. With `exif`,
        // it does not turn the bitmap upright.
        const picture = await cameraRef.current?.takePictureAsync({ pictureRef: true });
        if (!picture) throw new Error('CameraView is not mounted');
        try {
          return await getVaultNative().encodeImageReference(picture, JPEG_QUALITY);
        } finally {
          picture.release();
        }
      },
      async recordVideo() {
        const recording = await cameraRef.current?.recordAsync();
        if (!recording) throw new Error('CameraView is not mounted');
        return recording.uri;
      },
      stopRecording: () => cameraRef.current?.stopRecording(),
    }),
    [],
  );

  // `ratio` is left out, because it would letterbox the preview. The default is 4:3, cropped.
  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      mode={mode === 'photo' ? 'picture' : 'video'}
      facing={facing}
      flash={mode === 'photo' ? flash : 'off'}
      enableTorch={mode === 'video' && flash === 'on'}
      zoom={zoom}
      mute={isMuted}
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}
