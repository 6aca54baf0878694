import { readByteRange, runAndClose } from '../../lib/byte-io';
import { joinPath } from '../../lib/storage-path';
import { ignoreStorageError, type Vault } from '../../lib/vault';
import { isStorageError } from '../../ports/storage-error';
import type { VaultStorage } from '../../ports/vault-storage';
import { ScanError } from './scan-error';

const ROOT_DIRECTORY = 'scans';

/** The messages of storage errors are about the drive, and these concern the phone. */
function throwPhoneError(cause: unknown): never {
  if (!isStorageError(cause)) throw cause;
  const code = cause.code === 'driveFull' ? 'scanPhoneFull' : 'scanPhoneStorageFailed';
  throw new ScanError({ code }, { cause });
}

function getVaultDirectory(vaultId: string): string {
  return joinPath(ROOT_DIRECTORY, vaultId);
}

async function listNames(storage: VaultStorage, directoryPath: string): Promise<string[]> {
  const entries = await ignoreStorageError(storage.listFiles(directoryPath), 'notFound');
  return entries?.map(({ name }) => name) ?? [];
}

async function deleteIfPresent(storage: VaultStorage, path: string): Promise<void> {
  await ignoreStorageError(storage.deleteFile(path), 'notFound');
}

export function listDraftIds(storage: VaultStorage, vaultId: string): Promise<string[]> {
  return listNames(storage, getVaultDirectory(vaultId));
}

export async function deleteDraftFiles(
  storage: VaultStorage,
  vaultId: string,
  draftId: string,
): Promise<void> {
  const directoryPath = joinPath(getVaultDirectory(vaultId), draftId);
  for (const name of await listNames(storage, directoryPath)) {
    await deleteIfPresent(storage, joinPath(directoryPath, name));
  }
  await deleteIfPresent(storage, directoryPath);
}

/** For an erased vault: the key of any of its backups would decrypt them. */
export async function deleteScanDrafts(storage: VaultStorage, vaultId: string): Promise<void> {
  for (const draftId of await listDraftIds(storage, vaultId)) {
    await deleteDraftFiles(storage, vaultId, draftId);
  }
  await deleteIfPresent(storage, getVaultDirectory(vaultId));
}

/** One draft's directory on the phone. Each file is encrypted under the vault's key. */
export class DraftFiles {
  private readonly directoryPath: string;
  private hasDirectory = false;

  constructor(
    private readonly storage: VaultStorage,
    private readonly vault: Vault,
    draftId: string,
  ) {
    this.directoryPath = joinPath(getVaultDirectory(vault.vaultId), draftId);
  }

  listNames(): Promise<string[]> {
    return listNames(this.storage, this.directoryPath).catch(throwPhoneError);
  }

  /** Null if the file is absent, incomplete or damaged. */
  async readBytes(name: string): Promise<Uint8Array | null> {
    const path = joinPath(this.directoryPath, name);
    const ciphertext = await this.readFile(path).catch(throwPhoneError);
    return ciphertext && this.vault.decryptBytes(ciphertext, path);
  }

  /** Resolves once the file is durable. It replaces any file of that name, but not atomically. */
  async writeBytes(name: string, bytes: Uint8Array): Promise<void> {
    const path = joinPath(this.directoryPath, name);
    await this.writeFile(path, this.vault.encryptBytes(bytes, path)).catch(throwPhoneError);
  }

  /** Null as for `readBytes`. */
  async readJson(name: string): Promise<unknown> {
    const bytes = await this.readBytes(name);
    return bytes && JSON.parse(new TextDecoder().decode(bytes));
  }

  writeJson(name: string, value: unknown): Promise<void> {
    return this.writeBytes(name, new TextEncoder().encode(JSON.stringify(value)));
  }

  deleteFile(name: string): Promise<void> {
    return deleteIfPresent(this.storage, joinPath(this.directoryPath, name)).catch(throwPhoneError);
  }

  private async readFile(path: string): Promise<Uint8Array | null> {
    const file = await ignoreStorageError(this.storage.readFile(path), 'notFound');
    return file ? runAndClose(file, () => readByteRange(file, 0, file.sizeBytes)) : null;
  }

  private async writeFile(path: string, ciphertext: Uint8Array): Promise<void> {
    const { storage, directoryPath } = this;
    if (!this.hasDirectory) {
      await storage.createDirectory(directoryPath);
      for (const parentPath of [getVaultDirectory(this.vault.vaultId), ROOT_DIRECTORY, '']) {
        await storage.syncDirectory(parentPath);
      }
      this.hasDirectory = true;
    }
    await deleteIfPresent(storage, path);
    await runAndClose(await storage.writeTempFile(path), async (file) => {
      await file.writeRange(0, ciphertext);
      await file.syncFile();
    });
    await storage.syncDirectory(directoryPath);
  }
}
