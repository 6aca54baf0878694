import { readFileSync, statfsSync, statSync, type Stats } from 'node:fs';
import { ignoreExpectedError } from '../src/lib/error-log';

/** ext2 to ext4, XFS, Btrfs, ZFS, F2FS, tmpfs and overlayfs, where no program can set a ctime. */
const CTIME_MAGIC_NUMBERS = [
  0xef53, 0x5846_5342, 0x9123_683e, 0x2fc1_2fc1, 0xf2f5_2010, 0x0102_1994, 0x794c_7630,
];
const FAT_MAGIC_NUMBERS = [0x4d44, 0x2011_bab0];

/** A second write within one tick of the file system's clock leaves the times as they are. */
const FINE_TICK_MS = 20;
const COARSE_TICK_MS = 2000;

const magicNumbersByDeviceId = new Map<number, number>();
let bootId: string | undefined;

/** Undefined unless `path` is a regular file on Linux. */
function inspectFile(path: string): { stats: Stats; magicNumber: number } | undefined {
  if (process.platform !== 'linux') return undefined;
  try {
    const stats = statSync(path);
    const magicNumber = magicNumbersByDeviceId.get(stats.dev) ?? statfsSync(path).type;
    magicNumbersByDeviceId.set(stats.dev, magicNumber);
    bootId ??= readFileSync('/proc/sys/kernel/random/boot_id', 'utf8').trim();
    return stats.isFile() ? { stats, magicNumber } : undefined;
  } catch {
    return ignoreExpectedError();
  }
}

function formatStamp({ dev, ino, size, mtimeMs, ctimeMs }: Stats): string {
  return `${dev}:${ino}:${size}:${mtimeMs}:${ctimeMs}`;
}

/** A text that changes with the file's content. Null if the file system cannot guarantee that. */
export function readSourceStamp(path: string): string | null {
  const nowMs = Date.now();
  const file = inspectFile(path);
  if (!file || !CTIME_MAGIC_NUMBERS.includes(file.magicNumber)) return null;
  const { ctimeMs } = file.stats;
  const tickMs = ctimeMs % 1000 === 0 ? COARSE_TICK_MS : FINE_TICK_MS;
  return nowMs - ctimeMs < tickMs ? null : formatStamp(file.stats);
}

/**
 * Null unless the file has `sizeBytes`. On FAT, the stamp also changes with each mount, since a
 * phone may have found damage meanwhile: inode numbers come from a counter that only a boot resets.
 */
export function readBlobStamp(path: string, sizeBytes: number): string | null {
  const file = inspectFile(path);
  if (file?.stats.size !== sizeBytes) return null;
  if (FAT_MAGIC_NUMBERS.includes(file.magicNumber)) return `${bootId}:${formatStamp(file.stats)}`;
  return CTIME_MAGIC_NUMBERS.includes(file.magicNumber) ? formatStamp(file.stats) : null;
}
