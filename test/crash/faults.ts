import type { FakeVaultStorage, InjectedFault } from '../fakes/fake-vault-storage';

export interface Fault {
  name: string;
  isWriteOnly: boolean;
  /** Called at the chosen storage call. */
  injectFault(storage: FakeVaultStorage): InjectedFault | void;
}

export const FAULTS: Fault[] = [
  // The page cache survives, so recovery starts from writes that are visible but not durable.
  {
    name: 'killed process',
    isWriteOnly: true,
    injectFault: (storage) => void (storage.isRemoved = true),
  },
  { name: 'full drive', isWriteOnly: true, injectFault: (storage) => void (storage.isFull = true) },
  {
    name: 'read-only drive',
    isWriteOnly: true,
    injectFault: (storage) => void (storage.isReadOnly = true),
  },
  { name: 'failed call', isWriteOnly: false, injectFault: () => ({ code: 'ioError' }) },
  {
    name: 'short write',
    isWriteOnly: true,
    injectFault: () => ({ code: 'ioError', isApplied: true }),
  },
];

export const clearFaults = (storage: FakeVaultStorage) =>
  Object.assign(storage, { isRemoved: false, isFull: false, isReadOnly: false });
