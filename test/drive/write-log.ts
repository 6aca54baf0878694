import { readFileSync } from 'node:fs';

const SECTOR_BYTES = 512;
const FLUSH_FLAG = 1;

export interface BlockWrite {
  readonly diskOffset: number;
  readonly data: Buffer;
}

/** Returns whether `data` differs from what `sectors` held. */
function updateSectors(sectors: Map<number, Buffer>, firstSector: number, data: Buffer) {
  let isChanged = false;
  for (let index = 0; index < data.length / SECTOR_BYTES; index++) {
    const content = data.subarray(index * SECTOR_BYTES, (index + 1) * SECTOR_BYTES);
    isChanged ||= !sectors.get(firstSector + index)?.equals(content);
    sectors.set(firstSector + index, content);
  }
  return isChanged;
}

/**
 * Reads the dm-log-writes format, as QEMU's blklogwrites driver writes it. Omits the writes that
 * changed nothing, so that consecutive prefixes differ.
 */
export function readWriteLog(logPath: string) {
  const log = readFileSync(logPath);
  const writes: BlockWrite[] = [];
  const flushes: { logOffset: number; writeCount: number }[] = [];
  const sectors = new Map<number, Buffer>();
  for (let logOffset = SECTOR_BYTES; logOffset < log.length;) {
    const [sector, sectorCount, flags] = [0, 8, 16].map((fieldOffset) =>
      Number(log.readBigUInt64LE(logOffset + fieldOffset)),
    );
    const data = log.subarray(logOffset + SECTOR_BYTES).subarray(0, sectorCount * SECTOR_BYTES);
    if (flags === FLUSH_FLAG) flushes.push({ logOffset, writeCount: writes.length });
    if (updateSectors(sectors, sector, data))
      writes.push({ diskOffset: sector * SECTOR_BYTES, data });
    logOffset += SECTOR_BYTES + data.length;
  }
  return { writes, flushes };
}
