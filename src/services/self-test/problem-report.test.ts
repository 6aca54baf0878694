import { DRIVE_LOCATION } from '../../../test/fakes/fake-volume-monitor';
import { startSelfTest } from '../../../test/support/start-self-test';
import { createErrorRecorder, resetErrorLog } from '../../lib/error-log';
import { StorageError } from '../../ports/storage-error';
import { createProblemReport, saveReport } from './problem-report';

const PRIVATE_TEXT = `/storage/1A2B-3C4D/Divorce/Passport.pdf key=${'ab12'.repeat(16)}`;

beforeEach(() => resetErrorLog());

test('the report has versions, results, errors and exits, and no name, path or key', async () => {
  const fixture = startSelfTest();
  const storageError = new StorageError('ioError', PRIVATE_TEXT);
  const libraryError = Object.assign(new Error(PRIVATE_TEXT), { code: PRIVATE_TEXT });
  fixture.drive.renameFile = () => Promise.reject(libraryError);
  fixture.drive.openFile = () => Promise.reject(storageError);
  fixture.faceDetector.detectFaces = () => Promise.reject(libraryError);
  fixture.textRecognizer.recognizeText = () => Promise.reject(PRIVATE_TEXT);
  fixture.tempFileStore.purgeFiles = async () => {};
  await fixture.tempFileStore.createFile('Passport.pdf');
  fixture.drive.canBypassCache = false;
  fixture.diagnostics.listProcessExits = async () => [
    {
      timestampMs: 0,
      reason: 'CRASH_NATIVE',
      status: 11,
      importance: 100,
      pssKib: 9,
      description: PRIVATE_TEXT,
    },
  ];
  [storageError, libraryError].forEach(createErrorRecorder('importItem'));
  await fixture.runChecks(
    [
      'writes',
      'renames',
      'cacheBypass',
      'argon2idTime',
      'faceDetection',
      'textRecognition',
      'cachePurge',
      'fingerprint',
    ],
    { uri: PRIVATE_TEXT, label: 'Divorce', kind: 'drive', volumeId: '1A2B-3C4D' },
  );

  const report = await createProblemReport(fixture, '1.2.3', fixture.controller.record.getState());

  const lines = report.replace(/\d{4}-\S+Z/g, 'TIME').split('\n');
  expect(lines.filter((line) => !/^(\w+: not run)?$/.test(line))).toEqual([
    '[versions]',
    'keepstick=1.2.3',
    'model=Fake',
    '[self-test]',
    'TIME storage=removable',
    'argon2idTime: passed 1 ms',
    'writes: FAILED ioError caseNumber=1',
    'renames: FAILED wrongResult caseNumber=1',
    'cacheBypass: skipped cacheNotBypassed',
    'faceDetection: FAILED unknown',
    'textRecognition: FAILED unknown',
    'cachePurge: FAILED filesRemain fileCount=2',
    'fingerprint: passed',
    '[errors]',
    'TIME importItem ioError count=1',
    'TIME importItem unknown count=1',
    '[process exits]',
    'TIME CRASH_NATIVE status=11 importance=100 pssKib=9',
  ]);
});

test('a report is created without a self-test and without the exit records', async () => {
  const fixture = startSelfTest();
  fixture.diagnostics.listProcessExits = () => Promise.reject(new TypeError(PRIVATE_TEXT));
  expect(await createProblemReport(fixture, '1', fixture.controller.record.getState())).toContain(
    '[self-test]\nnone\n\n[errors]\nnone\n\n[process exits]\nunavailable: TypeError\n',
  );
});

test('a failed save leaves no file, and a later one writes the report', async () => {
  const { drive, environment } = startSelfTest();
  drive.onCall = ({ name }) => (name === 'syncFile' ? { code: 'driveFull' } : undefined);
  await expect(saveReport(environment.platform, DRIVE_LOCATION, 'text')).rejects.toMatchObject({
    code: 'driveFull',
  });
  expect(await drive.listFiles('')).toEqual([]);

  drive.onCall = null;
  const fileName = await saveReport(environment.platform, DRIVE_LOCATION, 'text');
  expect(new TextDecoder().decode(drive.getFiles().get(fileName))).toBe('text');
});
