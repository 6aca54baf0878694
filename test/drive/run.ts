import assert from 'node:assert/strict';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import pMap from 'p-map';
import { runAndClose } from '../../src/lib/byte-io';
import { reportFailure, reportTotals, runAndReport } from '../support/check-reporter';
import { runInTempDirectory } from '../support/directories';
import { runCli } from '../support/run-cli';
import { listCutPoints, sampleCutPoints, type CutPoint } from './cut-points';
import { DriveImages, type FileSystem } from './drive-images';
import { getDamageKind } from './fsck-report';
import { buildInitramfs, findKernel } from './guest-image';
import { writeGuestInput } from './guest-input';
import { PowerCutTester } from './power-cut-tester';
import { listMissingPrerequisites } from './prerequisites';
import { BACKUP_FILE_PATH, STEPS } from './steps';
import { AgentError, startVirtualMachine, type GuestFiles } from './virtual-machine';

interface Configuration {
  readonly fileSystem: FileSystem;
  readonly mountOptions: string;
  /** A rename leaves an empty entry until the file is synced. */
  readonly hasNegativeControl?: boolean;
}

const CONFIGURATIONS: Configuration[] = [
  { fileSystem: 'vfat', mountOptions: 'flush', hasNegativeControl: true },
  { fileSystem: 'vfat', mountOptions: 'flush,dirsync' },
  { fileSystem: 'exfat', mountOptions: 'defaults' },
  { fileSystem: 'exfat', mountOptions: 'dirsync' },
];

// An optional argument sets the least cut points per command; `Infinity` cuts at every write.
const minimumCutCount = Number(process.argv[2] ?? 3);
const outcomeCounts = { intact: 0, unreadable: 0, refused: 0, damaged: 0, failed: 0 };

const getTitle = ({ fileSystem, mountOptions }: Configuration) =>
  `${fileSystem} -o ${mountOptions}`;

async function testCutPoints(tester: PowerCutTester, candidates: readonly CutPoint[]) {
  const damageKinds = new Map<CutPoint, string>();
  for (const cutPoint of candidates)
    damageKinds.set(cutPoint, getDamageKind(await tester.replayWithFsck(cutPoint)));

  const failures: string[] = [];
  for (const cutPoint of sampleCutPoints(damageKinds, minimumCutCount)) {
    const outcome = await tester.testCutPoint(cutPoint).catch((error) => {
      if (!(error instanceof AgentError)) throw error;
      const phase = cutPoint.isAcknowledged ? 'after success' : 'during the command';
      failures.push(
        `cut at write ${cutPoint.writeCount}, ${phase}: ${error.message}`,
        `  fsck found: ${JSON.stringify(damageKinds.get(cutPoint))}`,
      );
      return 'failed' as const;
    });
    outcomeCounts[outcome]++;
  }
  if (failures.length > 0) throw new Error(failures.join('\n'));
}

async function testNegativeControl(tester: PowerCutTester) {
  const { dir, base } = path.parse(BACKUP_FILE_PATH);
  const markers = await tester.recordScript(
    `cd ${dir} && mv ${base} old && mv old ${base} && sync .`,
  );
  const cutPoint = listCutPoints(markers, STEPS.length - 1).find(
    ({ isAcknowledged }) => isAcknowledged,
  )!;
  await assert.rejects(tester.testCutPoint(cutPoint), /verifyAcknowledged .* No vault was found/);
}

async function testConfiguration(
  configuration: Configuration,
  files: GuestFiles,
  directory: string,
) {
  const title = getTitle(configuration);
  const images = new DriveImages(directory, configuration.fileSystem);
  await images.formatDrives();
  const machine = await startVirtualMachine(files, images, path.join(directory, 'console.log'));
  const tester = new PowerCutTester(machine, images, `-t ${title}`);
  await runAndClose(machine, async () => {
    for (const [stepIndex, step] of STEPS.entries()) {
      const cutPoints = listCutPoints(await tester.recordStep(step), stepIndex);
      await runAndReport(`${title}: ${step.title}`, () => testCutPoints(tester, cutPoints));
    }
    if (configuration.hasNegativeControl)
      await runAndReport(`${title}: an unsynced rename is reported`, () =>
        testNegativeControl(tester),
      );
  });
}

async function testConfigurations(directory: string) {
  const kernel = findKernel()!;
  const files = {
    kernelPath: kernel.imagePath,
    initramfsPath: buildInitramfs(kernel, directory),
    inputDirectory: path.join(directory, 'input'),
  };
  await writeGuestInput(files.inputDirectory);
  // The CLI caches its bundle in the checkout, which the guest cannot write.
  await runCli(['--help']);
  await pMap(
    CONFIGURATIONS,
    (configuration) =>
      runInTempDirectory((imageDirectory) =>
        testConfiguration(configuration, files, imageDirectory),
      ).catch((error) => reportFailure(getTitle(configuration), error)),
    { concurrency: availableParallelism() },
  );
  const { intact, unreadable, refused, damaged, failed } = outcomeCounts;
  const totalCount = intact + unreadable + refused + damaged + failed;
  console.log(`Power cuts: ${totalCount} cut points, ${failed} failing`);
  console.log(
    `Until an fsck, the driver failed reads at ${unreadable}, failed writes at ${refused} and damaged new files at ${damaged}`,
  );
}

async function runSuite() {
  // Only root has mkfs, fsck and modprobe on its path.
  process.env.PATH += ':/usr/sbin';
  const missingNames = listMissingPrerequisites().join(', ');
  if (missingNames && !process.env.CI)
    return console.log(`Skipped: needs ${missingNames}\n0 passed, 0 failed, 1 skipped`);
  if (missingNames) reportFailure('prerequisites', `needs ${missingNames}`);
  else await runInTempDirectory(testConfigurations);
  process.exitCode = reportTotals();
}

void runSuite();
