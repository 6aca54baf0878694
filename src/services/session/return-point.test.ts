import { addTestItems } from '../../../test/support/create-test-vault';
import { startTestApp } from '../../../test/support/start-test-app';
import { openGuestView } from './guest-view';
import {
  getReturnRoutes,
  saveReturnPoint,
  takeListPosition,
  trackListPosition,
} from './return-point';

const ROUTES = [{ name: 'Gallery' }, { name: 'Albums' }];
const POSITION = { itemId: 'item', viewportY: -12 };
const TIMEOUT_MS = 300_000;

let app, session, lifecycle;
beforeEach(async () => {
  app = await startTestApp();
  lifecycle = app.platform.appLifecycle;
  session = await app.unlockVault();
  trackListPosition(session, 'list', () => POSITION);
  session.addLockHandler(() => saveReturnPoint(session, ROUTES));
});
afterEach(() => app.lockVault());

async function unlockAfter(delayMs: number) {
  await app.controller.refreshStatus();
  lifecycle.advanceTime(delayMs);
  return app.unlockVault();
}

test.each([
  ['leaving the app', () => lifecycle.emitEvent('background')],
  ['screen off', () => lifecycle.emitEvent('screenOff')],
  ['inactivity', () => lifecycle.advanceTime(3_600_000)],
  ['an unplug', () => app.unplugDrive()],
])(
  'an unlock five minutes after %s returns, and a list returns once',
  async (_label, lockVault) => {
    await lockVault();
    const nextSession = await unlockAfter(TIMEOUT_MS);
    expect(getReturnRoutes(nextSession)).toEqual(ROUTES);
    expect(takeListPosition(nextSession, 'list')).toEqual(POSITION);
    expect(takeListPosition(nextSession, 'list')).toBeNull();

    await app.lockVault();
    expect(getReturnRoutes(await app.unlockVault())).toEqual([]);
  },
);

test('a later unlock starts at the top', async () => {
  lifecycle.emitEvent('screenOff');
  const nextSession = await unlockAfter(TIMEOUT_MS + 1);
  expect(getReturnRoutes(nextSession)).toEqual([]);
  expect(takeListPosition(nextSession, 'list')).toBeNull();
});

test('a second drive fault in a row starts at the top', async () => {
  await app.unplugDrive();
  const nextSession = await unlockAfter(0);
  nextSession.addLockHandler(() => saveReturnPoint(nextSession, ROUTES));
  await app.unplugDrive();
  expect(getReturnRoutes(await unlockAfter(0))).toEqual([]);
});

test('a manual lock starts at the top', async () => {
  session.lockVault();
  expect(getReturnRoutes(await unlockAfter(0))).toEqual([]);
});

test('an unplug during the guest view starts at the top', async () => {
  await addTestItems(session.vault, [{}]);
  openGuestView(session, session.vault.getIndex().items);
  await app.unplugDrive();
  expect(getReturnRoutes(await unlockAfter(0))).toEqual([]);
});

test('a copy of the vault in another location starts at the top', async () => {
  lifecycle.emitEvent('screenOff');
  const copySession = { ...(await unlockAfter(0)), source: { label: 'Backup', location: null } };
  expect(getReturnRoutes(copySession)).toEqual([]);
});
