import { Component } from 'react';
import { phone } from './fake-phone';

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
    const uri = phone.native.privateStorage.writeFile('cache/Camera/video.mp4', 'video');
    await new Promise<void>((resolve) => (this.finishRecording = resolve));
    return { uri };
  }

  stopRecording() {
    this.finishRecording();
  }

  override render() {
    return null;
  }
}
