import { spawnSync } from 'node:child_process';
import { findKernel, hasStaticBusybox } from './guest-image';
import { QEMU_PROGRAM } from './virtual-machine';

const isInstalled = (program: string) => !spawnSync(program, ['--help']).error;

/** By the names of Debian's packages. */
export function listMissingPrerequisites() {
  // The guest runs the host's Node and native addons.
  if (process.platform !== 'linux' || process.arch !== 'x64') return ['Linux on x86-64'];
  return Object.entries({
    'busybox-static': hasStaticBusybox(),
    dosfstools: isInstalled('fsck.vfat'),
    exfatprogs: isInstalled('fsck.exfat'),
    'linux-image-amd64': findKernel(),
    'qemu-system-x86': isInstalled(QEMU_PROGRAM),
  }).flatMap(([name, isPresent]) => (isPresent ? [] : name));
}
