import mlKitModule from '@infinitered/react-native-mlkit-face-detection/build/module/RNMLKitFaceDetectionModule';
import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { phone } from '../../test/android/fake-phone';
import { createMemoryReader } from '../lib/byte-io';
import type { CameraHandle } from '../ports/camera-preview';
import { createAndroidPlatform } from './create-android-platform';

const createContent = (bytes: Uint8Array) => ({ ...createMemoryReader(bytes), mime: 'image/jpeg' });
const WHITE_IMAGE = { width: 40, height: 20, pixels: new Uint8Array(40 * 20 * 4).fill(255) };

test('a media URI serves ranges until it is revoked, which fails its pending reads', async () => {
  const { mediaUriProvider } = createAndroidPlatform();
  const content = createContent(Uint8Array.of(1, 2, 3, 4));
  const uri = mediaUriProvider.createUri(content);
  const stalledUri = mediaUriProvider.createUri({
    ...content,
    readRange: () => new Promise(() => {}),
  });
  expect([...(await phone.native.readMedia(uri, 1, 2))]).toEqual([2, 3]);
  const pendingRead = phone.native.readMedia(stalledUri);
  mediaUriProvider.revokeAllUris();
  await expect(pendingRead).rejects.toThrow('read failed');
  await expect(phone.native.readMedia(uri)).rejects.toThrow('revoked');
});

test('a read that fails releases none of its bytes', async () => {
  const uri = createAndroidPlatform().mediaUriProvider.createUri({
    ...createContent(new Uint8Array(4)),
    readRange: () => Promise.reject(new Error('blobDamaged')),
  });
  await expect(phone.native.readMedia(uri)).rejects.toThrow('read failed');
});

test('images are encoded, decoded and read from a reference, and every bitmap is closed', async () => {
  const { mediaDecoder, mediaUriProvider, imageReferenceReader } = createAndroidPlatform();
  const bytes = await mediaDecoder.encodeJpeg(WHITE_IMAGE, 90);
  const uri = mediaUriProvider.createUri(createContent(bytes));
  const options = { kind: 'photo', maxPixelCount: 2 } as const;
  for (const source of [{ uri }, { bytes }]) {
    expect(await mediaDecoder.decodeImage(source, options)).toEqual({
      width: 2,
      height: 1,
      sourceWidth: 40,
      sourceHeight: 20,
      pixels: new Uint8Array(8).fill(255),
    });
  }
  expect(await mediaDecoder.decodeImage({ bytes: new Uint8Array(9) }, options)).toBeNull();
  expect(await imageReferenceReader.readPixels(WHITE_IMAGE)).toEqual(WHITE_IMAGE);
  expect(phone.native.bitmaps.size).toBe(0);
});

test('face boxes are fractions, and an error that ML Kit swallows rejects', async () => {
  const { faceDetector } = createAndroidPlatform();
  const input = { uri: 'content://app.vaultmedia/1', width: 400, height: 200 };
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  mlKitModule.detectFaces.mockRejectedValueOnce(new Error('Could not load image'));
  await expect(faceDetector.detectFaces(input)).rejects.toThrow('face detection failed');
  const frame = { origin: { x: 100, y: 20 }, size: { x: 200, y: 150 } };
  mlKitModule.detectFaces.mockResolvedValueOnce({ faces: [{ frame }] });
  expect(await faceDetector.detectFaces(input)).toEqual([{ x: 0.25, y: 0.1, w: 0.5, h: 0.75 }]);
});

test('the camera gives a JPEG without a file, and a video as a cache file', async () => {
  const { CameraPreview } = createAndroidPlatform();
  const ref = createRef<CameraHandle>();
  const privatePaths = phone.native.privateStorage.listFilePaths();
  render(
    <CameraPreview
      ref={ref}
      mode="photo"
      facing="back"
      flash="off"
      zoom={0}
      onReady={jest.fn()}
      onError={jest.fn()}
    />,
  );
  expect([...(await ref.current!.takePhoto()).subarray(0, 2)]).toEqual([0xff, 0xd8]);
  expect(phone.native.privateStorage.listFilePaths()).toEqual(privatePaths);
  const recording = ref.current!.recordVideo();
  ref.current!.stopRecording();
  expect(await recording).toMatch(/\/files\/Camera\//);
});

test('the PDF view distinguishes a password error from any other', () => {
  const { PdfView } = createAndroidPlatform();
  const onError = jest.fn();
  render(
    <PdfView
      uri="file:///a.pdf"
      password={null}
      scale={1}
      onError={onError}
      onPageChange={jest.fn()}
      onScaleChange={jest.fn()}
      onPress={jest.fn()}
    />,
  );
  screen.root.props.onError(new Error('Password required or incorrect password.'));
  screen.root.props.onError(new Error('cannot create document: File not in PDF format'));
  expect(onError.mock.calls).toEqual([['passwordRequired'], ['unreadable']]);
});
