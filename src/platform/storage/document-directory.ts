import PQueue from 'p-queue';
import type { DocumentEntry } from '../../../modules/vault-native/src/vault-native-types';
import { ignoreExpectedError } from '../../lib/error-log';
import { StorageError } from '../../ports/storage-error';
import { listDocuments, type StorageHost } from './document-access';
import { isPrivateUri, isVolumeUri, predictDocumentUri } from './document-uri';

/** A long import is cheaper with one listing than with two queries for every file. */
const MAX_LOOKUP_COUNT = 64;

/**
 * A directory's documents by name. The Storage Access Framework has no lookup by name, so a name
 * is queried at its predicted URI, or the directory is listed once and the result is kept up to
 * date. A query waits for the changes that concern it, or a listing could miss a file that is
 * being created or renamed.
 */
export class DocumentDirectory {
  private readonly queue = new PQueue({ concurrency: 1 });
  private readonly subdirectories = new Map<string, DocumentDirectory>();
  /** By the key of each name that they affect. None rejects. */
  private readonly runningChanges = new Map<string, Promise<void>>();
  /** Complete only if `isListed`. */
  private entries = new Map<string, DocumentEntry>();
  private isListed = false;
  private lookupCount = 0;

  constructor(
    private readonly host: StorageHost,
    readonly uri: string,
  ) {}

  /** Applies to subdirectories too. */
  discardListings(): void {
    this.discardEntries();
    this.subdirectories.forEach((directory) => directory.discardListings());
  }

  /** Always queries the provider. */
  listEntries(): Promise<DocumentEntry[]> {
    return this.queue.add(() => this.loadEntries());
  }

  async getEntry(name: string): Promise<DocumentEntry> {
    return this.entries.get(this.getKey(name)) ?? this.queue.add(() => this.requireEntry(name));
  }

  /** A file in or below this directory, from the queries already made. */
  findKnownFile(): DocumentEntry | undefined {
    for (const entry of this.entries.values()) {
      const file = entry.isDirectory
        ? this.subdirectories.get(this.getKey(entry.uri))?.findKnownFile()
        : entry;
      if (file) return file;
    }
    return undefined;
  }

  async getSubdirectory(name: string): Promise<DocumentDirectory> {
    return this.openSubdirectory(await this.getEntry(name));
  }

  ensureSubdirectory(name: string): Promise<DocumentDirectory> {
    return this.queue.add(async () => {
      const existingEntry = await this.findEntry(name);
      if (existingEntry) return this.openSubdirectory(existingEntry);
      const directory = this.openSubdirectory(await this.createEntry(name, true));
      directory.entries = new Map();
      directory.isListed = true;
      return directory;
    });
  }

  createFile(name: string): Promise<DocumentEntry> {
    return this.runOverlappingChange([name], async () => {
      await this.assertNameUnused(name);
      return () => this.createEntry(name, false);
    });
  }

  renameEntry(name: string, newName: string): Promise<void> {
    return this.runOverlappingChange([name, newName], async () => {
      const { uri } = await this.requireEntry(name);
      await this.assertNameUnused(newName);
      return () =>
        this.runChange(async () => {
          const entry = await this.host.native.renameDocument(uri, newName);
          if (entry.name !== newName) {
            await this.host.native.renameDocument(entry.uri, name);
            throw new StorageError('alreadyExists', `provider changed the name ${newName}`);
          }
          this.entries.delete(this.getKey(name));
          this.entries.set(this.getKey(newName), entry);
        });
    });
  }

  deleteEntry(name: string): Promise<void> {
    return this.queue.add(async () => {
      const entry = await this.requireEntry(name);
      // A provider would delete the contents too.
      if (entry.isDirectory && (await this.openSubdirectory(entry).listEntries()).length > 0) {
        throw new StorageError('ioError', `directory ${name} is not empty`);
      }
      await this.runChange(() => this.host.native.deleteDocument(entry.uri));
      this.entries.delete(this.getKey(name));
      this.subdirectories.delete(this.getKey(entry.uri));
    });
  }

  /** FAT, exFAT and Android's shared storage ignore case. */
  private getKey(nameOrUri: string): string {
    return isVolumeUri(this.uri) ? nameOrUri.toLowerCase() : nameOrUri;
  }

  private discardEntries(): void {
    this.entries = new Map();
    this.isListed = false;
    this.lookupCount = 0;
  }

  /** Unless `isListed`, undefined can also mean that the query failed. */
  private async lookUpEntry(name: string): Promise<DocumentEntry | undefined> {
    const key = this.getKey(name);
    await this.runningChanges.get(key);
    if (this.isListed || this.entries.has(key)) return this.entries.get(key);
    const uri = predictDocumentUri(this.uri, name);
    if (uri === null || ++this.lookupCount > MAX_LOOKUP_COUNT) return this.findListedEntry(key);
    const entry = await this.host.native.getDocument(uri).catch(ignoreExpectedError);
    if (!entry || this.getKey(entry.name) !== key) return undefined;
    this.entries.set(key, entry);
    return entry;
  }

  /** Only a listing shows that a name is absent. */
  private async findEntry(name: string): Promise<DocumentEntry | undefined> {
    const entry = await this.lookUpEntry(name);
    return entry || this.isListed ? entry : this.findListedEntry(this.getKey(name));
  }

  private async findListedEntry(key: string): Promise<DocumentEntry | undefined> {
    return (await this.loadEntries()).find(({ name }) => this.getKey(name) === key);
  }

  private async requireEntry(name: string): Promise<DocumentEntry> {
    const entry = await this.findEntry(name);
    if (!entry) throw new StorageError('notFound', `${name} does not exist`);
    return entry;
  }

  /** A collision that this misses is rejected by the native call, or undone after it. */
  private async assertNameUnused(name: string): Promise<void> {
    if (await this.lookUpEntry(name)) throw new StorageError('alreadyExists', `${name} exists`);
  }

  private async loadEntries(): Promise<DocumentEntry[]> {
    await Promise.all([...this.runningChanges.values()]);
    const entries = await listDocuments(this.host, this.uri);
    const knownCount = this.entries.size;
    if (entries.length === 0 && knownCount > 0 && !isPrivateUri(this.uri)) {
      throw new StorageError('ioError', `listing is empty, expected ${knownCount} entries`);
    }
    this.entries = new Map(entries.map((entry) => [this.getKey(entry.name), entry]));
    this.isListed = true;
    return [...this.entries.values()];
  }

  private openSubdirectory({ uri, name, isDirectory }: DocumentEntry): DocumentDirectory {
    if (!isDirectory) throw new StorageError('ioError', `${name} is not a directory`);
    const key = this.getKey(uri);
    const directory = this.subdirectories.get(key) ?? new DocumentDirectory(this.host, uri);
    this.subdirectories.set(key, directory);
    return directory;
  }

  private createEntry(name: string, isDirectory: boolean): Promise<DocumentEntry> {
    return this.runChange(async () => {
      const entry = await this.host.native.createDocument(this.uri, name, isDirectory);
      if (entry.name !== name) {
        await this.host.native.deleteDocument(entry.uri);
        throw new StorageError('alreadyExists', `provider changed the name ${name}`);
      }
      this.entries.set(this.getKey(name), entry);
      return entry;
    });
  }

  /**
   * Runs `prepareChange` in the queue, and its result alongside changes of other `names`. The
   * provider ends a create or rename with media scans, during which the drive would be idle.
   */
  private async runOverlappingChange<Result>(
    names: readonly string[],
    prepareChange: () => Promise<() => Promise<Result>>,
  ): Promise<Result> {
    const keys = names.map((name) => this.getKey(name));
    const { change } = await this.queue.add(async () => {
      const change = (await prepareChange())();
      const completion = Promise.allSettled([change]).then(() =>
        keys.forEach((key) => this.runningChanges.delete(key)),
      );
      keys.forEach((key) => this.runningChanges.set(key, completion));
      return { change };
    });
    return change;
  }

  /** A failed change may have taken effect, or may show that the listing is out of date. */
  private async runChange<Result>(change: () => Promise<Result>): Promise<Result> {
    try {
      return await change();
    } catch (error) {
      this.discardEntries();
      throw error;
    }
  }
}
