/** What expo-video's and expo-audio's players share. It loads at once and never advances. */
export class FakePlayer extends globalThis.expo.SharedObject {
  readonly status = 'readyToPlay';
  readonly isLoaded = true;
  readonly duration = 10;
  readonly availableVideoTracks = [{ isSupported: true }];
  currentTime = 0;
  playing = false;

  play() {
    this.playing = true;
  }

  pause() {
    this.playing = false;
  }

  async seekTo(timeSec: number) {
    this.currentTime = timeSec;
  }
}
