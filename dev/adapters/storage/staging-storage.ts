import { getTotalBytes } from '../../../src/lib/numbers';
import type { VaultStorage } from '../../../src/ports/vault-storage';
import { listAreaFiles } from '../../device/area-files';
import { getDeviceState } from '../../device/device-state';
import { createOpfsStorage } from './opfs-storage';

/** Reports the free space that `stagingCapacityBytes` leaves. It refuses no write. */
export function createStagingStorage(): VaultStorage {
  const storage = createOpfsStorage('staging');
  return {
    ...storage,
    async getFreeSpace() {
      const { stagingCapacityBytes } = getDeviceState();
      if (stagingCapacityBytes === null) return storage.getFreeSpace();
      return Math.max(0, stagingCapacityBytes - getTotalBytes(await listAreaFiles('staging')));
    },
  };
}
