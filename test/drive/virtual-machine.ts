import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { DRIVE_BYTES, type DriveImages } from './drive-images';
import type { AgentMethods } from './guest/agent';

export const QEMU_PROGRAM = 'qemu-system-x86_64';
export const RECORDING_DEVICES = ['/dev/vda', '/dev/vdb'];
export const REPLAY_DEVICES = ['/dev/vdc', '/dev/vdd'];
/** Only ends a hung guest; the slowest call takes under a minute on an idle core. */
const CALL_TIMEOUT_MS = 20 * 60_000;

const KERNEL_PARAMETERS = [
  'console=ttyS0 quiet panic=-1',
  // The timer check panics on a busy host.
  'no_timer_check',
  // For speed. With fixed addresses, QEMU reuses the code that it translated for an earlier Node.
  'norandmaps nokaslr mitigations=off init_on_alloc=0 transparent_hugepage=never cryptomgr.notests',
];

/** What a method of the agent threw. The guest is still running. */
export class AgentError extends Error {}

export interface GuestFiles {
  readonly kernelPath: string;
  readonly initramfsPath: string;
  readonly inputDirectory: string;
}

function getShareArguments(inputDirectory: string) {
  const directoriesByTag = {
    usr: '/usr',
    node: path.dirname(process.execPath),
    checkout: path.resolve(__dirname, '../..'),
    input: inputDirectory,
  };
  return Object.entries(directoriesByTag).flatMap(([tag, directory]) => [
    '-virtfs',
    `local,path=${directory},mount_tag=${tag},security_model=none,readonly=on,multidevs=remap`,
  ]);
}

function getDriveArguments({ recordingPath, logPath, replayPaths }: DriveImages) {
  const drives = [
    ...[0, DRIVE_BYTES].map((offset) => `raw,file=recording,offset=${offset},size=${DRIVE_BYTES}`),
    ...replayPaths.map((replayPath) => `file,filename=${replayPath},cache.no-flush=on`),
  ];
  return [
    ...['-blockdev', `file,node-name=disk,filename=${recordingPath},cache.no-flush=on`],
    ...['-blockdev', `file,node-name=log,filename=${logPath},cache.no-flush=on`],
    ...['-blockdev', 'blklogwrites,node-name=recording,file=disk,log=log'],
    ...drives.flatMap((drive, index) => [
      ...['-blockdev', `${drive},node-name=drive${index}`],
      ...['-device', `virtio-blk-pci,drive=drive${index},share-rw=on`],
    ]),
  ];
}

/** An emulated computer without a network, which runs `guest/agent.ts` on the host's Node. */
export async function startVirtualMachine(
  files: GuestFiles,
  images: DriveImages,
  consolePath: string,
) {
  const qemu = spawn(
    QEMU_PROGRAM,
    [
      ...['-nodefaults', '-no-reboot', '-display', 'none', '-nic', 'none'],
      // sharp needs SSE4.2.
      ...['-accel', 'tcg', '-cpu', 'Nehalem', '-m', '1024'],
      ...['-kernel', files.kernelPath, '-initrd', files.initramfsPath],
      ...['-append', KERNEL_PARAMETERS.join(' ')],
      ...['-serial', `file:${consolePath}`, '-serial', 'stdio'],
      ...getShareArguments(files.inputDirectory),
      ...getDriveArguments(images),
    ],
    { stdio: ['pipe', 'pipe', 'inherit'] },
  );
  const exit = once(qemu, 'exit');
  process.once('exit', () => qemu.kill('SIGKILL'));
  // `waitForReply` reports that the guest has exited.
  qemu.stdin.on('error', () => {});
  const replies = createInterface(qemu.stdout)[Symbol.asyncIterator]();

  async function waitForReply() {
    const timer = setTimeout(() => qemu.kill('SIGKILL'), CALL_TIMEOUT_MS);
    const { done, value } = await replies.next();
    clearTimeout(timer);
    if (done)
      throw new Error(
        `guest exited or timed out:\n${readFileSync(consolePath, 'utf8').slice(-4000)}`,
      );
    const errorMessage = JSON.parse(value) as string | null;
    if (errorMessage !== null) throw new AgentError(errorMessage);
  }

  await waitForReply();
  return {
    callAgent<Name extends keyof AgentMethods>(
      name: Name,
      ...values: Parameters<AgentMethods[Name]>
    ) {
      qemu.stdin.write(`${JSON.stringify([name, values])}\n`);
      return waitForReply();
    },
    async close() {
      qemu.kill('SIGKILL');
      await exit;
    },
  };
}

export type VirtualMachine = Awaited<ReturnType<typeof startVirtualMachine>>;
