import { FakeVaultStorage } from '../../../../test/fakes/fake-vault-storage';
import { corruptFile, getItemPath } from '../../../../test/support/backup-helpers';
import { addTestItems, TEST_PASSWORD } from '../../../../test/support/create-test-vault';
import { createOperationContext } from '../../../../test/support/operation-context';
import { createNumberedItem, createPopulatedVault } from '../../../../test/support/populate-vault';
import { backUpToDrive } from './back-up-to-drive';
import { isItemHeld, listDestinations } from './destination-records';

describe('a later backup to a recorded destination', () => {
  const location = { uri: 'fake://b', label: 'B', kind: 'drive', volumeId: 'b' };

  async function createRecordedBackup() {
    const { vault } = await createPopulatedVault();
    await addTestItems(
      vault,
      [4, 5, 6].map((number) => createNumberedItem(number)),
    );
    const drive = new FakeVaultStorage();
    /** Returns the ids of the items that it verified, in order. */
    async function runBackup(maxOlderItemCount = Infinity) {
      const checkedIds: string[] = [];
      const options = {
        ...createOperationContext(
          ({ phase, completedCount }) =>
            phase === 'checkingOlderFiles' && completedCount >= maxOlderItemCount,
        ),
        onItemChecked: ({ id }) => void checkedIds.push(id),
      };
      const address = { target: 'drive', location, name: null } as const;
      await backUpToDrive(vault, drive, TEST_PASSWORD, options, { address }).catch((error) =>
        expect(error.name).toBe('AbortError'),
      );
      return checkedIds;
    }
    await runBackup();
    const getRecord = () => listDestinations(vault.getIndex())[0];
    const listAbsentItems = () =>
      vault.getIndex().items.filter((item) => !isItemHeld(getRecord(), item));
    return { vault, drive, runBackup, getRecord, listAbsentItems };
  }

  test('counts the new items before it reads an older one', async () => {
    const { vault, runBackup, listAbsentItems } = await createRecordedBackup();
    const [item] = await addTestItems(vault, [{}]);
    expect(listAbsentItems()).toEqual([item]);
    expect(await runBackup(0)).toEqual([item.id]);
    expect(listAbsentItems()).toEqual([]);
  });

  test('continues a stopped verification with the items checked longest ago', async () => {
    const { vault, runBackup, getRecord } = await createRecordedBackup();
    const ids = vault.getIndex().items.map(({ id }) => id);
    expect(await runBackup(2)).toEqual(ids.slice(0, 2));
    expect(await runBackup(1)).toEqual([ids[2]]);
    expect(await runBackup(4)).toEqual([...ids.slice(3), ids[0]]);
    expect(await runBackup()).toEqual([...ids.slice(1), ids[0]]);
    expect(getRecord().pendingCheck).toBeNull();
  });

  test('records the damage that a stopped verification found, and replaces it first', async () => {
    const { vault, drive, runBackup, listAbsentItems } = await createRecordedBackup();
    const [item] = vault.getIndex().items;
    corruptFile(drive, getItemPath(vault, item));
    await runBackup(2);
    expect(listAbsentItems()).toEqual([item]);
    await runBackup(0);
    expect(listAbsentItems()).toEqual([]);
  });
});
