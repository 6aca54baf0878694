import { posix } from 'node:path';
import type { DocumentEntry } from '../../modules/vault-native/src/vault-native-types';
import type { StorageErrorCode } from '../../src/ports/storage-error';

/** As Expo rejects: a plain error with a code, never a `StorageError`. */
export function createNativeError(code: StorageErrorCode | `ERR_${string}`): Error {
  return Object.assign(new Error('Call to function has been rejected.'), { code });
}

export class FakeNode {
  readonly children: Map<string, FakeNode> | null;
  bytes: Uint8Array = new Uint8Array(0);
  /** What an unplug leaves. Null if `bytes` is synced. */
  syncedBytes: Uint8Array | null = null;
  /** A read that includes this offset fails with EIO. */
  badOffset = -1;
  modifiedAtMs = Date.now();

  constructor(
    public parent: FakeNode | null,
    public name: string,
    isDirectory: boolean,
  ) {
    this.children = isDirectory ? new Map() : null;
    parent?.children!.set(name, this);
  }

  getSegments(): string[] {
    return this.parent ? [...this.parent.getSegments(), this.name] : [];
  }

  moveTo(parent: FakeNode | null, name: string): void {
    this.parent!.children!.delete(this.name);
    Object.assign(this, { parent, name });
    parent?.children!.set(name, this);
  }
}

/** `volume` has the URIs of Android's own provider, and `opaque` those of any other. */
export type FileSystemKind = 'private' | 'volume' | 'opaque';

export class FakeFileSystem {
  readonly root = new FakeNode(null, 'USB drive', true);
  readonly treeUri: string;
  isMounted = true;
  /** What StorageManager reports, which lags behind `isMounted`. */
  isListed: boolean;
  /** Plugged in, but refused by vold, so that only UsbManager reports it. */
  isUnmountable = false;
  isGranted = true;
  isReadOnly = false;
  /** Listings come back empty, as they do when readdir fails. */
  isUnreadable = false;
  freeBytes = 8e9;

  constructor(
    readonly kind: FileSystemKind,
    readonly volumeId = 'AB12-CD34',
  ) {
    this.isListed = kind === 'volume';
    this.treeUri = {
      private: 'file:///data/user/0/app',
      volume: `content://com.android.externalstorage.documents/tree/${volumeId}%3A`,
      opaque: 'content://com.example.documents/tree/7',
    }[kind];
  }

  getUri(node: FakeNode): string {
    const segments = node.getSegments();
    const path = segments.join('/');
    if (this.kind === 'private')
      return [this.treeUri, ...segments.map(encodeURIComponent)].join('/');
    return this.kind === 'volume'
      ? `${this.treeUri}/document/${encodeURIComponent(`${this.volumeId}:${path}`)}`
      : `${this.treeUri}/document/${Buffer.from(`/${path}`).reverse().toString('hex')}`;
  }

  getEntry(node: FakeNode): DocumentEntry {
    const isDirectory = node.children !== null;
    const sizeBytes = isDirectory ? 32_768 : node.bytes.length;
    return { uri: this.getUri(node), name: node.name, isDirectory, sizeBytes };
  }

  findNode(uri: string): FakeNode | undefined {
    const documentId = uri.slice(`${this.treeUri}/document/`.length);
    if (this.kind === 'private')
      return this.findPath(decodeURIComponent(uri.slice(this.treeUri.length)));
    return this.kind === 'volume'
      ? this.findPath(decodeURIComponent(documentId).slice(this.volumeId.length + 1))
      : this.findPath(Buffer.from(documentId, 'hex').reverse().toString());
  }

  /** A provider's failure for a missing document has no errno, and a removed drive's has none. */
  getNode(uri: string): FakeNode {
    if (!this.isGranted) throw createNativeError('accessRevoked');
    if (!this.isMounted) throw createNativeError('notFound');
    const node = this.findNode(uri);
    if (!node) throw createNativeError(this.kind === 'private' ? 'notFound' : 'ioError');
    return node;
  }

  /** A provider's rename, mkdir and delete give no reason when they fail. */
  getWritableNode(uri: string): FakeNode {
    const node = this.getNode(uri);
    if (this.isReadOnly) throw createNativeError('ioError');
    return node;
  }

  chooseName(parent: FakeNode, name: string): string {
    if (!this.findChild(parent, name)) return name;
    if (this.kind === 'private') throw createNativeError('alreadyExists');
    return this.chooseName(parent, name.replace(/(\.[^.]*)?$/, ' (1)$1'));
  }

  findPath(path: string): FakeNode | undefined {
    let node: FakeNode | undefined = this.root;
    for (const name of path.split('/').filter(Boolean)) node = node && this.findChild(node, name);
    return node;
  }

  createDirectory(path: string): FakeNode {
    let node = this.root;
    for (const name of path.split('/').filter(Boolean)) {
      node = node.children!.get(name) ?? new FakeNode(node, name, true);
    }
    return node;
  }

  /** As another app or a computer would. Returns the file's URI. */
  writeFile(path: string, content: string | Uint8Array): string {
    const { dir, base } = posix.parse(path);
    const node = new FakeNode(this.createDirectory(dir), base, false);
    node.bytes = new Uint8Array(Buffer.from(content));
    return this.getUri(node);
  }

  listFilePaths(node = this.root): string[] {
    if (!node.children) return [node.getSegments().join('/')];
    return [...node.children.values()].flatMap((child) => this.listFilePaths(child)).sort();
  }

  private findChild(parent: FakeNode, name: string): FakeNode | undefined {
    const child = parent.children?.get(name);
    if (child || this.kind !== 'volume') return child;
    const children = [...(parent.children?.values() ?? [])];
    return children.find((node) => node.name.toLowerCase() === name.toLowerCase());
  }
}
