import { setImmediate } from 'node:timers/promises';
import { FakeFileSystem, FakeNode, createNativeError } from './fake-file-system';

const MAX_GRANT_COUNT = 512;

interface FakeHandle {
  readonly fileSystem: FakeFileSystem;
  readonly node: FakeNode;
  readonly isWritable: boolean;
  readonly volumeId: string | null;
  /** Null for a seekable file. */
  pipeOffset: number | null;
}

/** The document and file functions of vault-native. Each call yields, as a thread switch does. */
export class FakeNativeStorage {
  readonly privateStorage = new FakeFileSystem('private');
  readonly drive = new FakeFileSystem('volume');
  readonly otherProvider = new FakeFileSystem('opaque');
  readonly fileSystems = [this.privateStorage, this.drive, this.otherProvider];
  readonly pipeUris = new Set<string>();
  readonly handles = new Map<number, FakeHandle>();
  readonly ejectedHandles = new Set<number>();
  /** Oldest first. */
  readonly persistedUris = new Set<string>();
  protected nextHandle = 1;

  async listVolumes() {
    return this.fileSystems
      .filter(({ isListed }) => isListed)
      .map(({ volumeId, isReadOnly }) => ({
        id: volumeId,
        label: 'SanDisk USB drive',
        isMounted: true,
        isUnmountable: false,
        isReadOnly,
      }));
  }

  async countUsbDrives() {
    return this.fileSystems.filter(({ isListed, isUnmountable }) => isListed || isUnmountable)
      .length;
  }

  /** As takePersistableUriPermission, which prunes the oldest grants. */
  persistGrant(treeUri: string) {
    this.setGranted(treeUri, true);
    for (const uri of [...this.persistedUris].slice(0, -MAX_GRANT_COUNT))
      this.setGranted(uri, false);
  }

  async listGrants() {
    await setImmediate();
    return [...this.persistedUris];
  }

  async takeGrant(uri: string) {
    this.persistGrant(uri);
  }

  async releaseGrant(treeUri: string) {
    await setImmediate();
    if (!this.persistedUris.has(treeUri)) throw createNativeError('accessRevoked');
    this.setGranted(treeUri, false);
  }

  async getTreeRoot(treeUri: string) {
    const fileSystem = this.fileSystems.find((candidate) => candidate.treeUri === treeUri);
    if (!fileSystem) throw createNativeError('ioError');
    return fileSystem.getEntry(fileSystem.root);
  }

  async getDocumentAccess(uri: string) {
    const fileSystem = await this.getFileSystem(uri);
    const isGranted = fileSystem.isGranted && fileSystem.kind !== 'private';
    const node = isGranted && fileSystem.isMounted ? fileSystem.findNode(uri) : undefined;
    const canDelete = !!node && !fileSystem.isReadOnly;
    return { isGranted, isPresent: !!node, canCreate: canDelete && !!node.children, canDelete };
  }

  async getDocument(uri: string) {
    const fileSystem = await this.getFileSystem(uri);
    return fileSystem.getEntry(fileSystem.getNode(uri));
  }

  async listDirectory(uri: string) {
    const fileSystem = await this.getFileSystem(uri);
    if (!fileSystem.isMounted || fileSystem.isUnreadable) return [];
    const { children } = fileSystem.getNode(uri);
    if (!children) throw createNativeError('ioError');
    const entries = [...children.values()].map((node) => fileSystem.getEntry(node));
    // Slower than any other call, so a change made meanwhile is missing from the result.
    for (let turnIndex = 0; turnIndex < 3; turnIndex++) await setImmediate();
    return entries;
  }

  async createDocument(parentUri: string, name: string, isDirectory: boolean) {
    const fileSystem = await this.getFileSystem(parentUri);
    const parent = fileSystem.getWritableNode(parentUri);
    const existingNode = isDirectory && fileSystem.kind === 'private' && parent.children!.get(name);
    return fileSystem.getEntry(
      existingNode || new FakeNode(parent, fileSystem.chooseName(parent, name), isDirectory),
    );
  }

  async renameDocument(uri: string, name: string) {
    const fileSystem = await this.getFileSystem(uri);
    const node = fileSystem.getWritableNode(uri);
    node.moveTo(node.parent, fileSystem.chooseName(node.parent!, name));
    return fileSystem.getEntry(node);
  }

  async deleteDocument(uri: string) {
    const fileSystem = await this.getFileSystem(uri);
    const node = fileSystem.getWritableNode(uri);
    if (fileSystem.kind === 'private' && node.children?.size) throw createNativeError('ioError');
    node.moveTo(null, node.name);
  }

  async movePrivateFile(uri: string, parentUri: string, name: string) {
    await setImmediate();
    const node = this.privateStorage.getNode(uri);
    const parent = this.privateStorage.getNode(parentUri);
    node.moveTo(parent, this.privateStorage.chooseName(parent, name));
    return this.privateStorage.getEntry(node);
  }

  async syncPrivatePath(uri: string) {
    if ((await this.getFileSystem(uri)).kind !== 'private') throw createNativeError('ioError');
    this.privateStorage.getNode(uri);
  }

  async openFile(uri: string, isWritable: boolean, volumeId: string | null) {
    const fileSystem = await this.getFileSystem(uri);
    const node = fileSystem.getNode(uri);
    if (isWritable && fileSystem.isReadOnly) throw createNativeError('readOnly');
    const pipeOffset = this.pipeUris.has(uri) ? 0 : null;
    this.handles.set(this.nextHandle, {
      fileSystem,
      node,
      isWritable,
      volumeId,
      pipeOffset,
    });
    return this.nextHandle++;
  }

  async getFileSize(handle: number) {
    const { node, pipeOffset } = await this.getHandle(handle);
    return node.children || pipeOffset !== null ? null : node.bytes.length;
  }

  async getFreeSpace(handle: number): Promise<number | null> {
    return (await this.getHandle(handle)).fileSystem.freeBytes;
  }

  async bypassCache(handle: number) {
    return (await this.getHandle(handle)).fileSystem.kind === 'volume';
  }

  async readRange(handle: number, offset: number, length: number) {
    const { node, pipeOffset } = await this.getHandle(handle);
    if (pipeOffset !== null) throw createNativeError('ioError');
    if (node.badOffset >= offset && node.badOffset < offset + length) this.throwDeviceError(handle);
    return node.bytes.slice(offset, offset + length);
  }

  async readStream(handle: number, length: number) {
    const file = await this.getHandle(handle);
    const offset = file.pipeOffset ?? 0;
    file.pipeOffset = offset + length;
    return file.node.bytes.slice(offset, offset + length);
  }

  async writeRange(handle: number, offset: number, source: Uint8Array) {
    const bytes = new Uint8Array(source);
    const { node, fileSystem, isWritable } = await this.getHandle(handle);
    if (!isWritable) throw createNativeError('ioError');
    const addedBytes = offset + bytes.length - node.bytes.length;
    if (addedBytes > fileSystem.freeBytes) throw createNativeError('driveFull');
    node.syncedBytes ??= node.bytes.slice();
    if (addedBytes > 0) {
      fileSystem.freeBytes -= addedBytes;
      node.bytes = new Uint8Array(Buffer.concat([node.bytes], offset + bytes.length));
    }
    node.bytes.set(bytes, offset);
  }

  async truncateFile(handle: number, sizeBytes: number) {
    const { node } = await this.getHandle(handle);
    node.syncedBytes ??= node.bytes;
    node.bytes = node.bytes.slice(0, sizeBytes);
  }

  async syncFile(handle: number) {
    (await this.getHandle(handle)).node.syncedBytes = null;
  }

  async closeFile(handle: number) {
    await setImmediate();
    this.handles.delete(handle);
  }

  protected async getFileSystem(uri: string) {
    await setImmediate();
    const fileSystem = this.fileSystems.find(({ treeUri }) => uri.startsWith(treeUri));
    if (!fileSystem) throw createNativeError('notFound');
    return fileSystem;
  }

  private async getHandle(handle: number) {
    await setImmediate();
    const file = this.handles.get(handle);
    if (this.ejectedHandles.has(handle)) throw createNativeError('driveRemoved');
    if (!file?.fileSystem.isMounted) this.throwDeviceError(handle);
    return file;
  }

  private throwDeviceError(handle: number): never {
    if (this.handles.get(handle)?.volumeId) this.handles.delete(handle);
    throw createNativeError('ioError');
  }

  private setGranted(treeUri: string, isGranted: boolean) {
    this.persistedUris.delete(treeUri);
    if (isGranted) this.persistedUris.add(treeUri);
    for (const fileSystem of this.fileSystems) {
      if (fileSystem.treeUri === treeUri) fileSystem.isGranted = isGranted;
    }
  }
}
