import { execFile } from 'node:child_process';
import { closeSync, openSync, truncateSync, writeFileSync, writeSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import type { BlockWrite } from './write-log';

const runProgram = promisify(execFile);

/** FAT32 needs 65,525 clusters. */
export const DRIVE_BYTES = 72 * 1024 ** 2;
const FSCK_CORRECTED_CODE = 1;
const FSCK_PASS_COUNT = 4;

/** With 1 KiB clusters, a directory outgrows its first cluster after six blobs. */
const FORMAT_ARGUMENTS = { vfat: ['-F', '32', '-s', '2'], exfat: ['-c', '1K'] };
export type FileSystem = keyof typeof FORMAT_ARGUMENTS;

/** Repeats fsck while it corrects errors, because one repair can call for another. */
async function repairImage(fileSystem: FileSystem, imagePath: string) {
  let report = '';
  for (let passIndex = 0; passIndex < FSCK_PASS_COUNT; passIndex++) {
    const {
      code = 0,
      stdout,
      stderr,
    } = await runProgram(`fsck.${fileSystem}`, ['-y', imagePath]).catch((error) => error);
    report += stdout + stderr;
    if (code === 0) return report;
    if (code !== FSCK_CORRECTED_CODE) break;
  }
  throw new Error(`fsck.${fileSystem} did not repair the drive:\n${report}`);
}

/** The image files of two drives: one pair to record on, and one to replay the recording on. */
export class DriveImages {
  /** Both drives back to back, so that one log orders the writes to both. */
  readonly recordingPath: string;
  readonly logPath: string;
  readonly replayPaths: readonly string[];
  private readonly blankPath: string;

  constructor(
    directory: string,
    private readonly fileSystem: FileSystem,
  ) {
    this.recordingPath = path.join(directory, 'recording.img');
    this.logPath = path.join(directory, 'writes.log');
    this.replayPaths = [0, 1].map((index) => path.join(directory, `replay-${index}.img`));
    this.blankPath = path.join(directory, 'blank.img');
  }

  async formatDrives() {
    for (const filePath of [this.logPath, this.blankPath]) writeFileSync(filePath, '');
    truncateSync(this.blankPath, DRIVE_BYTES);
    await runProgram(`mkfs.${this.fileSystem}`, [
      ...FORMAT_ARGUMENTS[this.fileSystem],
      this.blankPath,
    ]);
    for (const driveIndex of this.replayPaths.keys()) {
      await runProgram('dd', [
        ...[`if=${this.blankPath}`, `of=${this.recordingPath}`, 'bs=64K', 'conv=sparse'],
        ...['oflag=seek_bytes', `seek=${driveIndex * DRIVE_BYTES}`],
      ]);
    }
    await this.replayWrites([]);
  }

  /** Resets the replay drives, which must not be mounted, and applies `writes` to them. */
  async replayWrites(writes: readonly BlockWrite[]) {
    for (const replayPath of this.replayPaths)
      await runProgram('cp', ['--sparse=always', this.blankPath, replayPath]);
    const descriptors = this.replayPaths.map((replayPath) => openSync(replayPath, 'r+'));
    for (const { diskOffset, data } of writes) {
      const descriptor = descriptors[Math.floor(diskOffset / DRIVE_BYTES)];
      writeSync(descriptor, data, 0, data.length, diskOffset % DRIVE_BYTES);
    }
    descriptors.forEach((descriptor) => closeSync(descriptor));
  }

  /** Repairs the replay drives, and returns what fsck printed. */
  async runFsck() {
    const reports = this.replayPaths.map((replayPath) => repairImage(this.fileSystem, replayPath));
    return (await Promise.all(reports)).join('');
  }
}
