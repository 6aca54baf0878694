import { execFileSync, spawnSync } from 'node:child_process';
import { cpSync, existsSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const BUSYBOX_PATH = '/bin/busybox';
const MODULE_NAMES = [
  ...['virtio_pci', 'virtio_blk', '9p', '9pnet_virtio'],
  ...['vfat', 'exfat', 'nls_ascii', 'nls_cp437', 'nls_utf8'],
];

export interface Kernel {
  readonly imagePath: string;
  /** In load order. */
  readonly modulePaths: readonly string[];
}

/** An installed kernel that has every driver the guest needs. */
export function findKernel(): Kernel | undefined {
  for (const version of existsSync('/lib/modules') ? readdirSync('/lib/modules') : []) {
    const imagePath = `/boot/vmlinuz-${version}`;
    const { status, stdout } = spawnSync(
      'modprobe',
      ['--set-version', version, '--show-depends', '--all', ...MODULE_NAMES],
      { encoding: 'utf8' },
    );
    if (status === 0 && existsSync(imagePath))
      return { imagePath, modulePaths: [...new Set(stdout.match(/(?<=^insmod )\S+/gm))] };
  }
}

export function hasStaticBusybox() {
  return existsSync(BUSYBOX_PATH) && spawnSync('ldd', [BUSYBOX_PATH]).status !== 0;
}

/** Returns the path of an initramfs with BusyBox, the modules and `guest/init.sh`. */
export function buildInitramfs({ modulePaths }: Kernel, directory: string) {
  const rootDirectory = path.join(directory, 'initramfs');
  const addFile = (sourcePath: string, name: string) =>
    cpSync(sourcePath, path.join(rootDirectory, name), { dereference: true });
  addFile(BUSYBOX_PATH, 'bin/busybox');
  addFile(path.join(__dirname, 'guest/init.sh'), 'init');
  for (const [index, modulePath] of modulePaths.entries())
    addFile(modulePath, `modules/${String(index).padStart(2, '0')}-${path.basename(modulePath)}`);

  const archive = execFileSync(BUSYBOX_PATH, ['cpio', '-o', '-H', 'newc'], {
    cwd: rootDirectory,
    input: `${readdirSync(rootDirectory, { recursive: true }).join('\n')}\n`,
    maxBuffer: Infinity,
  });
  writeFileSync(`${rootDirectory}.cpio`, archive);
  return `${rootDirectory}.cpio`;
}
