import { createScopedStorage } from '../../lib/scoped-storage';
import { findVaultPath } from '../../lib/vault';
import type { VaultStorage } from '../../ports/vault-storage';
import type { StorageLocation, VolumeMonitor } from '../../ports/volume-monitor';
import { deleteDirectory } from '../delete-directory';
import { skipCheck } from './check-result';

export const SCRATCH_PREFIX = 'keepstick-test';
const SCRATCH_NAME_PATTERN = new RegExp(`^${SCRATCH_PREFIX}-\\d{13}\\.tmp$`);

/** The directory of one run. Its name does not depend on the random generator, which is under test. */
export class ScratchDirectory {
  private readonly name = `${SCRATCH_PREFIX}-${String(Date.now()).padStart(13, '0')}.tmp`;
  private subdirectoryCount = 0;

  constructor(
    private readonly volumeMonitor: VolumeMonitor,
    private readonly location: StorageLocation,
    /** Awaited before the first write. */
    private readonly onCreate: () => Promise<void>,
  ) {}

  async createStorage(): Promise<VaultStorage> {
    const storage = this.volumeMonitor.openStorage(this.location);
    if (this.subdirectoryCount === 0) {
      const accessState = await this.volumeMonitor.getAccessState(this.location);
      if (accessState === 'readOnly') skipCheck('readOnly');
      if ((await findVaultPath(storage)) === '') skipCheck('vaultDirectory');
      await this.onCreate();
    }
    const path = `${this.name}/${++this.subdirectoryCount}`;
    await storage.createDirectory(path);
    return createScopedStorage(storage, path);
  }
}

/** Also deletes the directories of runs that a killed process or an unplug interrupted. */
export async function deleteScratchDirectories(storage: VaultStorage): Promise<void> {
  for (const { name, isDirectory } of await storage.listFiles('')) {
    if (isDirectory && SCRATCH_NAME_PATTERN.test(name)) await deleteDirectory(storage, name);
  }
}
