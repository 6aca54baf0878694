import { cp, rm } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';

const DATA_TRANSPORT = 'com.google.android.datatransport.runtime';

/** Children of `<application>` that the manifest merger must drop from libraries, by tag. */
const REMOVED_ELEMENTS = {
  // ML Kit queues and uploads usage metrics through the three datatransport components.
  service: [
    `${DATA_TRANSPORT}.backends.TransportBackendDiscovery`,
    `${DATA_TRANSPORT}.scheduling.jobscheduling.JobInfoSchedulerService`,
  ],
  receiver: [
    `${DATA_TRANSPORT}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`,
    // Exported, and used only by profiling tools.
    'androidx.profileinstaller.ProfileInstallReceiver',
  ],
  // expo-camera asks Play services to download a barcode scanner.
  'meta-data': ['com.google.mlkit.vision.DEPENDENCIES'],
};

/** CAMERA and RECORD_AUDIO would otherwise make these a condition of installation. */
const OPTIONAL_FEATURES = [
  'android.hardware.camera',
  'android.hardware.camera.autofocus',
  'android.hardware.microphone',
];

/** Replaces elements of the same name, because prebuild also runs on its own earlier output. */
function setNamedElements(
  parent: object,
  tag: string,
  names: readonly string[],
  attributes: Record<string, string>,
): void {
  const children = parent as Record<string, { $: { 'android:name': string } }[] | undefined>;
  children[tag] = [
    ...(children[tag] ?? []).filter((element) => !names.includes(element.$['android:name'])),
    ...names.map((name) => ({ $: { 'android:name': name, ...attributes } })),
  ];
}

const withMainManifest: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    Object.assign(application.$, {
      'android:fullBackupContent': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
      // Uninstalling offers to keep the app's data, which can hold the only copy of a vault.
      'android:hasFragileUserData': 'true',
      // No catalog is right-to-left. Mirroring would swap `left` and `right` in face and crop boxes.
      'android:supportsRtl': 'false',
      'tools:replace': 'android:allowBackup,android:supportsRtl',
    });
    for (const [tag, names] of Object.entries(REMOVED_ELEMENTS)) {
      setNamedElements(application, tag, names, { 'tools:node': 'remove' });
    }
    setNamedElements(modConfig.modResults.manifest, 'uses-feature', OPTIONAL_FEATURES, {
      'android:required': 'false',
    });
    return modConfig;
  });

const withSourceSetFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const sourceRoot = path.join(modConfig.modRequest.platformProjectRoot, 'app/src');
      const copyFile = (fileName: string, targetPath: string): Promise<void> =>
        cp(path.join(__dirname, fileName), path.join(sourceRoot, targetPath));
      await copyFile('data_extraction_rules.xml', 'main/res/xml/data_extraction_rules.xml');
      await copyFile('debug-manifest.xml', 'debug/AndroidManifest.xml');
      // The template's manifest for this unused variant requests SYSTEM_ALERT_WINDOW.
      await rm(path.join(sourceRoot, 'debugOptimized/AndroidManifest.xml'), { force: true });
      return modConfig;
    },
  ]);

const withAndroidSecurity: ConfigPlugin = (config) => withSourceSetFiles(withMainManifest(config));

export default withAndroidSecurity;
