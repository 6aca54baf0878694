import type { Platform } from '../src/ports/platform';
import { createBrowserAppLifecycle } from './adapters/browser-app-lifecycle';
import { createBrowserBiometricKeyStore } from './adapters/browser-biometric-key-store';
import { browserDecompressor } from './adapters/browser-decompressor';
import { createBrowserDevice } from './adapters/browser-device';
import { browserDiagnostics } from './adapters/browser-diagnostics';
import { createBrowserFaceDetector } from './adapters/browser-face-detector';
import { createBrowserFileExporter } from './adapters/browser-file-exporter';
import {
  createBrowserImageReferenceReader,
  createBrowserMediaDecoder,
} from './adapters/browser-media-decoder';
import { createBrowserMediaUriProvider } from './adapters/browser-media-uri-provider';
import { createBrowserSettingsStore } from './adapters/browser-settings-store';
import { createBrowserShareReceiver } from './adapters/browser-share-receiver';
import { createBrowserSodium } from './adapters/browser-sodium';
import {
  createBrowserFilePicker,
  createBrowserSourceDeleter,
  createBrowserSourceReader,
} from './adapters/browser-source-files';
import { useBrowserSystemLocale } from './adapters/browser-system-locale';
import { createBrowserTempFileStore } from './adapters/browser-temp-file-store';
import { createBrowserTextRecognizer } from './adapters/browser-text-recognizer';
import { createBrowserVolumeMonitor } from './adapters/browser-volume-monitor';
import { BrowserCameraPreview } from './adapters/BrowserCameraPreview';
import { BrowserPdfView } from './adapters/BrowserPdfView';
import { createStagingStorage } from './adapters/storage/staging-storage';
import { loadPhoneGallery } from './device/phone-gallery';

export async function createBrowserPlatform(): Promise<Platform> {
  const [sodium, mediaUriProvider] = await Promise.all([
    createBrowserSodium(),
    createBrowserMediaUriProvider(),
    loadPhoneGallery(),
  ]);
  const mediaDecoder = createBrowserMediaDecoder();
  return {
    sodium,
    volumeMonitor: createBrowserVolumeMonitor(),
    stagingStorage: createStagingStorage(),
    filePicker: createBrowserFilePicker(),
    sourceReader: createBrowserSourceReader(),
    sourceDeleter: createBrowserSourceDeleter(),
    decompressor: browserDecompressor,
    shareReceiver: createBrowserShareReceiver(),
    fileExporter: createBrowserFileExporter(),
    tempFileStore: createBrowserTempFileStore(),
    mediaDecoder,
    imageReferenceReader: createBrowserImageReferenceReader(),
    mediaUriProvider,
    faceDetector: createBrowserFaceDetector(mediaDecoder),
    textRecognizer: createBrowserTextRecognizer(),
    biometricKeyStore: createBrowserBiometricKeyStore(),
    appLifecycle: createBrowserAppLifecycle(),
    settingsStore: createBrowserSettingsStore(),
    device: createBrowserDevice(),
    diagnostics: browserDiagnostics,
    useSystemLocale: useBrowserSystemLocale,
    CameraPreview: BrowserCameraPreview,
    PdfView: BrowserPdfView,
  };
}
