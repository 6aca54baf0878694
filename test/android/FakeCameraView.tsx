import { setTimeout } from 'node:timers/promises';
import { Component } from 'react';
import { createMp4, createMp4Header, createUnfinishedMp4 } from '../support/create-media-files';
import { phone } from './fake-phone';

const FIRST_FRAME_DELAY_MS = 300;

/** expo-camera's view: a photo is a file unless `pictureRef` is set, and a video always is. */
export class CameraView extends Component<{ onCameraReady(): void }> {
  private finishRecording = () => {};

  override componentDidMount() {
    this.props.onCameraReady();
  }

  async takePictureAsync({ pictureRef = false } = {}) {
    if (!pictureRef) phone.native.privateStorage.writeFile('cache/Camera/photo.jpg', 'photo');
    const pixels = new Uint8Array(30 * 40 * 4).fill(255);
    return { width: 30, height: 40, pixels, release: () => pixels.fill(0) };
  }

  async recordAsync() {
    const { privateStorage } = phone.native;
    const writeVideo = (bytes: Buffer) => privateStorage.writeFile('files/Camera/video.mp4', bytes);
    const stopRequest = new Promise<void>((resolve) => (this.finishRecording = resolve));
    const uri = writeVideo(await createMp4Header());
    if (await Promise.race([stopRequest, setTimeout(FIRST_FRAME_DELAY_MS, true)])) {
      writeVideo(await createUnfinishedMp4());
      await stopRequest;
      writeVideo(await createMp4());
    }
    return { uri };
  }

  stopRecording() {
    this.finishRecording();
  }

  override render() {
    return null;
  }
}
