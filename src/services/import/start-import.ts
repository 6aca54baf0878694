import type { VaultSession } from '../session/vault-session';
import { getImportController, type ImportPorts } from './import-controller';
import type { ImportRequest } from './import-job';

/** Starts importing, after the next unlock if `session` has locked. */
export async function startImport(
  platform: ImportPorts,
  session: VaultSession,
  request: ImportRequest,
): Promise<void> {
  const unlockedSession = await session.waitForUnlockedSession();
  getImportController(platform, unlockedSession).addSources(unlockedSession, request);
}
