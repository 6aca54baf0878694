import { createMemoryReader, createReaderStream } from '../../src/lib/byte-io';
import type { RandomAccessReader } from '../../src/ports/byte-io';
import type {
  SourceDeleter,
  SourceFile,
  SourceListing,
  SourceReader,
} from '../../src/ports/source-files';
import { StorageError } from '../../src/ports/storage-error';

const PIPE_BUFFER_BYTES = 65_536;

interface FakeSourceOptions {
  /** Unseekable, with short reads, and of unknown size unless `reportedBytes` is set. */
  isPipe?: boolean;
  reportedBytes?: number;
  modifiedAtMs?: number;
  isProtected?: boolean;
  /** In a cloud provider or on another drive. */
  isRemote?: boolean;
  /** Bytes that read as zeros without `hasLocationAccess`. */
  locationRange?: readonly [start: number, end: number];
  /** Awaited before each read; it may reject. */
  onRead?: (offset: number) => unknown;
}

/** Files outside the vault. A URI is a `/`-separated path. */
export class FakeSources implements SourceReader, SourceDeleter {
  readonly files = new Map<string, FakeSourceOptions & { bytes: Uint8Array; source: SourceFile }>();
  readonly directories = new Map<string, SourceListing>();
  openHandleCount = 0;
  hasLocationAccess = true;

  addDirectory(uri: string) {
    const directory = { uri, name: uri.split('/').at(-1)! };
    if (!this.directories.has(uri)) {
      this.directories.set(uri, { files: [], directories: [] });
      this.getParentListing(uri)?.directories.push(directory);
    }
    return directory;
  }

  addFile(
    uri: string,
    content: Uint8Array | string = `content of ${uri}`,
    options: FakeSourceOptions = {},
  ) {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    const sizeBytes = options.reportedBytes ?? (options.isPipe ? null : bytes.length);
    const source = { uri, name: uri.split('/').at(-1)!, sizeBytes };
    const siblings = this.getParentListing(uri)?.files ?? [];
    const siblingIndex = siblings.findIndex((sibling) => sibling.uri === uri);
    siblings[siblingIndex < 0 ? siblings.length : siblingIndex] = {
      ...source,
      modifiedAtMs: options.modifiedAtMs ?? null,
    };
    this.files.set(uri, { ...options, bytes, source });
    return source;
  }

  async openStream(uri: string) {
    const stream = createReaderStream(this.openReader(uri));
    return {
      ...stream,
      readBytes: (target: Uint8Array) => stream.readBytes(target.subarray(0, PIPE_BUFFER_BYTES)),
    };
  }

  async openRandomAccess(uri: string) {
    return this.getFile(uri).isPipe ? null : this.openReader(uri);
  }

  async listDirectory(uri: string) {
    const listing = this.directories.get(uri);
    if (!listing) throw new StorageError('accessRevoked', uri);
    return listing;
  }

  async getReportedSize(uri: string) {
    return this.getFile(uri).source.sizeBytes;
  }

  async getModifiedTime(uri: string) {
    return this.getFile(uri).modifiedAtMs ?? null;
  }

  async isOnPhone(uri: string) {
    return !this.getFile(uri).isRemote;
  }

  async canDeleteSource(uri: string) {
    return (await this.isOnPhone(uri)) && !this.getFile(uri).isProtected;
  }

  async deleteSource(uri: string) {
    if (this.getFile(uri).isProtected) throw new StorageError('readOnly', uri);
    this.files.delete(uri);
    const siblings = this.getParentListing(uri)?.files ?? [];
    const siblingIndex = siblings.findIndex((sibling) => sibling.uri === uri);
    if (siblingIndex >= 0) siblings.splice(siblingIndex, 1);
  }

  private getParentListing(uri: string) {
    if (!uri.includes('/')) return undefined;
    return this.directories.get(this.addDirectory(uri.slice(0, uri.lastIndexOf('/'))).uri);
  }

  private getFile(uri: string) {
    const file = this.files.get(uri);
    if (!file) throw new StorageError('notFound', uri);
    return file;
  }

  private openReader(uri: string): RandomAccessReader {
    const file = this.getFile(uri);
    const redactedRange = this.hasLocationAccess ? undefined : file.locationRange;
    this.openHandleCount++;
    return {
      sizeBytes: file.bytes.length,
      readRange: async (offset, target) => {
        await file.onRead?.(offset);
        // An open handle sees what `addFile` has written since.
        const { bytes } = this.files.get(uri) ?? file;
        const content = redactedRange ? Uint8Array.from(bytes).fill(0, ...redactedRange) : bytes;
        return createMemoryReader(content).readRange(offset, target);
      },
      close: async () => void this.openHandleCount--,
    };
  }
}
