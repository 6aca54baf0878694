import { addTestItems } from '../../../test/support/create-test-vault';
import { startTestApp } from '../../../test/support/start-test-app';
import { updateItems } from '../catalog/item-operations';
import { getGuestView, openGuestView } from './guest-view';

const DELETED = { deletedAt: '2027-01-01T00:00:00Z' };

async function startApp() {
  const app = await startTestApp();
  const session = await app.unlockVault();
  const [shownItem, otherItem] = await addTestItems(session.vault, [{}, {}]);
  return { ...app, session, vault: session.vault, shownItem, otherItem };
}

test('the guest view cannot be widened, and ends with the session', async () => {
  const { session, shownItem, otherItem, lockVault, unlockVault } = await startApp();

  openGuestView(session, [shownItem]);
  openGuestView(session, [shownItem, otherItem]);
  expect(getGuestView(session).getState()).toEqual([shownItem]);

  await lockVault();
  expect(getGuestView(await unlockVault()).getState()).toBeNull();
});

test.each([
  ['moved to Recently deleted', (vault, item) => updateItems(vault, [item], DELETED)],
  ['deleted permanently', (vault, item) => vault.deleteItemsPermanently([item.id])],
])('the vault locks when a shown item, and no other, is %s', async (_, deleteItem) => {
  const { session, vault, shownItem, otherItem, getPhase } = await startApp();
  openGuestView(session, [shownItem]);

  await deleteItem(vault, otherItem);
  await updateItems(vault, [shownItem], { isFaceScanned: true });
  expect(getPhase().name).toBe('unlocked');

  await Promise.allSettled([deleteItem(vault, shownItem)]);
  expect(session.monitor.getLockReason()).toBe('manualLock');
});

test('the vault locks if an item was deleted while its menu was open', async () => {
  const { session, vault, shownItem, getPhase } = await startApp();
  await updateItems(vault, [shownItem], DELETED);

  openGuestView(session, [shownItem]);

  expect(getPhase().name).toBe('locked');
});
