import path from 'node:path';

import { PDFDocument } from 'pdf-lib';

import { fakeExpoModules } from '../../android/fake-expo-modules';
import { phone } from '../../android/fake-phone';
import { loadSkia } from '../../support/enhancement';
import { bundleHostScript } from '../build-host';
import { HostProcess } from './host-process';
import type { AppCommands } from './runtime';

type CommandHandler = (
  name: keyof AppCommands,
  values: unknown[],
  onResult: (result: never) => void,
) => void;
type StorageCallback = (error?: null, result?: unknown) => void;

const createAsyncStorage = (entries: Map<string, string>) => ({
  getAllKeys: (callback: StorageCallback) => callback(null, [...entries.keys()]),
  multiGet: (keys: string[], callback: StorageCallback) =>
    callback(
      null,
      keys.map((key) => [key, entries.get(key) ?? null]),
    ),
  multiSet(newEntries: [string, string][], callback: StorageCallback) {
    for (const [key, value] of newEntries) entries.set(key, value);
    callback();
  },
  multiRemove(keys: string[], callback: StorageCallback) {
    for (const key of keys) entries.delete(key);
    callback();
  },
});

/** Reads a URI as a native view does. Null if it has been revoked or deleted. */
async function readUri(uri: string): Promise<Uint8Array | null> {
  if (uri.startsWith('data:')) return Buffer.from(uri.split(',')[1]!, 'base64');
  if (uri.startsWith('file:')) return phone.native.privateStorage.findNode(uri)?.bytes ?? null;
  return phone.native.readMedia(uri).catch(() => null);
}

interface AppRecords {
  /** Uncaught errors, and the console's warnings and errors. */
  readonly errors: string[];
  /** What expo-image has decoded, as "WIDTHxHEIGHT". */
  readonly imageSizes: string[];
  /** What the video and audio players have read. */
  readonly playedContents: Uint8Array[];
  readonly asyncStorageEntries: Map<string, string>;
}

async function createServices({
  errors,
  imageSizes,
  playedContents,
  asyncStorageEntries,
}: AppRecords) {
  const skia = await loadSkia();
  return {
    expoModules: { ...fakeExpoModules, FileIntents: phone.fileIntents, VaultNative: phone.native },
    turboModules: {
      PermissionsAndroid: {
        checkPermission: async () => true,
        requestPermission: async () => 'granted',
      },
      RNCAsyncStorage: createAsyncStorage(asyncStorageEntries),
    },
    getSkia: () => skia,
    async decodeImage(uri: string) {
      const bytes = await readUri(uri);
      const bitmap = bytes && (await phone.native.decodeBytes(bytes, Infinity));
      if (!bitmap) return null;
      const { handle, width, height } = bitmap;
      phone.native.closeBitmap(handle);
      imageSizes.push(`${width}x${height}`);
      return { width, height };
    },
    async playMedia(uri: string) {
      const bytes = await readUri(uri);
      if (bytes) playedContents.push(bytes);
      return bytes !== null;
    },
    async countPdfPages(filePath: string) {
      const bytes = await readUri(`file://${encodeURI(filePath)}`);
      return bytes && (await PDFDocument.load(bytes)).getPageCount();
    },
    reportError: (message: string) => void errors.push(message),
  };
}

/** What runtime/ can call in this process. */
export type NodeServices = Awaited<ReturnType<typeof createServices>> & {
  setCommandHandler(handler: CommandHandler): void;
};

export type RunningApp = Awaited<ReturnType<typeof startApp>>;

/** Starts the release bundle in a host process, on `phone`. */
export async function startApp(hostPath: string, bundlePath: string) {
  const runtimePath = path.join(path.dirname(bundlePath), 'runtime.js');
  await bundleHostScript('bundle/runtime/index.ts', runtimePath);
  const records: AppRecords = {
    errors: [],
    imageSizes: [],
    playedContents: [],
    asyncStorageEntries: new Map(),
  };
  const services = await createServices(records);
  let setCommandHandler: NodeServices['setCommandHandler'];
  const host = new HostProcess(hostPath, [runtimePath, bundlePath], () => ({
    ...services,
    setCommandHandler,
  }));
  const handleCommand = await host.waitForCallback<CommandHandler>(
    (callback) => (setCommandHandler = callback),
  );
  return {
    ...records,
    runCommand: <Name extends keyof AppCommands>(
      name: Name,
      ...values: Parameters<AppCommands[Name]>
    ) =>
      host.waitForCallback<ReturnType<AppCommands[Name]>>((onResult) =>
        handleCommand(name, values, onResult),
      ),
    killProcess: () => host.killProcess(),
  };
}
