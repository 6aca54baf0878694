import type { ComponentType } from 'react';
import type { AppLifecycle } from './app-lifecycle';
import type { BiometricKeyStore } from './biometric-key-store';
import type { CameraPreviewProps } from './camera-preview';
import type { Decompressor } from './decompressor';
import type { Device } from './device';
import type { Diagnostics } from './diagnostics';
import type { FaceDetector } from './face-detector';
import type { ImageReferenceReader, MediaDecoder } from './media-decoder';
import type { MediaUriProvider } from './media-uri-provider';
import type { PdfViewProps } from './pdf-view';
import type { SettingsStore } from './settings-store';
import type { SodiumApi } from './sodium-api';
import type { FilePicker, ShareReceiver, SourceDeleter, SourceReader } from './source-files';
import type { SystemLocale } from './system-locale';
import type { FileExporter, TempFileStore } from './temp-file-store';
import type { TemporaryGrants } from './temporary-grants';
import type { TextRecognizer } from './text-recognizer';
import type { VaultStorage } from './vault-storage';
import type { VolumeMonitor } from './volume-monitor';

/** Every adapter that an entry point passes to the app. */
export interface Platform {
  readonly sodium: SodiumApi;
  readonly volumeMonitor: VolumeMonitor;
  /** Absent on a platform that does not limit the number of grants. */
  readonly temporaryGrants?: TemporaryGrants;
  /** App-private directory for encrypted captures that could not be written to the drive. */
  readonly stagingStorage: VaultStorage;
  readonly filePicker: FilePicker;
  readonly sourceReader: SourceReader;
  readonly sourceDeleter: SourceDeleter;
  readonly decompressor: Decompressor;
  readonly shareReceiver: ShareReceiver;
  readonly fileExporter: FileExporter;
  readonly tempFileStore: TempFileStore;
  readonly mediaDecoder: MediaDecoder;
  readonly imageReferenceReader: ImageReferenceReader;
  readonly mediaUriProvider: MediaUriProvider;
  readonly faceDetector: FaceDetector;
  readonly textRecognizer: TextRecognizer;
  readonly biometricKeyStore: BiometricKeyStore;
  readonly appLifecycle: AppLifecycle;
  readonly settingsStore: SettingsStore;
  readonly device: Device;
  readonly diagnostics: Diagnostics;
  /** A React hook, whose caller renders again when the settings change. */
  readonly useSystemLocale: () => SystemLocale;
  readonly CameraPreview: ComponentType<CameraPreviewProps>;
  readonly PdfView: ComponentType<PdfViewProps>;
}
