import type { Platform } from '../../ports/platform';
import type { VaultSession } from '../session/vault-session';
import { getImportController, type ImportPorts } from './import-controller';
import type { ImportRequest } from './import-job';

const PERMISSION_REQUESTED_KEY = 'mediaLocationRequested';

type Ports = ImportPorts & Pick<Platform, 'device'>;

/** Without the permission Android zeroes GPS tags. A refusal is respected, and not asked again. */
async function requestMediaLocationOnce(
  { device, settingsStore }: Ports,
  session: VaultSession,
): Promise<void> {
  if (await settingsStore.getItem(PERMISSION_REQUESTED_KEY)) return;
  await session.runSystemUi(() => device.requestPermission('mediaLocation'));
  await settingsStore.setItem(PERMISSION_REQUESTED_KEY, 'true');
}

/** Starts importing, after the next unlock if `session` locked while system UI was open. */
export async function startImport(
  platform: Ports,
  session: VaultSession,
  request: ImportRequest,
): Promise<void> {
  await requestMediaLocationOnce(platform, await session.waitForUnlockedSession()).catch(
    () => undefined,
  );
  const unlockedSession = await session.waitForUnlockedSession();
  getImportController(platform, unlockedSession).addSources(unlockedSession, request);
}
