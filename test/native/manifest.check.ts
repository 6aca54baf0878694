import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Element } from '@xmldom/xmldom';

import { LANGUAGES } from '../../src/lib/language';
import {
  listLinkedLibraries,
  prebuildProjectCopy,
  readManifests,
  readXml,
} from './android-project';
import { PROJECT_ROOT, type NativeCheck } from './native-check';

const INTERNET = 'android.permission.INTERNET';
const ALLOWED_PERMISSIONS = [
  'ACCESS_MEDIA_LOCATION',
  'CAMERA',
  'MODIFY_AUDIO_SETTINGS',
  'RECORD_AUDIO',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WAKE_LOCK',
].map((name) => `android.permission.${name}`);
const PERMISSION_TAG = /^uses-permission/;
const COMPONENT_TAG = /^(activity|activity-alias|service|receiver|provider)$/;

const findElements = (root: Element, tagPattern: RegExp) =>
  [...root.getElementsByTagName('*')].filter((element) => tagPattern.test(element.tagName));
const getName = (element: Element) => element.getAttribute('android:name') ?? '';
const isRemoved = (element: Element) => element.getAttribute('tools:node') === 'remove';
const listRequestedPermissions = (root: Element) =>
  findElements(root, PERMISSION_TAG)
    .filter((element) => !isRemoved(element))
    .map(getName);

function isExported(component: Element): boolean {
  const value = component.getAttribute('android:exported');
  return value ? value !== 'false' : findElements(component, /^intent-filter$/).length > 0;
}

// Gradle merges the manifests, so this check applies the merger's removal rule itself. It cannot
// see the manifests of Maven dependencies.
export const runCheck: NativeCheck = async ({ runTest }) => {
  const androidDirectory = await prebuildProjectCopy();
  const readText = (filePath: string) =>
    readFileSync(path.resolve(androidDirectory, filePath), 'utf8');
  const appManifests = readManifests(path.join(androidDirectory, 'app'));
  const mainManifest = appManifests.find(({ sourceSet }) => sourceSet === 'main')!;
  const removedNames = findElements(mainManifest.root, /./).filter(isRemoved).map(getName);
  const libraries = await listLinkedLibraries();
  const findLibrary = (name: string) =>
    libraries.find(({ directory }) => directory.includes(`/${name}/`));
  const mergedManifests = [
    mainManifest,
    ...libraries.flatMap(({ directory }) => readManifests(directory)),
  ];

  await runTest('the app and its libraries request exactly the allowed permissions', () => {
    const permissions = new Set<string>();
    for (const { filePath, root } of mergedManifests) {
      for (const name of listRequestedPermissions(root)) {
        if (root !== mainManifest.root && removedNames.includes(name)) continue;
        assert.ok(ALLOWED_PERMISSIONS.includes(name), `${filePath} requests ${name}`);
        permissions.add(name);
      }
    }
    assert.deepEqual([...permissions].sort(), ALLOWED_PERMISSIONS);
  });

  await runTest('INTERNET is in the debug source set alone', () => {
    assert.ok(removedNames.includes(INTERNET), 'the main manifest does not remove INTERNET');
    const variantPermissions = appManifests
      .filter((manifest) => manifest !== mainManifest)
      .flatMap(({ sourceSet, root }) =>
        listRequestedPermissions(root).map((name) => [sourceSet, name]),
      );
    assert.deepEqual(variantPermissions, [['debug', INTERNET]]);
  });

  await runTest('layouts are not mirrored in a right-to-left locale', () => {
    const application = findElements(mainManifest.root, /^application$/)[0]!;
    assert.equal(application.getAttribute('android:supportsRtl'), 'false');
    assert.match(application.getAttribute('tools:replace')!, /android:supportsRtl/);
  });

  await runTest('Android offers each language, and a change keeps the activity', () => {
    const application = findElements(mainManifest.root, /^application$/)[0]!;
    const resourcePath = application.getAttribute('android:localeConfig')?.slice(1);
    const config = readXml(path.join(androidDirectory, `app/src/main/res/${resourcePath}.xml`));
    assert.deepEqual(findElements(config, /^locale$/).map(getName), LANGUAGES);
    const activity = findElements(application, /^activity$/)[0]!;
    const handledChanges = activity.getAttribute('android:configChanges')!.split('|');
    for (const change of ['locale', 'layoutDirection']) {
      assert.ok(handledChanges.includes(change), `configChanges lacks ${change}`);
    }
  });

  await runTest('backup and device transfer are off', () => {
    const application = findElements(mainManifest.root, /^application$/)[0]!;
    assert.equal(application.getAttribute('android:allowBackup'), 'false');
    assert.equal(application.getAttribute('android:fullBackupContent'), 'false');
    const resourcePath = application.getAttribute('android:dataExtractionRules')?.slice(1);
    const rules = readXml(path.join(androidDirectory, `app/src/main/res/${resourcePath}.xml`));
    const exclusions = findElements(rules, /^exclude$/).map(
      (rule) =>
        `${rule.parentNode?.nodeName} ${rule.getAttribute('domain')} ${rule.getAttribute('path')}`,
    );
    for (const section of ['cloud-backup', 'device-transfer']) {
      for (const domain of ['root', 'file', 'database', 'sharedpref', 'external']) {
        assert.ok(exclusions.includes(`${section} ${domain} .`), `${section} includes ${domain}`);
      }
    }
  });

  await runTest("ML Kit's datatransport components are removed", () => {
    const removedComponents = findElements(mainManifest.root, COMPONENT_TAG)
      .filter((element) => isRemoved(element) && getName(element).includes('.datatransport.'))
      .map((element) => `${element.tagName} ${getName(element).split('.').at(-1)}`);
    assert.deepEqual(removedComponents.sort(), [
      'receiver AlarmManagerSchedulerBroadcastReceiver',
      'service JobInfoSchedulerService',
      'service TransportBackendDiscovery',
    ]);
  });

  await runTest('only the main activity is exported, for launching and sharing any file', () => {
    const exportedComponents = mergedManifests
      .flatMap(({ root }) => findElements(root, COMPONENT_TAG))
      .filter((component) => isExported(component) && !removedNames.includes(getName(component)));
    assert.deepEqual(exportedComponents.map(getName), ['.MainActivity']);
    const filters = findElements(exportedComponents[0]!, /^intent-filter$/).map((filter) => [
      ...findElements(filter, /^action$/).map(getName),
      ...findElements(filter, /^data$/).map((data) => data.getAttribute('android:mimeType')),
    ]);
    assert.deepEqual(filters, [
      ['android.intent.action.MAIN'],
      ['android.intent.action.SEND', '*/*'],
      ['android.intent.action.SEND_MULTIPLE', '*/*'],
    ]);
  });

  await runTest('the build uses minSdk 30 and Hermes, without a barcode scanner', () => {
    const properties = readText('gradle.properties');
    assert.match(properties, /^android\.minSdkVersion=30$/m);
    assert.match(properties, /^hermesEnabled=true$/m);
    assert.match(properties, /^expo\.camera\.barcode-scanner-enabled=false$/m);
    assert.equal(findLibrary('expo-camera')?.isPrebuilt, false, 'expo-camera is prebuilt');
  });

  await runTest('Gradle has 4 GB of heap and 1.5 GB of Metaspace', () => {
    assert.deepEqual(readText('gradle.properties').match(/^org\.gradle\.jvmargs=.*$/gm), [
      'org.gradle.jvmargs=-Xmx4096m -XX:MaxMetaspaceSize=1536m',
    ]);
  });

  await runTest(
    'autolinking includes the native modules, and no test engine or updates client',
    () => {
      for (const name of ['vault-native', 'react-native-libsodium']) {
        assert.ok(findLibrary(name), `${name} is not linked`);
      }
      for (const name of ['javascriptcore', 'expo-updates', 'expo-dev-client']) {
        assert.ok(!findLibrary(name), `${name} is linked`);
      }
    },
  );

  await runTest('libraries with patched Android code are built from source', () => {
    const patchDirectory = path.join(PROJECT_ROOT, 'patches');
    const patchText = readdirSync(patchDirectory)
      .map((fileName) => readText(path.join(patchDirectory, fileName)))
      .join('');
    const patchedLibraries = libraries.filter(({ directory }) =>
      patchText.includes(`+++ b/${directory}/`),
    );
    assert.notEqual(patchedLibraries.length, 0);
    assert.deepEqual(
      patchedLibraries.filter(({ isPrebuilt }) => isPrebuilt),
      [],
    );
  });

  await runTest('only the debug build is signed with the debug key', () => {
    const buildScript = readText('app/build.gradle');
    const buildTypes = [...buildScript.matchAll(/(\w+) \{[^{}]*signingConfigs\.debug/g)];
    assert.deepEqual(
      buildTypes.map((match) => match[1]),
      ['debug'],
    );
    const scriptPath = /^apply from: "(.*release-signing\.gradle)"$/m.exec(buildScript)?.[1];
    assert.ok(
      scriptPath && existsSync(path.join(androidDirectory, 'app', scriptPath)),
      'release-signing.gradle is not applied',
    );
  });
};
