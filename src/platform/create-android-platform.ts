import AsyncStorage from '@react-native-async-storage/async-storage';
import { getVaultNative } from '../../modules/vault-native/src/vault-native-module';
import type { Platform } from '../ports/platform';
import { createAndroidAppLifecycle } from './android-app-lifecycle';
import { androidBiometricKeyStore } from './android-biometric-key-store';
import { createAndroidDecompressor } from './android-decompressor';
import { createAndroidDevice } from './android-device';
import { createAndroidDiagnostics } from './android-diagnostics';
import { AndroidDirectoryGrants } from './android-directory-grants';
import { createAndroidFaceDetector } from './android-face-detector';
import { createAndroidFileExporter } from './android-file-exporter';
import { createAndroidFilePicker } from './android-file-picker';
import {
  createAndroidImageReferenceReader,
  createAndroidMediaDecoder,
} from './android-media-decoder';
import { createAndroidMediaUriProvider } from './android-media-uri-provider';
import { createAndroidShareReceiver } from './android-share-receiver';
import { createAndroidSodium } from './android-sodium';
import { createAndroidSourceDeleter, createAndroidSourceReader } from './android-source-files';
import { useAndroidSystemLocale } from './android-system-locale';
import { createAndroidTempFileStore } from './android-temp-file-store';
import { createAndroidTextRecognizer } from './android-text-recognizer';
import { createAndroidVolumeMonitor } from './android-volume-monitor';
import { AndroidCameraPreview } from './AndroidCameraPreview';
import { AndroidPdfView } from './AndroidPdfView';
import { createAndroidVaultStorage } from './storage/android-vault-storage';
import { createPrivateDirectories } from './storage/directories';

/** Call once: the adapters subscribe to native events for the life of the process. */
export function createAndroidPlatform(): Platform {
  const native = getVaultNative();
  const lifecycle = createAndroidAppLifecycle(native);
  const host = { native, lifecycle };
  const sodium = createAndroidSodium(lifecycle);
  const directories = createPrivateDirectories();
  const grants = new AndroidDirectoryGrants(native, sodium, AsyncStorage);
  return {
    sodium,
    volumeMonitor: createAndroidVolumeMonitor(host, grants, directories.phoneStorageUri),
    temporaryGrants: grants,
    stagingStorage: createAndroidVaultStorage(host, directories.stagingUri),
    filePicker: createAndroidFilePicker(grants),
    sourceReader: createAndroidSourceReader(host),
    sourceDeleter: createAndroidSourceDeleter(native),
    decompressor: createAndroidDecompressor(native),
    shareReceiver: createAndroidShareReceiver(),
    fileExporter: createAndroidFileExporter(),
    tempFileStore: createAndroidTempFileStore(native, sodium, directories),
    mediaDecoder: createAndroidMediaDecoder(native),
    imageReferenceReader: createAndroidImageReferenceReader(native),
    mediaUriProvider: createAndroidMediaUriProvider(native),
    faceDetector: createAndroidFaceDetector(),
    textRecognizer: createAndroidTextRecognizer(native),
    biometricKeyStore: androidBiometricKeyStore,
    appLifecycle: lifecycle,
    settingsStore: AsyncStorage,
    device: createAndroidDevice(native),
    diagnostics: createAndroidDiagnostics(native, directories.cacheUri),
    useSystemLocale: useAndroidSystemLocale,
    CameraPreview: AndroidCameraPreview,
    PdfView: AndroidPdfView,
  };
}
