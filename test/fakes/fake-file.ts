const SECTOR_BYTES = 512;

/** Returns an integer from 0 to `count - 1`. */
export type Chooser = (count: number) => number;

/** A file's bytes as the page cache has them, and what a power loss could turn them into. */
export class FakeFile {
  sizeBytes: number;
  /** What the device holds, if it has silently discarded later writes. */
  deviceBytes: Uint8Array | null = null;
  /** Whether two directory entries refer to this file's clusters. */
  isCrossLinked = false;
  private buffer: Uint8Array;
  private syncedSizeBytes: number;
  /** Earlier versions of each sector written since the last sync, oldest first. */
  private readonly sectorHistory = new Map<number, Uint8Array[]>();

  constructor(bytes: Uint8Array = new Uint8Array()) {
    this.buffer = bytes;
    this.sizeBytes = this.syncedSizeBytes = bytes.length;
  }

  getBytes() {
    return this.buffer.subarray(0, this.sizeBytes);
  }

  getDeviceBytes() {
    if (!this.deviceBytes) return this.getBytes();
    const bytes = new Uint8Array(this.sizeBytes);
    bytes.set(this.deviceBytes.subarray(0, this.sizeBytes));
    return bytes;
  }

  writeBytes(offset: number, bytes: Uint8Array) {
    const endOffset = offset + bytes.length;
    this.recordSectors(offset, endOffset);
    if (endOffset > this.buffer.length) {
      const buffer = new Uint8Array(Math.max(endOffset, Math.floor(this.buffer.length * 1.5)));
      buffer.set(this.buffer);
      this.buffer = buffer;
    }
    this.buffer.set(bytes, offset);
    this.sizeBytes = Math.max(this.sizeBytes, endOffset);
  }

  truncateBytes(sizeBytes: number) {
    this.sizeBytes = Math.min(sizeBytes, this.sizeBytes);
  }

  syncBytes() {
    this.sectorHistory.clear();
    this.syncedSizeBytes = this.sizeBytes;
  }

  /** Choice 0 is always the synced state. Each unsynced sector is chosen independently. */
  createCrashCopy(choose: Chooser) {
    if (this.deviceBytes) return new FakeFile(this.getDeviceBytes());
    const { syncedSizeBytes, sizeBytes } = this;
    const sizes = [syncedSizeBytes, (syncedSizeBytes + sizeBytes) >>> 1, sizeBytes, sizeBytes];
    const bytes = this.buffer.slice(0, sizes[sizeBytes === syncedSizeBytes ? 0 : choose(4)]);
    for (const [sectorIndex, versions] of this.sectorHistory) {
      const version = versions[choose(versions.length + 1)];
      const sector = bytes.subarray(sectorIndex * SECTOR_BYTES);
      if (version) sector.set(version.subarray(0, sector.length));
    }
    // An extended file can expose whatever its new clusters held before.
    for (let offset = syncedSizeBytes; offset < bytes.length; offset += SECTOR_BYTES) {
      if (choose(3) === 0) bytes.fill(choose(256), offset, offset + SECTOR_BYTES);
    }
    return new FakeFile(bytes);
  }

  private recordSectors(startOffset: number, endOffset: number) {
    const endIndex = Math.ceil(Math.min(endOffset, this.syncedSizeBytes) / SECTOR_BYTES);
    for (let index = Math.floor(startOffset / SECTOR_BYTES); index < endIndex; index++) {
      const version = this.buffer.slice(index * SECTOR_BYTES, (index + 1) * SECTOR_BYTES);
      this.sectorHistory.set(index, [...(this.sectorHistory.get(index) ?? []), version]);
    }
  }
}
