import { DRIVE_LOCATION } from '../../../test/fakes/fake-volume-monitor';
import { addTestItems } from '../../../test/support/create-test-vault';
import { commitEdit } from '../../../test/support/populate-vault';
import {
  createDriveLocation,
  startAppWithDrives,
} from '../../../test/support/start-app-with-drives';
import { getBlobPath } from '../../../test/support/start-backup-app';
import { MOTION_DERIVATION, promoteBackup, type Vault } from '../../lib/vault';
import { describeBackupResult, describeProtection } from '../../messages/backup-messages';
import { getOwnAddress } from './backup-copies';
import { listSecondCopies } from './backup-coverage';
import { findDefaultDestination, type DestinationAccess } from './destination-access';

const B = createDriveLocation('b');

async function addLivePhoto(vault: Vault) {
  const [photo] = await addTestItems(vault, [{}]);
  const [video] = await addTestItems(vault, [{ kind: 'video' }]);
  const videoPatch = { derivation: MOTION_DERIVATION, derivedFromId: photo.id };
  await commitEdit(
    vault,
    { type: 'updateItems', ids: [photo.id], patch: { motionVideoId: video.id } },
    { type: 'updateItems', ids: [video.id], patch: videoPatch },
  );
  return { photo, video };
}

function describeStatus(app: Awaited<ReturnType<typeof startAppWithDrives>>) {
  const session = app.getSession();
  return describeProtection(session.vault.getIndex(), listSecondCopies(session));
}

describe('a live photo', () => {
  test('counts once before a backup, in its result and in a restore', async () => {
    const app = await startAppWithDrives(1);
    const { vault } = app.getSession();
    const { photo } = await addLivePhoto(vault);
    expect(app.getUnprotectedCount()).toBe(2);
    for (const deletedAt of [new Date().toISOString(), null]) {
      await commitEdit(vault, { type: 'updateItems', ids: [photo.id], patch: { deletedAt } });
      expect(app.getUnprotectedCount()).toBe(deletedAt ? 1 : 2);
    }
    const expectedOutcome = { summary: { hasPassed: true, itemCount: 2 } };
    expect(await app.runBackup(B)).toMatchObject(expectedOutcome);
    expect(await app.runOperation({ kind: 'fileBackup', location: B })).toMatchObject(
      expectedOutcome,
    );
    await app.openVault(B);
    const location = createDriveLocation('c');
    expect(await app.runOperation({ kind: 'restore', location })).toMatchObject(expectedOutcome);
  });

  test.each([[['video']], [['photo', 'video']]] as const)(
    'is one item without a backup if that lacks its %j',
    async (halves) => {
      const app = await startAppWithDrives(1);
      const pair = await addLivePhoto(app.getSession().vault);
      for (const half of halves)
        app.getDrive(DRIVE_LOCATION).setFile(getBlobPath(pair[half]), null);
      const { summary } = await app.runBackup(B);
      expect(describeBackupResult(summary).title).toBe('Backed up 1 of 2 items');
      expect(app.getUnprotectedCount()).toBe(1);
    },
  );
});

test('verifying an old backup does not date it today', async () => {
  const app = await startAppWithDrives(1);
  const { vault } = app.getSession();
  await app.runBackup(B);
  const backups = vault
    .getIndex()
    .backups.map((record) => ({ ...record, createdAt: '2020-06-15T12:00:00Z' }));
  await commitEdit(vault, { type: 'putBackups', backups });
  await app.verifyBackups(B);
  expect(describeStatus(app)).toMatch(/^Last verified backup: \d+ June 2020/);
});

test('a promoted backup is neither its own destination nor an earlier backup', async () => {
  const app = await startAppWithDrives(1);
  await app.runBackup(B);
  await app.runBackup(B);
  await app.openVault(B);
  expect(app.listDestinations()).toHaveLength(1);
  await promoteBackup(app.getSession().vault, await getOwnAddress(app.getSession()));
  expect(app.listDestinations()).toEqual([]);
  expect(describeStatus(app)).toBe('Drives fail and get lost. Keep a second copy somewhere else.');
});

test('Back up now prefers a connected drive backup, and never the vault’s own drive', () => {
  const createAccess = (target: string, action: string, isConnected: boolean, location = B) =>
    ({ destination: { target, location }, action, isConnected }) as DestinationAccess;
  const ownDrive = createAccess('drive', 'backUp', true, DRIVE_LOCATION);
  const absentFile = createAccess('file', 'forget', false);
  const absentDrive = createAccess('drive', 'reconnect', false);
  const file = createAccess('file', 'verify', true);
  const drive = createAccess('drive', 'backUp', true);
  const findDefault = (...destinations: DestinationAccess[]) =>
    findDefaultDestination([ownDrive, absentFile, ...destinations], DRIVE_LOCATION);
  expect(findDefault()).toBeUndefined();
  expect(findDefault(absentDrive, file)).toBe(absentDrive);
  expect(findDefault(file, absentDrive)).toBe(file);
  expect(findDefault(file, absentDrive, drive)).toBe(drive);
});
