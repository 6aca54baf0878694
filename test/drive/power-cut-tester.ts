import { statSync } from 'node:fs';
import type { CutPoint, StepMarkers } from './cut-points';
import type { DriveImages } from './drive-images';
import { isDriverFailure, type DriverFailure } from './fsck-report';
import { MOUNT_PATHS, STEPS, type Step } from './steps';
import {
  AgentError,
  RECORDING_DEVICES,
  REPLAY_DEVICES,
  type VirtualMachine,
} from './virtual-machine';
import { readWriteLog, type BlockWrite } from './write-log';

type Stage = 'verifyAcknowledged' | 'resumeWriting' | 'verifyResumed' | 'verifyEarlierSteps';

/** Records the block writes of commands, and tests the drives as a prefix of them leaves them. */
export class PowerCutTester {
  private writes: readonly BlockWrite[] = [];

  constructor(
    private readonly machine: VirtualMachine,
    private readonly images: DriveImages,
    private readonly mountArguments: string,
  ) {}

  async recordStep(step: Step) {
    const { setup } = step;
    if (setup) await this.recordWrites(() => this.machine.callAgent('runSetup', setup));
    return this.recordWrites(() => this.machine.callAgent('runCommand', step));
  }

  recordScript(script: string) {
    return this.recordWrites(() => this.machine.callAgent('runScript', script));
  }

  /** Returns the report of fsck. */
  async replayWithFsck(cutPoint: CutPoint) {
    await this.replayWrites(cutPoint);
    return this.images.runFsck();
  }

  /** Tests the drives after fsck, as Android mounts them, and without, as a computer does. */
  async testCutPoint(cutPoint: CutPoint): Promise<DriverFailure | 'intact'> {
    const fsckReport = await this.replayWithFsck(cutPoint);
    for (const stage of ['verifyAcknowledged', 'resumeWriting', 'verifyResumed'] as const)
      await this.runStage(stage, cutPoint, 'after fsck');

    await this.replayWrites(cutPoint);
    let failure: DriverFailure = 'unreadable';
    try {
      await this.runStage('verifyAcknowledged', cutPoint, 'without fsck');
      failure = 'refused';
      await this.runStage('resumeWriting', cutPoint, 'without fsck');
      failure = 'damaged';
      await this.images.runFsck();
      await this.runStage('verifyResumed', cutPoint, 'after writes and then fsck');
      return 'intact';
    } catch (error) {
      const isExpected =
        !cutPoint.isAcknowledged && isDriverFailure(failure, fsckReport, STEPS[cutPoint.stepIndex]);
      if (!(error instanceof AgentError && isExpected)) throw error;
      await this.images.runFsck();
      await this.runStage('verifyEarlierSteps', cutPoint, 'after a driver failure and then fsck');
      return failure;
    }
  }

  private async recordWrites(task: () => Promise<void>): Promise<StepMarkers> {
    const startCount = this.writes.length;
    const exitBytes = await this.runMounted(RECORDING_DEVICES, async () => {
      await task();
      return statSync(this.images.logPath).size;
    });
    // Only now is no write in flight.
    const { writes, flushes } = readWriteLog(this.images.logPath);
    this.writes = writes;
    const lastFlush = flushes.findLast(({ logOffset }) => logOffset < exitBytes);
    const acknowledgedCount = Math.max(startCount, lastFlush?.writeCount ?? 0);
    return { startCount, acknowledgedCount, endCount: writes.length };
  }

  private replayWrites({ writeCount }: CutPoint) {
    return this.images.replayWrites(this.writes.slice(0, writeCount));
  }

  /** Each stage has its own mount, so that it reads the drives and not the page cache. */
  private async runStage(stage: Stage, cutPoint: CutPoint, label: string) {
    const task = () => this.machine.callAgent(stage, cutPoint);
    await this.runMounted(REPLAY_DEVICES, task).catch((error) => {
      error.message = `${stage} ${label}: ${error.message}`;
      throw error;
    });
  }

  private async runMounted<Result>(devices: readonly string[], task: () => Promise<Result>) {
    const mounts = devices.map(
      (device, index) => `mount ${this.mountArguments} ${device} ${MOUNT_PATHS[index]}`,
    );
    try {
      await this.machine.callAgent('runScript', mounts.join(' && '));
      return await task();
    } finally {
      await this.machine.callAgent('runScript', 'umount -a -t vfat,exfat');
    }
  }
}
