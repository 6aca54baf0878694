import PQueue from 'p-queue';
import { readByteRange, runAndClose } from '../../lib/byte-io';
import { joinPath } from '../../lib/storage-path';
import { createContentHasher, ignoreStorageError } from '../../lib/vault';
import type { Platform } from '../../ports/platform';
import type { VaultStorage } from '../../ports/vault-storage';
import { deleteDirectory } from '../delete-directory';

const ROOT_DIRECTORY = 'operations';
const MAX_BATCH_LINE_COUNT = 256;
const READ_BYTES = 256 * 1024;

type JournalPorts = Pick<Platform, 'sodium' | 'stagingStorage'>;

/**
 * One vault's append-only files on the phone, one per operation. A line is a ciphertext, so this
 * can outlive a session, and holds the lines that a full phone refused until they can be written.
 */
export class JournalFiles {
  private readonly queue = new PQueue({ concurrency: 1 });
  private readonly unwrittenLines = new Map<string, string[]>();

  constructor(
    private readonly ports: JournalPorts,
    private readonly directoryPath: string,
  ) {}

  listIds(): Promise<string[]> {
    return this.queue.add(async () => {
      const listing = this.ports.stagingStorage.listFiles(this.directoryPath);
      const entries = (await ignoreStorageError(listing, 'notFound')) ?? [];
      return [...new Set([...entries.map(({ name }) => name), ...this.unwrittenLines.keys()])];
    });
  }

  /** For an id from `listIds` that is not being appended to. */
  async readLines(id: string, onLines: (lines: string[]) => Promise<void>): Promise<void> {
    const { sodium, stagingStorage } = this.ports;
    const file = await ignoreStorageError(stagingStorage.readFile(this.getPath(id)), 'notFound');
    let lastLine = '';
    try {
      for (let offset = 0; file && offset < file.sizeBytes; offset += READ_BYTES) {
        // Ciphertexts are ASCII, so a range never ends within a character.
        const lines = sodium.decodeUtf8(await readByteRange(file, offset, READ_BYTES)).split('\n');
        lines[0] = lastLine + lines[0]!;
        lastLine = lines.pop()!;
        await onLines(lines.filter(Boolean));
      }
    } finally {
      await file?.close();
    }
    await onLines([lastLine, ...(this.unwrittenLines.get(id) ?? [])].filter(Boolean));
  }

  /** Lines that are appended during a write share the next one. */
  appendLines(id: string, lines: readonly string[]): Promise<void> {
    const unwrittenLines = this.unwrittenLines.get(id) ?? [];
    unwrittenLines.push(...lines);
    this.unwrittenLines.set(id, unwrittenLines);
    return this.queue.add(async () => {
      while (unwrittenLines.length > 0) {
        // Bounded, so that each retry on a full phone does not cost the whole backlog.
        const batch = unwrittenLines.slice(0, MAX_BATCH_LINE_COUNT);
        await this.writeLines(this.getPath(id), batch);
        unwrittenLines.splice(0, batch.length);
      }
    });
  }

  deleteLines(id: string): Promise<void> {
    const { stagingStorage } = this.ports;
    return this.queue.add(async () => {
      this.unwrittenLines.delete(id);
      await ignoreStorageError(stagingStorage.deleteFile(this.getPath(id)), 'notFound');
    });
  }

  private async writeLines(path: string, lines: readonly string[]): Promise<void> {
    const storage = this.ports.stagingStorage;
    const existingFile = await ignoreStorageError(storage.openFile(path), 'notFound');
    if (!existingFile) await storage.createDirectory(this.directoryPath);
    await runAndClose(existingFile ?? (await storage.writeTempFile(path)), async (file) => {
      // The leading separator ends a line that an earlier write left torn.
      await file.writeRange(file.sizeBytes, new TextEncoder().encode(`\n${lines.join('\n')}`));
      await file.syncFile();
    });
    if (!existingFile) await storage.syncDirectory(this.directoryPath);
  }

  private getPath(id: string): string {
    return joinPath(this.directoryPath, id);
  }
}

const filesByPlatform = new WeakMap<JournalPorts, Map<string, JournalFiles>>();

function getVaultDirectory(vaultId: string): string {
  return joinPath(ROOT_DIRECTORY, vaultId);
}

/** `vaultKey` separates a vault from its backups, which have the same `vaultId`. */
export function getJournalFiles(
  ports: JournalPorts,
  vaultId: string,
  vaultKey: string,
): JournalFiles {
  const hasher = createContentHasher(ports.sodium);
  hasher.updateHash(new TextEncoder().encode(vaultKey));
  const directoryPath = joinPath(getVaultDirectory(vaultId), hasher.finalizeHash());
  const filesByPath = filesByPlatform.get(ports) ?? new Map<string, JournalFiles>();
  const files = filesByPath.get(directoryPath) ?? new JournalFiles(ports, directoryPath);
  filesByPlatform.set(ports, filesByPath.set(directoryPath, files));
  return files;
}

async function listFileNames(storage: VaultStorage, directoryPath: string): Promise<string[]> {
  const entries = (await ignoreStorageError(storage.listFiles(directoryPath), 'notFound')) ?? [];
  const listings = entries.map(async ({ name, isDirectory }) =>
    isDirectory ? listFileNames(storage, joinPath(directoryPath, name)) : [name],
  );
  return (await Promise.all(listings)).flat();
}

/** The undismissed operations of every vault. An id is a file's name, so this needs no key. */
export async function listJournalIds(ports: JournalPorts): Promise<string[]> {
  const openFiles = [...(filesByPlatform.get(ports)?.values() ?? [])];
  const listings = await Promise.all([
    listFileNames(ports.stagingStorage, ROOT_DIRECTORY),
    ...openFiles.map((files) => files.listIds()),
  ]);
  return [...new Set(listings.flat())];
}

/** For an erased vault: its journals hold names, and the key of any backup decrypts them. */
export function deleteJournals(ports: JournalPorts, vaultId: string): Promise<void> {
  const directoryPath = getVaultDirectory(vaultId);
  filesByPlatform.get(ports)?.forEach((_files, path, filesByPath) => {
    if (path.startsWith(directoryPath)) filesByPath.delete(path);
  });
  return deleteDirectory(ports.stagingStorage, directoryPath);
}
