import { EventEmitter } from 'node:events';
import type { SourceFile } from '../../src/ports/source-files';
import { FakeFileIntents } from './fake-file-intents';
import { FakeVaultNative } from './fake-vault-native';

/** The state behind the mocked native libraries. */
class FakePhone {
  readonly native = new FakeVaultNative();
  readonly fileIntents = new FakeFileIntents();
  /** `appState`, `share` and `configuration`. */
  readonly events = new EventEmitter().setMaxListeners(0);
  /** The next answers of the system's pickers. Null and empty mean cancelled. */
  pickedTreeUri: string | null = this.native.drive.treeUri;
  pickedFiles: SourceFile[] = [];
  readonly waitingShares: SourceFile[][] = [];
  readonly secureStore = this.native.keystoreEntries;
  /** expo-secure-store's text for the error with which fingerprint prompts end. */
  promptError: string | null = null;
  /** What ML Kit finds in every image, in pixels. */
  faceFrames: Record<'origin' | 'size', { x: number; y: number }>[] = [];
  languageTags = ['en-GB'];

  setLanguages(languageTags: string[]) {
    this.languageTags = languageTags;
    this.events.emit('configuration');
  }

  setAppState(state: 'active' | 'background') {
    this.events.emit('appState', state);
  }

  /** Creates a file that belongs to another app. */
  createSourceFile(name: string, content: string | Uint8Array): SourceFile {
    const uri = this.native.otherProvider.writeFile(name, content);
    return { uri, name, sizeBytes: Buffer.byteLength(content) };
  }

  shareFiles(files: SourceFile[]) {
    this.waitingShares.push(files);
    this.events.emit('share');
  }

  addListener(eventName: 'appState' | 'share' | 'configuration', listener: (value: never) => void) {
    const callListener = (value: unknown) => listener(value as never);
    this.events.on(eventName, callListener);
    return { remove: () => void this.events.off(eventName, callListener) };
  }
}

/** Replaced before each test. */
export let phone = new FakePhone();

export function resetPhone() {
  phone = new FakePhone();
  phone.native.privateStorage.writeFile('cache/ExponentAsset-font.ttf', 'font');
}
