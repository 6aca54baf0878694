import { APP_INTERRUPTIONS } from '../../../test/support/app-interruptions';
import { addTestItems } from '../../../test/support/create-test-vault';
import { loadSkia } from '../../../test/support/enhancement';
import { createFakePlatform } from '../../../test/fakes/fake-platform';
import {
  createDeferred,
  startTestApp,
  waitForOperations,
} from '../../../test/support/start-test-app';
import { NEUTRAL_GAINS } from '../../lib/media/enhance/color-cast';
import { getFramedSize } from '../../lib/media/enhance/framing';
import { describeEnhanceOutcome } from '../../messages/enhance-messages';
import { updateItems } from '../catalog/item-operations';
import { addFace } from '../faces/face-operations';
import { continueOperation, getOperations } from '../operations/resumable-operations';
import { defineEnhanceOperation, startEnhance } from './enhance-operation';

const PHOTO_SIZE = { width: 16, height: 12 };
const ORIGINAL_LEVEL = 100;
const EDITS = {
  adjustments: { light: 40, sharpness: 0, colorGains: NEUTRAL_GAINS },
  photoSize: PHOTO_SIZE,
  framing: { quarterTurnCount: 1, crop: { x: 0, y: 0, w: 1, h: 0.5 } },
};

function createGreyImage({ width, height }) {
  const getLevel = (_, offset) => (offset % 4 === 3 ? 255 : ORIGINAL_LEVEL);
  const pixels = Uint8Array.from({ length: width * height * 4 }, getLevel);
  return { width, height, pixels };
}

let operation;
const renderFramedPhoto = jest.fn(async (_platform, _source, framing) =>
  createGreyImage(getFramedSize(PHOTO_SIZE, framing)),
);
beforeAll(async () => {
  operation = defineEnhanceOperation({ skia: await loadSkia(), renderFramedPhoto });
});

/** The encoder passes pixels through, so that a copy's content shows its edits. */
async function createFixture() {
  const mediaDecoder = { decodeImage: async () => null, encodeJpeg: async ({ pixels }) => pixels };
  const app = await startTestApp(createFakePlatform({ mediaDecoder }));
  app.operations.push(operation);
  const session = await app.unlockVault();
  const { vault } = session;
  const [item] = await addTestItems(vault, [{}]);
  await updateItems(vault, [item], { isDocument: true });
  await addFace(vault, item.id, { x: 0.1, y: 0.1, w: 0.2, h: 0.2 });
  await vault.waitUntilIdle();
  const saveCopy = (edits = EDITS) =>
    startEnhance(session, operation, { ...edits, itemId: item.id });
  return { app, session, item, saveCopy };
}

async function expectOneEditedCopy(session) {
  await waitForOperations(session);
  const { vault } = session;
  const { items, faces } = vault.getIndex();
  const copies = items.filter(({ derivation }) => derivation === 'enhance');
  expect(copies).toMatchObject([{ width: 12, height: 8, isDocument: true }]);
  const [copy] = copies;
  expect((await vault.readItem(copy))[0]).toBeGreaterThan(ORIGINAL_LEVEL + 10);
  expect(faces.filter(({ itemId }) => itemId === copy.id)).toHaveLength(1);
  expect(getOperations(session, operation)).toMatchObject([
    { outcome: { status: 'saved', copyId: copy.id } },
  ]);
}

describe.each(Object.entries(APP_INTERRUPTIONS))(
  'the copy is saved once if %s',
  (_, interruptApp) => {
    test('while it is rendered', async () => {
      const { app, saveCopy } = await createFixture();
      const nextApp = createDeferred<typeof app>();
      renderFramedPhoto.mockImplementationOnce(async () => {
        nextApp.resolve(interruptApp(app));
        return createGreyImage(PHOTO_SIZE);
      });
      void saveCopy();
      await expectOneEditedCopy(await (await nextApp.promise).unlockVault());
    });

    test('at any call of the drive', async () => {
      let callIndex = 0;
      for (; ; callIndex++) {
        const { app, saveCopy } = await createFixture();
        const nextApp = createDeferred<typeof app>();
        let callCount = 0;
        app.drive.onCall = () =>
          void (callCount++ === callIndex && nextApp.resolve(interruptApp(app)));
        await Promise.race([saveCopy(), nextApp.promise]);
        if (callCount <= callIndex) break;
        await expectOneEditedCopy(await (await nextApp.promise).unlockVault());
      }
      expect(callIndex).toBeGreaterThan(8);
    });
  },
);

test('saving again after a failure at any call of the drive leaves one copy', async () => {
  let callIndex = 0;
  for (; ; callIndex++) {
    const { app, session, saveCopy } = await createFixture();
    let callCount = 0;
    app.drive.onCall = () => (callCount++ === callIndex ? { code: 'driveFull' } : undefined);
    await saveCopy();
    if (callCount <= callIndex) break;
    if (getOperations(session, operation)[0].status === 'stopped') await saveCopy();
    await expectOneEditedCopy(session);
  }
  expect(callIndex).toBeGreaterThan(8);
});

test('a drive that fails every write stops the save, instead of locking at every unlock', async () => {
  const { app, saveCopy } = await createFixture();
  app.drive.onCall = ({ name }) =>
    name === 'writeTempFile' ? { code: 'driveRemoved' } : undefined;
  await saveCopy();
  await waitForOperations(await app.unlockVault());
  const session = await app.unlockVault();
  await waitForOperations(session);
  expect(getOperations(session, operation)).toMatchObject([
    { status: 'stopped', outcome: { code: 'repeatedDriveFault' } },
  ]);
});

describe('after a save has failed on a full drive', () => {
  async function failSave(edits = EDITS) {
    const fixture = await createFixture();
    fixture.app.drive.isFull = true;
    await fixture.saveCopy(edits);
    fixture.app.drive.isFull = false;
    const [{ id, outcome }] = getOperations(fixture.session, operation);
    expect(describeEnhanceOutcome(outcome).message).toBe('Drive full');
    return { ...fixture, id };
  }

  test('its edits wait across a lock for Continue', async () => {
    const { app, id } = await failSave();
    await app.lockVault();
    const session = await app.unlockVault();
    await continueOperation(session, id);
    await expectOneEditedCopy(session);
  });

  test('a save with other edits replaces it', async () => {
    const adjustments = { ...EDITS.adjustments, light: -40 };
    const { session, saveCopy } = await failSave({ ...EDITS, adjustments });
    await saveCopy();
    await expectOneEditedCopy(session);
  });

  test('Continue says so if the original was deleted', async () => {
    const { session, item, id } = await failSave();
    await session.vault.deleteItemsPermanently([item.id]);
    await continueOperation(session, id);
    const [{ status, outcome }] = getOperations(session, operation);
    expect(status).toBe('finished');
    expect(describeEnhanceOutcome(outcome).message).toBe('The original photo was deleted.');
  });
});
