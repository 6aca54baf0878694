import { createFakePlatform } from '../../../test/fakes/fake-platform';
import { FakeVaultStorage } from '../../../test/fakes/fake-vault-storage';
import { DRIVE_LOCATION } from '../../../test/fakes/fake-volume-monitor';
import {
  addTestItems,
  createTestVault,
  TEST_KDF_LIMITS,
} from '../../../test/support/create-test-vault';
import { flushPromises, startTestApp } from '../../../test/support/start-test-app';
import { SECOND_DRIVE_LOCATION } from '../../../test/support/swap-helpers';
import { inspectVault, KEY_RECORD_FILES, listDestinations, locateVault } from '../../lib/vault';
import type { StorageLocation } from '../../ports/volume-monitor';
import { getOperations } from '../operations/resumable-operations';
import { getSwapController } from './swap-controller';
import { getSwapInstruction } from './swap-instruction';
import { swapOutcome } from './swap-outcome';

const THIRD_DRIVE_LOCATION = { ...SECOND_DRIVE_LOCATION, uri: 'fake://third', volumeId: 'third' };

/** A backup of two items whose only batch is staged, on a phone with one port. */
async function startStagedBackup() {
  const platform = createFakePlatform();
  const { volumeMonitor, stagingStorage } = platform;
  const [secondDrive, thirdDrive] = [0, 1].map(() => new FakeVaultStorage({ isRemoved: true }));
  const drives = new Map<StorageLocation, FakeVaultStorage>([
    [DRIVE_LOCATION, volumeMonitor.drive],
    [SECOND_DRIVE_LOCATION, secondDrive],
    [THIRD_DRIVE_LOCATION, thirdDrive],
  ]);
  volumeMonitor.openStorage = ({ uri }) => [...drives].find(([known]) => known.uri === uri)![1];
  volumeMonitor.getAccessState = async (location) =>
    volumeMonitor.openStorage(location).isRemoved ? 'driveRemoved' : 'writable';
  const app = await startTestApp(platform);
  app.operations.push(swapOutcome);
  const swap = getSwapController(platform);
  swap.startWatching();
  let attachedLocation: StorageLocation = DRIVE_LOCATION;

  /** Resolves once the steps that the new drive starts have ended. */
  async function swapTo(location: StorageLocation) {
    drives.get(attachedLocation)!.removeDrive();
    volumeMonitor.emitEvent({ type: 'removed', volumeId: attachedLocation.volumeId });
    attachedLocation = location;
    drives.get(location)!.reinsertDrive();
    volumeMonitor.emitEvent({ type: 'mounted', volumeId: location.volumeId });
    await app.controller.refreshStatus();
    await flushPromises();
  }

  function getInstructionCode() {
    const status = swap.status.getState();
    const volumes = [{ id: attachedLocation.volumeId!, label: '', isReadOnly: false }];
    return getSwapInstruction(status.job!, status, volumes, app.getPhase().name === 'unlocked')
      .code;
  }

  const session = await app.unlockVault();
  async function startBackup(currentSession = session) {
    const destination = swap.status.getState().destinations[0] ?? 'empty';
    const request = { kind: 'backup', destination } as const;
    await swap.startSwap(currentSession, (await swap.proposeSwap(currentSession, request)).job);
    await swap.continueAtSource(currentSession);
  }
  async function finishBackup() {
    await swapTo(SECOND_DRIVE_LOCATION);
    await swap.chooseDestination(SECOND_DRIVE_LOCATION);
    await swapTo(DRIVE_LOCATION);
    const nextSession = await app.unlockVault();
    await swap.continueAtSource(nextSession);
    return nextSession;
  }
  await addTestItems(session.vault, [{}, {}]);
  await session.vault.setEraseThreshold(5);
  await startBackup();
  const listDataPaths = () =>
    [...stagingStorage.getFiles().keys()].filter((path) => /^swap\/(?!state)/.test(path));
  return {
    ...app,
    swap,
    secondDrive,
    thirdDrive,
    swapTo,
    getInstructionCode,
    startBackup,
    finishBackup,
    listDataPaths,
  };
}

it('writes while the vault is locked, and reports the result in the next session', async () => {
  const app = await startStagedBackup();
  expect(app.getInstructionCode()).toBe('attachDestination');
  const session = await app.finishBackup();
  expect(app.swap.status.getState()).toMatchObject({ job: null, failure: null });
  expect(getOperations(session, swapOutcome)[0].outcome).toMatchObject({
    destinationLabel: SECOND_DRIVE_LOCATION.label,
    summary: { hasPassed: true, itemCount: 2 },
  });
});

it('recognizes a known drive, and makes no call on another', async () => {
  const app = await startStagedBackup();
  await app.startBackup(await app.finishBackup());
  app.thirdDrive.onCall = jest.fn();
  await app.swapTo(THIRD_DRIVE_LOCATION);
  expect(app.getInstructionCode()).toBe('replaceWrongDrive');
  await app.swap.chooseDestination(THIRD_DRIVE_LOCATION);
  expect(app.thirdDrive.onCall).not.toHaveBeenCalled();
  await app.swapTo(SECOND_DRIVE_LOCATION);
  expect(app.getInstructionCode()).toBe('attachSource');
});

it('offers another drive after refusing one', async () => {
  const app = await startStagedBackup();
  const getFailure = () => app.swap.status.getState().failure?.error;
  await app.swap.chooseDestination(DRIVE_LOCATION);
  expect(getFailure()).toMatchObject({ code: 'notOtherDrive' });
  await app.swapTo(THIRD_DRIVE_LOCATION);
  await createTestVault({ storage: app.thirdDrive });
  await app.swap.chooseDestination(THIRD_DRIVE_LOCATION);
  expect(getFailure()).toMatchObject({ code: 'otherVault' });
  expect(app.getInstructionCode()).toBe('chooseDestination');
});

it('continues by itself when a drive that was pulled during the write returns', async () => {
  const app = await startStagedBackup();
  const { secondDrive } = app;
  await app.swapTo(SECOND_DRIVE_LOCATION);
  secondDrive.onCall = ({ name }) => void (name === 'renameFile' && secondDrive.removeDrive());
  await app.swap.chooseDestination(SECOND_DRIVE_LOCATION);
  expect(app.swap.status.getState().job!.step.name).toBe('write');
  secondDrive.onCall = null;
  await app.swapTo(SECOND_DRIVE_LOCATION);
  expect(app.swap.status.getState().job!.step.name).toBe('record');
});

it('stops counting a known drive that has lost its keys, also if the swap is cancelled', async () => {
  const app = await startStagedBackup();
  await app.startBackup(await app.finishBackup());
  for (const name of KEY_RECORD_FILES)
    app.secondDrive.setFile(`vault/${name}`, new Uint8Array(9000));
  await app.swapTo(SECOND_DRIVE_LOCATION);
  expect(app.swap.status.getState().failure?.error).toMatchObject({ code: 'unreadable' });
  await app.swap.endSwap();
  await app.swapTo(DRIVE_LOCATION);
  const session = await app.unlockVault();
  await app.swap.reconcileWithVault(session);
  expect(listDestinations(session.vault.getIndex())).toMatchObject([{ verifyError: 'missing' }]);
});

it('gives the backup a password that was set after the last batch was staged', async () => {
  const app = await startStagedBackup();
  const session = app.controller.mountedSession.getState()!;
  await session.vault.changePassword('a later password', TEST_KDF_LIMITS);
  const passwordId = session.vault.getPasswordId();
  await app.swap.handlePasswordChange(session);
  await app.swapTo(SECOND_DRIVE_LOCATION);
  await app.swap.chooseDestination(SECOND_DRIVE_LOCATION);
  const storage = await locateVault(app.secondDrive);
  expect(await inspectVault({ ...app.environment, storage })).toMatchObject({ passwordId });
});

it('frees the phone when the swap is cancelled', async () => {
  const app = await startStagedBackup();
  expect(app.listDataPaths()).not.toEqual([]);
  await app.swap.endSwap();
  expect(app.listDataPaths()).toEqual([]);
});

it('deletes the staged files and the known drives of an erased vault', async () => {
  const app = await startStagedBackup();
  await app.startBackup(await app.finishBackup());
  await app.lockVault();
  for (let attemptIndex = 0; attemptIndex < 4; attemptIndex++)
    await expect(app.unlockVault('wrong')).rejects.toMatchObject({ code: 'wrongPassword' });
  expect(app.listDataPaths()).not.toEqual([]);
  await app.unlockVault('wrong');
  expect(app.listDataPaths()).toEqual([]);
});
