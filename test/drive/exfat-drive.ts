import { execFileSync, spawn, spawnSync, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const IMAGE_BYTES = 1024 ** 3;
const PROGRAMS = ['mkfs.exfat', 'fsck.exfat', 'mount.exfat-fuse', 'losetup'];

export function getSkipReason() {
  if (process.getuid?.() !== 0) return 'a loop device requires root';
  if (!existsSync('/dev/fuse')) return '/dev/fuse is absent';
  const missingProgram = PROGRAMS.find((program) => spawnSync(program, ['-V']).error);
  if (missingProgram) return `${missingProgram} is not installed`;
  return spawnSync('losetup', ['--find']).status === 0 ? null : 'no loop device is available';
}

export async function waitUntil(isDone: () => boolean, description: string) {
  for (const deadlineMs = Date.now() + 60_000; !isDone(); await sleep(2)) {
    if (Date.now() > deadlineMs) throw new Error(`timeout waiting for ${description}`);
  }
}

/** An exFAT image on a loop device, mounted by a FUSE process of our own. */
export class ExfatDrive {
  readonly mountPath: string;
  private readonly devicePath: string;
  private fuseProcess: ChildProcess | null = null;

  constructor(directory: string) {
    const imagePath = path.join(directory, 'drive.img');
    this.mountPath = path.join(directory, 'mount');
    mkdirSync(this.mountPath);
    writeFileSync(imagePath, '');
    truncateSync(imagePath, IMAGE_BYTES);
    execFileSync('mkfs.exfat', ['-c', '32K', imagePath]);
    this.devicePath = execFileSync('losetup', ['--find', '--show', imagePath]).toString().trim();
  }

  async mountDrive() {
    // -d keeps the process in the foreground, so that its id is known.
    this.fuseProcess = spawn('mount.exfat-fuse', ['-d', this.devicePath, this.mountPath], {
      stdio: 'ignore',
    });
    const parentDevice = statSync(path.dirname(this.mountPath)).dev;
    await waitUntil(() => statSync(this.mountPath).dev !== parentDevice, 'the mount');
  }

  /** Kills the file system without letting it flush its metadata. */
  async killDrive() {
    if (!this.fuseProcess) return;
    if (this.fuseProcess.kill('SIGKILL')) await once(this.fuseProcess, 'exit');
    this.fuseProcess = null;
    spawnSync('umount', ['--lazy', this.mountPath]);
  }

  /** Returns whether fsck corrected anything. */
  repairFileSystem() {
    const { status, stdout, stderr } = spawnSync('fsck.exfat', ['-y', this.devicePath]);
    if (status !== 0 && status !== 1)
      throw new Error(`fsck.exfat exited with ${status}: ${stdout}${stderr}`);
    return status === 1;
  }

  async close() {
    await this.killDrive();
    execFileSync('losetup', ['--detach', this.devicePath]);
  }
}
