import assert from 'node:assert/strict';
import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { runAndClose } from '../../src/lib/byte-io';
import { createTestBytes } from '../support/create-test-vault';
import { readDirectoryTree, runInTempDirectory } from '../support/directories';
import { runCli } from '../support/run-cli';
import { ExfatDrive, getSkipReason, waitUntil } from './exfat-drive';

const FILE_COUNT = 16;
/** The drive is killed when this many new files have appeared in `blobs/`. */
const KILL_POINTS = [1, 3, 6, 10, 14, FILE_COUNT];

async function testDrive(directory: string, drive: ExfatDrive) {
  const vaultPath = path.join(drive.mountPath, 'vault');
  const [passwordPath, sourcePath, outputPath] = ['password', 'source', 'output'].map((name) =>
    path.join(directory, name),
  );
  const listBlobs = () => readdirSync(path.join(vaultPath, 'blobs'));
  const startCommand = (command: string, ...rest: string[]) =>
    runCli([command, vaultPath, ...rest, '--password-file', passwordPath]);

  async function runCommand(command: string, ...rest: string[]) {
    const { exitCode, stdout, stderr } = await startCommand(command, ...rest);
    assert.equal(exitCode, 0, `${command} failed: ${stdout}${stderr}`);
  }

  /** Every exported file equals its source, and every acknowledged file is among them. */
  async function assertExport(acknowledgedPaths: string[]) {
    rmSync(outputPath, { recursive: true, force: true });
    await runCommand('export', outputPath);
    const [sources, outputs] = [sourcePath, outputPath].map(readDirectoryTree);
    for (const filePath of new Set([...acknowledgedPaths, ...Object.keys(outputs)])) {
      assert(
        sources[filePath] && outputs[filePath]?.equals(sources[filePath]),
        `${filePath} differs`,
      );
    }
    return Object.keys(outputs).length;
  }

  writeFileSync(passwordPath, 'drive test password');
  await drive.mountDrive();
  await runCommand('create', '--name', 'Drive');
  let acknowledgedPaths: string[] = [];
  let interruptedCount = 0;
  for (const killPoint of KILL_POINTS) {
    const roundPath = path.join(sourcePath, `Round ${killPoint}`);
    mkdirSync(roundPath, { recursive: true });
    for (let index = 0; index < FILE_COUNT; index++) {
      writeFileSync(
        path.join(roundPath, `${index}.dat`),
        createTestBytes(index ** 2 * 12_000, killPoint * 100 + index),
      );
    }
    const killBlobCount = listBlobs().length + killPoint;
    const interruptedImport = startCommand('import', roundPath);
    await waitUntil(() => listBlobs().length >= killBlobCount, `${killBlobCount} blobs`);
    await drive.killDrive();
    if ((await interruptedImport).exitCode !== 0) interruptedCount++;

    const wasCorrected = drive.repairFileSystem();
    await drive.mountDrive();
    await runCommand('check');
    await assertExport(acknowledgedPaths);
    await runCommand('import', roundPath);
    assert.deepEqual(
      listBlobs().filter((name) => !name.endsWith('.bin')),
      [],
    );
    acknowledgedPaths = Object.keys(readDirectoryTree(sourcePath));
    console.log(
      `ok   killed at file ${killPoint} of ${FILE_COUNT}; fsck corrected errors: ${wasCorrected}`,
    );
  }
  assert(
    interruptedCount >= KILL_POINTS.length / 2,
    `only ${interruptedCount} imports were interrupted`,
  );

  await drive.killDrive();
  drive.repairFileSystem();
  await drive.mountDrive();
  await runCommand('check');
  console.log(`ok   ${await assertExport(acknowledgedPaths)} files export byte for byte`);
  console.log(`${KILL_POINTS.length + 1} passed, 0 failed`);
}

async function runSuite() {
  const skipReason = getSkipReason();
  if (skipReason) return console.log(`Skipped: ${skipReason}\n0 passed, 0 failed, 1 skipped`);
  await runInTempDirectory((directory) =>
    runAndClose(new ExfatDrive(directory), (drive) => testDrive(directory, drive)),
  );
}

void runSuite();
