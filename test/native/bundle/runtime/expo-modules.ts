// The native halves of Expo's modules. Those that hold the phone's state are in Node.
import './expo-global';

import appConfig from '../../../../app.json';
import { FakePlayer } from '../../../android/fake-player';
import { nodeServices } from './node-client';

const { NativeModule, SharedObject } = globalThis.expo;

const ignoreAsyncCall = async () => undefined;

class FileSystemDirectory extends SharedObject {
  readonly uri: string;

  constructor(uri: string) {
    super();
    this.uri = uri.replace(/\/?$/, '/');
  }

  validatePath() {}

  create() {
    nodeServices.expoModules.FileSystem.createDirectory(this.uri);
  }
}

/** Playing reads the whole source through the content provider, and then ends. */
class ReadingPlayer extends FakePlayer {
  constructor(private readonly source: { uri: string }) {
    super();
  }

  get currentStatus() {
    const { isLoaded, playing, currentTime, duration } = this;
    return { isLoaded, playing, currentTime, duration };
  }

  override play() {
    void this.readSource();
  }

  private async readSource() {
    if (await nodeServices.playMedia(this.source.uri)) {
      this.emit('playToEnd');
      this.emit('playbackStatusUpdate', { ...this.currentStatus, didJustFinish: true });
    } else {
      this.emit('statusChange', { status: 'error' });
      this.emit('playbackStatusUpdate', { ...this.currentStatus, error: 'Source error' });
    }
  }
}

const membersByModuleName = {
  ...nodeServices.expoModules,
  ExpoAsset: { downloadAsync: async (uri: string) => uri },
  ExpoAudio: {
    AudioPlayer: class extends ReadingPlayer {},
    AudioRecorder: class extends SharedObject {},
  },
  ExpoCamera: {},
  ExpoFontLoader: { getLoadedFonts: () => [], loadAsync: ignoreAsyncCall },
  ExpoHaptics: { performHapticsAsync: ignoreAsyncCall },
  ExpoImage: { clearMemoryCache: async () => true },
  ExpoImageManipulator: {},
  ExpoLinking: {},
  ExponentConstants: { manifest: JSON.stringify(appConfig.expo) },
  ExpoSplashScreen: { preventAutoHideAsync: async () => true, hide() {} },
  ExpoVideo: { VideoPlayer: class extends ReadingPlayer {} },
  FileSystem: {
    ...nodeServices.expoModules.FileSystem,
    FileSystemDirectory,
    FileSystemFile: SharedObject,
  },
};

for (const [name, members] of Object.entries(membersByModuleName)) {
  globalThis.expo.modules[name] = Object.assign(new NativeModule(), members);
}
