import type { Unsubscribe } from '../../src/ports/unsubscribe';

const TIME_SLICE_MS = 500;

/**
 * Reports the growing file of each `MediaRecorder` created from now on. A phone's recorder writes
 * as it records, but expo-audio's holds its data until it stops, so a second one runs beside it.
 */
export function watchRecorders(onFileChange: (file: Blob) => void): Unsubscribe {
  const BaseRecorder = MediaRecorder;
  let isWatching = true;

  window.MediaRecorder = class extends BaseRecorder {
    private readonly slicedRecorder = new BaseRecorder(this.stream);

    override start(): void {
      super.start();
      const slices: Blob[] = [];
      this.slicedRecorder.ondataavailable = ({ data }) => {
        slices.push(data);
        if (isWatching) onFileChange(new Blob(slices));
      };
      this.slicedRecorder.start(TIME_SLICE_MS);
    }

    override pause(): void {
      super.pause();
      this.slicedRecorder.pause();
    }

    override resume(): void {
      super.resume();
      this.slicedRecorder.resume();
    }

    override stop(): void {
      super.stop();
      this.slicedRecorder.stop();
    }
  };

  return () => {
    isWatching = false;
    window.MediaRecorder = BaseRecorder;
  };
}
