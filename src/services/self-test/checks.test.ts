import { createFakeTextRecognizer } from '../../../test/fakes/fake-text-recognizer';
import { loadSkia } from '../../../test/support/enhancement';
import { startSelfTest, type SelfTestFixture } from '../../../test/support/start-self-test';
import type { SkiaApi } from '../../lib/media/enhance/enhance-shader';
import { StorageError } from '../../ports/storage-error';
import { CHECK_IDS, CHECK_IDS_BY_GROUP, CHECK_UNITS, type CheckId } from './check-list';
import { createFailure, type SkipReason } from './check-result';
import { createSolidImage } from './samples';

type InjectFault = (fixture: SelfTestFixture) => unknown;
type Fault = readonly [checkId: CheckId, cause: string, expectedCode: string, InjectFault];

let skia: SkiaApi;
beforeAll(async () => {
  skia = await loadSkia();
});

/** Flips a bit of the argument at `outputIndex` after each call. */
function corruptOutput(port: object, methodName: string, outputIndex = 0) {
  const method = Reflect.get(port, methodName).bind(port);
  Reflect.set(port, methodName, (...values: Uint8Array[]) => {
    const flipBit = () => void (values[outputIndex][0] ^= 1);
    const result = method(...values);
    if (typeof result?.then === 'function') return result.finally(flipBit);
    flipBit();
    return result;
  });
}

const corruptReads: InjectFault = ({ drive }) => {
  const readFile = drive.readFile.bind(drive);
  drive.readFile = async (...values) => {
    const file = await readFile(...values);
    corruptOutput(file, 'readRange', 1);
    return file;
  };
};

const failCall =
  (callName: string): InjectFault =>
  ({ drive }) =>
    (drive.onCall = ({ name }) => (name === callName ? { code: 'ioError' } : undefined));

const failProbe =
  (probeId = 1): InjectFault =>
  ({ views }) =>
    (views.mountProbe = async ({ id, onComplete, onError }) =>
      id === probeId ? onError(createFailure('viewError')) : onComplete());

const decodeBlack: InjectFault = ({ mediaDecoder }) =>
  (mediaDecoder.decodeImage = async () => createSolidImage(4, 4, 0));

// prettier-ignore
const FAULTS: readonly Fault[] = [
  ['random', 'constant bytes', 'wrongResult', ({ sodium }) => (sodium.fillRandom = (target) => void target.fill(4))],
  ['hash', 'a wrong digest', 'wrongResult', ({ sodium }) => corruptOutput(sodium, 'computeHash')],
  ['aead', 'a wrong ciphertext', 'wrongResult', ({ sodium }) => corruptOutput(sodium, 'encryptAead')],
  ['secretStream', 'the same wrong key in both directions', 'wrongResult', ({ sodium }) =>
    ['initPush', 'initPull'].forEach((methodName) => corruptOutput(sodium, methodName))],
  ['argon2id', 'a wrong key', 'wrongResult', ({ sodium }) => corruptOutput(sodium, 'derivePasswordKey')],
  ['argon2idTime', 'a failed allocation', 'RangeError', ({ sodium }) =>
    (sodium.derivePasswordKey = () => Promise.reject(new RangeError('out of memory')))],
  ['argumentLengths', 'an unchecked length', 'wrongResult', ({ sodium }) => (sodium.initPull = () => {})],
  ['textEncoding', 'Latin-1', 'wrongResult', ({ sodium }) => (sodium.decodeUtf8 = (bytes) => String.fromCharCode(...bytes))],
  ['fileNames', 'an added extension', 'wrongResult', ({ drive }) => {
    const writeTempFile = drive.writeTempFile.bind(drive);
    drive.writeTempFile = (path) => writeTempFile(`${path}.bin`);
  }],
  ['directories', 'a refusal', 'ioError', failCall('createDirectory')],
  ['reads', 'a changed bit', 'wrongResult', corruptReads],
  ['writes', 'a failed truncation', 'ioError', failCall('truncateFile')],
  ['renames', 'no effect', 'wrongResult', ({ drive }) => (drive.renameFile = async () => {})],
  ['deletions', 'no effect', 'wrongResult', ({ drive }) => (drive.deleteFile = async () => {})],
  ['documentIds', 'a failed query', 'ioError', ({ diagnostics }) =>
    (diagnostics.hasPathDocumentIds = () => Promise.reject(new StorageError('ioError', 'query failed')))],
  ['freeSpace', 'a negative count', 'wrongResult', ({ drive }) => (drive.getFreeSpace = async () => -1)],
  ['cacheBypass', 'a changed bit', 'wrongResult', corruptReads],
  ['callLatency', 'a failed sync', 'ioError', failCall('syncFile')],
  ['writeSpeed', 'a full drive', 'driveFull', ({ drive }) => (drive.capacityBytes = 4e6)],
  ['readSpeed', 'a changed bit', 'wrongResult', corruptReads],
  ['photo', 'no decoder', 'undecodable', ({ mediaDecoder }) => (mediaDecoder.decodeImage = async () => null)],
  ['photo', 'a view error', 'viewError', failProbe()],
  ['video', 'a black frame', 'wrongResult', decodeBlack],
  ['video', 'a player error', 'viewError', failProbe()],
  ['audio', 'a player error', 'viewError', failProbe()],
  ['pdfPreview', 'a black page', 'wrongResult', decodeBlack],
  ['pdfMounts', 'an error in the last mount', 'viewError', failProbe(20)],
  ['faceDetection', 'boxes in pixels', 'wrongResult', ({ faceDetector }) =>
    (faceDetector.detectFaces = async () => [{ x: 90, y: 90, w: 110, h: 110 }])],
  ['textRecognition', 'other text', 'wrongResult', ({ textRecognizer }) =>
    Object.assign(textRecognizer, createFakeTextRecognizer(() => 'THE'))],
  ['skiaTile', 'no surface', 'Error', ({ environment }) =>
    (environment.skia = { ...skia, Surface: { ...skia.Surface, MakeOffscreen: () => null } })],
  ['skiaTile', 'no raster surface', 'Error', ({ environment }) =>
    (environment.skia = { ...skia, Surface: { MakeOffscreen: skia.Surface.MakeOffscreen.bind(skia.Surface), Make: () => null } })],
  ['inflate', 'a signed CRC-32', 'wrongResult', ({ decompressor }) => {
    const { openStream } = decompressor;
    decompressor.openStream = (...values) => {
      const stream = openStream(...values);
      return { ...stream, getCrc32: () => stream.getCrc32() | 0 };
    };
  }],
  ['cachePurge', 'no effect', 'filesRemain', ({ tempFileStore }) => (tempFileStore.purgeFiles = async () => {})],
  ['fingerprint', 'a lost key', 'invalidated', ({ biometricKeyStore }) => (biometricKeyStore.storeKey = async () => true)],
  ['fingerprint', 'another key', 'wrongResult', ({ biometricKeyStore }) => corruptOutput(biometricKeyStore, 'storeKey', 1)],
  ['camera', 'an invalid photo', 'undecodable', ({ views }) =>
    (views.mountProbe = async ({ request, onComplete, onError }) => {
      if (request.kind === 'camera') await request.verifyPhoto(new Uint8Array(99)).then(onComplete, onError);
    })],
  ['background', 'no event', 'timedOut', ({ user, appLifecycle }) => (user.leaveApp = () => appLifecycle.advanceTime(120_000))],
  ['background', 'a paused timer', 'timerSuspended', ({ appLifecycle }) => (appLifecycle.startTimer = () => () => undefined)],
  ['unplug', 'no event', 'timedOut', ({ user, appLifecycle }) => (user.unplugDrive = () => appLifecycle.advanceTime(120_000))],
  ['unplug', 'a sync without effect', 'wrongResult', ({ drive, user, volumeMonitor }) =>
    (user.replugDrive = () => {
      for (const path of drive.getFiles().keys()) drive.setFile(path, new Uint8Array());
      volumeMonitor.setPlugged(true);
    })],
];

// prettier-ignore
const SKIPS: readonly (readonly [CheckId, SkipReason, InjectFault])[] = [
  ['documentIds', 'opaqueDocumentIds', ({ diagnostics }) => (diagnostics.hasPathDocumentIds = async () => false)],
  ['freeSpace', 'freeSpaceUnknown', ({ drive }) => (drive.isFreeSpaceKnown = false)],
  ['cacheBypass', 'cacheNotBypassed', ({ drive }) => (drive.canBypassCache = false)],
  ['faceDetection', 'drawnFaceIgnored', ({ faceDetector }) => (faceDetector.detectFaces = async () => [])],
  ['writes', 'readOnly', ({ drive }) => (drive.isReadOnly = true)],
  ['fingerprint', 'cancelled', ({ biometricKeyStore }) => (biometricKeyStore.showPrompt = async () => false)],
  ['fingerprint', 'noFingerprint', ({ biometricKeyStore }) =>
    Object.assign(biometricKeyStore, { getAvailability: async () => 'notEnrolled' })],
  ['camera', 'permissionDenied', ({ device }) => (device.requestPermission = async () => false)],
];

test('every check passes on a working phone, touches no other file and leaves nothing', async () => {
  const fixture = startSelfTest(skia);
  const { drive } = fixture;
  const expectedPaths = ['keepstick-test/notes.txt', 'vault/blobs/1.bin', 'vault/header'];
  for (const path of expectedPaths) drive.setFile(path, Uint8Array.of(1));
  const accessedPaths = new Set<string>();
  drive.onCall = ({ path }) => void accessedPaths.add(path.replace(/-\d+\.tmp.*/, '-N'));

  const results = await fixture.runChecks(CHECK_IDS);

  const expectedResults = CHECK_IDS.map((checkId) => [
    checkId,
    { status: 'passed', value: CHECK_UNITS[checkId] && expect.any(Number) },
  ]);
  expect(results).toEqual(Object.fromEntries(expectedResults));
  expect([...accessedPaths]).toEqual(['', 'keepstick-test-N']);
  expect([...drive.getFiles().keys()].sort()).toEqual(expectedPaths);
  expect(await drive.listFiles('')).toHaveLength(2);
  expect(drive.openHandleCount).toBe(0);
  expect(fixture.biometricKeyStore.keys.size).toBe(0);
  expect(fixture.mediaUriProvider.contents.size).toBe(0);
  expect(fixture.volumeMonitor.listeners.size).toBe(0);
  expect(fixture.appLifecycle).toMatchObject({
    isScreenKeptOn: false,
    timers: new Set(),
    listeners: new Set(),
  });
});

test('every check has a fault case', () => {
  expect([...new Set(FAULTS.map(([checkId]) => checkId))]).toEqual(CHECK_IDS);
});

test.each(FAULTS)('%s fails for %s with %s', async (checkId, _cause, code, injectFault) => {
  const fixture = startSelfTest(skia);
  injectFault(fixture);
  const nextCheckId = checkId === 'faceDetection' ? 'audio' : 'faceDetection';
  expect(await fixture.runChecks([checkId, nextCheckId])).toMatchObject({
    [checkId]: { status: 'failed', code },
    [nextCheckId]: { status: 'passed' },
  });
});

test.each(SKIPS)('%s is skipped for %s', async (checkId, reason, injectFault) => {
  const fixture = startSelfTest();
  injectFault(fixture);
  expect(await fixture.runChecks([checkId])).toEqual({ [checkId]: { status: 'skipped', reason } });
});

test('nothing is written to a granted directory that is itself a vault', async () => {
  const { drive, runChecks } = startSelfTest();
  for (const path of ['header', 'blobs/1.bin']) drive.setFile(path, Uint8Array.of(1));
  const writtenPaths: string[] = [];
  drive.onCall = ({ path, isWrite }) => void (isWrite && writtenPaths.push(path));
  const checkIds: CheckId[] = [...CHECK_IDS_BY_GROUP.storage, 'unplug'];
  expect(Object.values(await runChecks(checkIds))).toEqual(
    checkIds.map(() => ({ status: 'skipped', reason: 'vaultDirectory' })),
  );
  expect(writtenPaths).toEqual([]);
});

test('phone storage is tested without the checks that need a drive', async () => {
  const { runChecks, volumeMonitor } = startSelfTest();
  expect(await runChecks(['writes', 'unplug'], volumeMonitor.getPhoneLocation())).toEqual({
    writes: { status: 'passed' },
    unplug: { status: 'skipped', reason: 'noDrive' },
  });
});
