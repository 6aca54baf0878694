import type { FakeFileSystem } from './fake-file-system';
import { FakeVaultNative } from './fake-vault-native';
import type { AppLifecycle, LifecycleEvent } from '../../src/ports/app-lifecycle';
import { createAndroidVaultStorage } from '../../src/platform/storage/android-vault-storage';

type FileSystemName = 'privateStorage' | 'drive' | 'otherProvider';

export function createStorageFixture(fileSystemName: FileSystemName) {
  const native = new FakeVaultNative();
  const fileSystem: FakeFileSystem = native[fileSystemName];
  const listeners: ((event: LifecycleEvent) => void)[] = [];
  const onDelay = jest.fn();
  const lifecycle = {
    subscribe: (listener) => (listeners.push(listener), () => {}),
    startTimer: (_delayMs, onElapsed) => (onDelay(), onElapsed(), () => {}),
  } as AppLifecycle;
  const storage = createAndroidVaultStorage(
    { native, lifecycle },
    fileSystem.getUri(fileSystem.root),
  );
  const resumeApp = () => listeners.forEach((listener) => listener('foreground'));
  return { native, fileSystem, storage, onDelay, resumeApp };
}

export const getOutcome = (operation: Promise<unknown>) =>
  operation.then(
    () => 'resolved',
    (error) => `${error.name} ${error.code}`,
  );
