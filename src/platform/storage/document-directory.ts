import PQueue from 'p-queue';
import type { DocumentEntry } from '../../../modules/vault-native/src/vault-native-types';
import { StorageError } from '../../ports/storage-error';
import { listDocuments, type StorageHost } from './document-access';
import { isPrivateUri, isVolumeUri } from './document-uri';

type EntryMap = Map<string, DocumentEntry>;

/**
 * A directory's documents by name. The Storage Access Framework has no lookup by name, so the
 * directory is listed once and the result is kept up to date. Listings and changes run one at a
 * time, or a listing could miss a file that is being created or renamed.
 */
export class DocumentDirectory {
  private readonly queue = new PQueue({ concurrency: 1 });
  private readonly subdirectories = new Map<string, DocumentDirectory>();
  private entries: EntryMap | null = null;

  constructor(
    private readonly host: StorageHost,
    readonly uri: string,
  ) {}

  /** Applies to subdirectories too. */
  discardListings(): void {
    this.entries = null;
    this.subdirectories.forEach((directory) => directory.discardListings());
  }

  /** Always queries the provider. */
  listEntries(): Promise<DocumentEntry[]> {
    return this.queue.add(async () => [...(await this.loadEntries()).values()]);
  }

  async getEntry(name: string): Promise<DocumentEntry> {
    const entries = this.entries ?? (await this.queue.add(() => this.getEntries()));
    return this.requireEntry(entries, name);
  }

  /** A file in or below this directory, from the listings already made. */
  findKnownFile(): DocumentEntry | undefined {
    for (const entry of this.entries?.values() ?? []) {
      const file = entry.isDirectory ? this.subdirectories.get(entry.uri)?.findKnownFile() : entry;
      if (file) return file;
    }
    return undefined;
  }

  async getSubdirectory(name: string): Promise<DocumentDirectory> {
    return this.openSubdirectory(await this.getEntry(name));
  }

  ensureSubdirectory(name: string): Promise<DocumentDirectory> {
    return this.queue.add(async () => {
      const entries = await this.getEntries();
      const existingEntry = entries.get(this.getKey(name));
      if (existingEntry) return this.openSubdirectory(existingEntry);
      const directory = this.openSubdirectory(await this.createEntry(entries, name, true));
      directory.entries = new Map();
      return directory;
    });
  }

  createFile(name: string): Promise<DocumentEntry> {
    return this.queue.add(async () => this.createEntry(await this.getEntries(), name, false));
  }

  renameEntry(name: string, newName: string): Promise<void> {
    return this.queue.add(async () => {
      const entries = await this.getEntries();
      const { uri } = this.requireEntry(entries, name);
      this.assertNameUnused(entries, newName);
      await this.runChange(async () => {
        const entry = await this.host.native.renameDocument(uri, newName);
        if (entry.name !== newName) {
          await this.host.native.renameDocument(entry.uri, name);
          throw new StorageError('alreadyExists', `provider changed the name ${newName}`);
        }
        entries.delete(this.getKey(name));
        entries.set(this.getKey(newName), entry);
      });
    });
  }

  deleteEntry(name: string): Promise<void> {
    return this.queue.add(async () => {
      const entries = await this.getEntries();
      const entry = this.requireEntry(entries, name);
      // A provider would delete the contents too.
      if (entry.isDirectory && (await this.openSubdirectory(entry).listEntries()).length > 0) {
        throw new StorageError('ioError', `directory ${name} is not empty`);
      }
      await this.runChange(() => this.host.native.deleteDocument(entry.uri));
      entries.delete(this.getKey(name));
      this.subdirectories.delete(entry.uri);
    });
  }

  /** FAT, exFAT and Android's shared storage ignore case. */
  private getKey(name: string): string {
    return isVolumeUri(this.uri) ? name.toLowerCase() : name;
  }

  private requireEntry(entries: EntryMap, name: string): DocumentEntry {
    const entry = entries.get(this.getKey(name));
    if (!entry) throw new StorageError('notFound', `${name} does not exist`);
    return entry;
  }

  private assertNameUnused(entries: EntryMap, name: string): void {
    if (entries.has(this.getKey(name))) throw new StorageError('alreadyExists', `${name} exists`);
  }

  private async getEntries(): Promise<EntryMap> {
    return this.entries ?? this.loadEntries();
  }

  private async loadEntries(): Promise<EntryMap> {
    const entries = await listDocuments(this.host, this.uri);
    const knownCount = this.entries?.size ?? 0;
    if (entries.length === 0 && knownCount > 0 && !isPrivateUri(this.uri)) {
      throw new StorageError('ioError', `listing is empty, expected ${knownCount} entries`);
    }
    this.entries = new Map(entries.map((entry) => [this.getKey(entry.name), entry]));
    return this.entries;
  }

  private openSubdirectory({ uri, name, isDirectory }: DocumentEntry): DocumentDirectory {
    if (!isDirectory) throw new StorageError('ioError', `${name} is not a directory`);
    const directory = this.subdirectories.get(uri) ?? new DocumentDirectory(this.host, uri);
    this.subdirectories.set(uri, directory);
    return directory;
  }

  private createEntry(
    entries: EntryMap,
    name: string,
    isDirectory: boolean,
  ): Promise<DocumentEntry> {
    this.assertNameUnused(entries, name);
    return this.runChange(async () => {
      const entry = await this.host.native.createDocument(this.uri, name, isDirectory);
      if (entry.name !== name) {
        await this.host.native.deleteDocument(entry.uri);
        throw new StorageError('alreadyExists', `provider changed the name ${name}`);
      }
      entries.set(this.getKey(name), entry);
      return entry;
    });
  }

  /** A failed change may have taken effect, or may show that the listing is out of date. */
  private async runChange<Result>(change: () => Promise<Result>): Promise<Result> {
    try {
      return await change();
    } catch (error) {
      this.entries = null;
      throw error;
    }
  }
}
