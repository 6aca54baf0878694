import { createSharpMediaDecoder } from '../../../cli/adapters/sharp-media-decoder';
import { createFakePlatform } from '../../../test/fakes/fake-platform';
import { createPlainJpeg } from '../../../test/support/create-camera-files';
import { APP_INTERRUPTIONS } from '../../../test/support/app-interruptions';
import { addTestItems } from '../../../test/support/create-test-vault';
import { createDeferred, startTestApp } from '../../../test/support/start-test-app';
import { describeFaceScanOutcome } from '../../messages/face-messages';
import {
  continueOperation,
  getOperations,
  getOperationStore,
  runResumableOperation,
} from '../operations/resumable-operations';
import { faceScanOperation } from './face-scan-operation';

const BOXES = [{ x: 0.25, y: 0.25, w: 0.5, h: 0.5 }];

/** A folder with three photos and an undecodable one, and one photo outside it. */
async function createFixture() {
  const detectFaces = jest.fn(async () => BOXES);
  const faceDetector = { minFaceShare: 0.045, detectFaces };
  const mediaDecoder = createSharpMediaDecoder();
  const app = await startTestApp(createFakePlatform({ mediaDecoder, faceDetector }));
  app.operations.push(faceScanOperation);
  const session = await app.unlockVault();
  const folderId = await session.vault.ensureFolderPath(null, ['Party']);
  const content = await createPlainJpeg(48, 32);
  const photos = Array(3).fill({ content, folderId });
  await addTestItems(session.vault, [...photos, { folderId }, { content }]);
  const startScan = () => runResumableOperation(session, faceScanOperation, { folderId });
  return { app, session, detectFaces, startScan };
}

async function waitForOutcomeText(session) {
  const getOutcome = () => getOperations(session, faceScanOperation)[0]?.outcome;
  while (!getOutcome()) {
    await new Promise((resolve) => getOperationStore(session).subscribe(resolve));
  }
  return describeFaceScanOutcome(getOutcome());
}

async function expectCompleteScan(session) {
  expect(await waitForOutcomeText(session)).toEqual({
    tone: 'notice',
    title: '3 faces found',
    message: '1 photo could not be opened.',
  });
  expect(session.vault.getIndex().faces).toHaveLength(3);
}

test.each(Object.entries(APP_INTERRUPTIONS))(
  'a scan continues at the next unlock if %s',
  async (_, interruptApp) => {
    const { app, detectFaces, startScan } = await createFixture();
    const nextApp = createDeferred<typeof app>();
    detectFaces.mockResolvedValueOnce(BOXES).mockImplementationOnce(async () => {
      nextApp.resolve(interruptApp(app));
      return BOXES;
    });
    void startScan();
    await expectCompleteScan(await (await nextApp.promise).unlockVault());
  },
);

test('a detector failure stops the scan until it is continued', async () => {
  const { session, detectFaces, startScan } = await createFixture();
  detectFaces.mockResolvedValueOnce(BOXES).mockRejectedValueOnce(new Error('model not loaded'));
  await startScan();
  expect(await waitForOutcomeText(session)).toMatchObject({ message: 'Face detection failed.' });
  await continueOperation(session, getOperations(session, faceScanOperation)[0].id);
  await expectCompleteScan(session);
});
