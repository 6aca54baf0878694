import { EventEmitter } from 'node:events';
import { clearTimeout, setTimeout } from 'node:timers';
import { createSharpMediaDecoder } from '../../cli/adapters/sharp-media-decoder';
import type {
  NativeProcessExit,
  VaultNative,
  VaultNativeEvents,
} from '../../modules/vault-native/src/vault-native-types';
import type { RgbaImage } from '../../src/ports/media-decoder';
import { FakeEntryDecoder } from './fake-entry-decoder';
import type { TextBox } from '../../src/ports/text-recognizer';
import { createRecognizedLines } from '../fakes/fake-text-recognizer';
import { FakeNativeStorage } from './fake-native-storage';

/** vault-native in memory. sharp decodes photos; an image reference is an `RgbaImage`. */
export class FakeVaultNative extends FakeNativeStorage implements VaultNative {
  readonly bitmaps = new Map<number, RgbaImage>();
  readonly entryDecoders = new Map<number, FakeEntryDecoder>();
  readonly mediaSizesByUri = new Map<string, number>();
  readonly memoryInfo = { isLowRamDevice: true, totalBytes: 2e9 };
  readonly processExits: NativeProcessExit[] = [];
  /** The files that providers open for their URIs. */
  readonly filePathsByUri = new Map<string, string>();
  readonly keystoreEntries = new Map<string, string>();
  isKeystoreKeyUnrecoverable = false;
  isScreenKeptOn = false;
  /** What OCR finds in every bitmap. */
  recognizedText = '';
  /** The image that every video and PDF decodes to. Null if they are undecodable. */
  previewBytes: Uint8Array | null = null;
  private readonly decoder = createSharpMediaDecoder();
  private readonly events = new EventEmitter().setMaxListeners(0);
  private readonly timers = new Map<number, ReturnType<typeof setTimeout>>();
  private readonly pendingReads = new Map<
    number,
    { uri: string; answer(bytes?: Uint8Array): void }
  >();

  addListener<Name extends keyof VaultNativeEvents>(name: Name, listener: VaultNativeEvents[Name]) {
    this.events.on(name, listener);
    return { remove: () => void this.events.off(name, listener) };
  }

  emitEvent<Name extends keyof VaultNativeEvents>(
    name: Name,
    ...body: Parameters<VaultNativeEvents[Name]>
  ) {
    this.events.emit(name, ...body);
  }

  setDriveMounted(isMounted: boolean) {
    const { volumeId } = Object.assign(this.drive, { isMounted, isListed: isMounted });
    for (const [handle, file] of this.handles) {
      if (isMounted || file.volumeId !== volumeId) continue;
      this.handles.delete(handle);
      this.ejectedHandles.add(handle);
    }
    this.emitEvent('onVolumeChange', { type: isMounted ? 'mounted' : 'removed', volumeId });
  }

  /**
   * An unplug at its worst: unsynced bytes are lost, and vold looks for open files before any event
   * reaches the app. Returns whether vold kills the process.
   */
  pullDrive() {
    const isKilled = [...this.handles.values()].some(({ fileSystem }) => fileSystem === this.drive);
    for (const path of this.drive.listFilePaths()) {
      const node = this.drive.findPath(path)!;
      Object.assign(node, { bytes: node.syncedBytes ?? node.bytes, syncedBytes: null });
    }
    this.setDriveMounted(false);
    return isKilled;
  }

  /** No volume event follows the USB device's. */
  setUnmountableDriveAttached(isAttached: boolean) {
    Object.assign(this.drive, { isMounted: false, isListed: false, isUnmountable: isAttached });
    this.emitEvent('onVolumeChange', { type: isAttached ? 'mounted' : 'removed', volumeId: null });
  }

  async getReportedSize(uri: string) {
    return (await this.getDocument(uri)).sizeBytes;
  }

  /** An `opaque` provider reports none, like a FileProvider. */
  async getReportedModifiedTime(uri: string) {
    const fileSystem = await this.getFileSystem(uri);
    return fileSystem.kind === 'opaque' ? null : fileSystem.getNode(uri).modifiedAtMs;
  }

  async listDirectoryWithTimes(uri: string) {
    const fileSystem = await this.getFileSystem(uri);
    return (await this.listDirectory(uri)).map((entry) => ({
      ...entry,
      modifiedAtMs: fileSystem.getNode(entry.uri).modifiedAtMs,
    }));
  }

  async getFileModifiedTime(handle: number) {
    return this.handles.get(handle)!.node.modifiedAtMs;
  }

  async getFilePath(handle: number) {
    const { fileSystem, node } = this.handles.get(handle)!;
    return this.filePathsByUri.get(fileSystem.getUri(node)) ?? `pipe:[${handle}]`;
  }

  /** Reads a media URI as a player does. */
  async readMedia(uri: string, offset = 0, maxLength = Infinity) {
    const sizeBytes = this.mediaSizesByUri.get(uri);
    if (sizeBytes === undefined) throw new Error('uri is revoked');
    const length = Math.min(maxLength, sizeBytes - offset);
    const requestId = this.nextHandle++;
    const bytes = await new Promise<Uint8Array | undefined>((answer) => {
      this.pendingReads.set(requestId, { uri, answer });
      this.emitEvent('onMediaRead', { requestId, uri, offset, length });
    });
    this.pendingReads.delete(requestId);
    if (bytes?.length !== length) throw new Error('read failed');
    return bytes;
  }

  async decodeUri(uri: string, kind: string, maxPixelCount: number) {
    const bytes = this.mediaSizesByUri.has(uri)
      ? await this.readMedia(uri)
      : (await this.getFileSystem(uri)).getNode(uri).bytes;
    const imageBytes = kind === 'photo' ? bytes : this.previewBytes;
    return imageBytes && this.decodeBytes(imageBytes, maxPixelCount);
  }

  async decodeBytes(bytes: Uint8Array, maxPixelCount: number) {
    const image = await this.decoder.decodeImage({ bytes }, { kind: 'photo', maxPixelCount });
    if (!image) return null;
    const { pixels, ...size } = image;
    return { handle: this.createBitmap(pixels, size.width, size.height), ...size };
  }

  async copyImageReference({ pixels, width, height }: RgbaImage) {
    return this.createBitmap(pixels, width, height);
  }

  encodeImageReference(reference: RgbaImage, quality: number) {
    return this.decoder.encodeJpeg(reference, quality);
  }

  encodeBitmap(handle: number, quality: number) {
    return this.decoder.encodeJpeg(this.bitmaps.get(handle)!, quality);
  }

  async recognizeText(handle: number) {
    const { width, height } = this.bitmaps.get(handle)!;
    if (width < 32 || height < 32) throw new Error(`ML Kit refuses ${width}x${height} pixels`);
    const getEdges = ({ x, y, w, h }: TextBox) =>
      [x * width, y * height, (x + w) * width, (y + h) * height] as const;
    return createRecognizedLines(this.recognizedText).map((line) => ({
      edges: getEdges(line.box),
      words: line.words.map(({ text, box }) => ({ text, edges: getEdges(box) })),
    }));
  }

  createBitmap(pixels: Uint8Array, width: number, height: number) {
    this.bitmaps.set(this.nextHandle, { pixels: new Uint8Array(pixels), width, height });
    return this.nextHandle++;
  }

  readBitmap(handle: number, target: Uint8Array) {
    target.set(this.bitmaps.get(handle)!.pixels);
  }

  closeBitmap(handle: number) {
    this.bitmaps.delete(handle);
  }

  createEntryDecoder() {
    this.entryDecoders.set(this.nextHandle, new FakeEntryDecoder());
    return this.nextHandle++;
  }

  async inflateBytes(handle: number, input: Uint8Array, maxLength: number) {
    return this.entryDecoders.get(handle)!.inflateBytes(input, maxLength);
  }

  async addStoredBytes(handle: number, bytes: Uint8Array) {
    this.entryDecoders.get(handle)!.addStoredBytes(bytes);
  }

  getCrc32(handle: number) {
    return this.entryDecoders.get(handle)!.crc32;
  }

  closeEntryDecoder(handle: number) {
    this.entryDecoders.delete(handle);
  }

  createMediaUri(_mime: string, sizeBytes: number) {
    const uri = `content://app.vaultmedia/${this.nextHandle++}`;
    this.mediaSizesByUri.set(uri, sizeBytes);
    return uri;
  }

  revokeMediaUri(uri: string) {
    this.mediaSizesByUri.delete(uri);
    for (const read of this.pendingReads.values()) if (read.uri === uri) read.answer();
  }

  completeMediaRead(requestId: number, bytes: Uint8Array) {
    this.pendingReads.get(requestId)?.answer(new Uint8Array(bytes));
  }

  failMediaRead(requestId: number) {
    this.pendingReads.get(requestId)?.answer();
  }

  startTimer(timerId: number, delayMs: number) {
    const timer = setTimeout(() => this.emitEvent('onTimerElapsed', { timerId }), delayMs);
    this.timers.set(timerId, timer.unref());
  }

  cancelTimer(timerId: number) {
    clearTimeout(this.timers.get(timerId));
  }

  getElapsedMs() {
    return process.uptime() * 1000;
  }

  setKeepScreenOn(isEnabled: boolean) {
    this.isScreenKeptOn = isEnabled;
  }

  getMemoryInfo() {
    return this.memoryInfo;
  }

  async listProcessExits() {
    return this.processExits;
  }

  loadKeystoreKey() {
    if (this.isKeystoreKeyUnrecoverable) throw new Error('UnrecoverableKeyException');
  }

  async deleteUnrecoverableKeys() {
    if (this.isKeystoreKeyUnrecoverable) this.keystoreEntries.clear();
    this.isKeystoreKeyUnrecoverable = false;
  }

  async hasValidKeystoreKey() {
    this.loadKeystoreKey();
    return this.keystoreEntries.size > 0;
  }
}
