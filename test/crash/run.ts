import assert from 'node:assert/strict';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism, constants, setPriority } from 'node:os';
import { exploreBackupScenario } from './backup-explorer';
import { BACKUP_SCENARIOS } from './backup-scenarios';
import { exploreScenario } from './explore-scenario';
import { VAULT_SCENARIOS } from './vault-scenarios';

const MIN_STATE_COUNT = 10_000;

// An optional argument selects the scenarios whose name starts with it, and skips no fault point.
const [namePrefix = ''] = process.argv.slice(2);
const jobs = [
  ...VAULT_SCENARIOS.flatMap((scenario) =>
    [true, false].map((canSyncDirectories) => ({
      name: scenario.name,
      exploreStates: () => exploreScenario(scenario, { canSyncDirectories }),
    })),
  ),
  // Without directory syncs a removal can undo the most, so one setting covers both.
  ...BACKUP_SCENARIOS.map((scenario) => ({
    name: scenario.name,
    exploreStates: () =>
      exploreBackupScenario(scenario, { canSyncDirectories: false }, namePrefix ? 1 : 2),
  })),
].filter(({ name }) => name.startsWith(namePrefix));

async function runMatrix() {
  // Nothing here has a timeout, so it uses only the CPU that the other suites leave idle.
  setPriority(constants.priority.PRIORITY_LOW);
  const startMs = performance.now();
  const stateHashes = new Set<string>();
  const jobIndices = [...jobs.keys()];
  const workers = Array.from({ length: Math.min(4, availableParallelism()) }, () =>
    fork(process.argv[1], [namePrefix]),
  );
  try {
    await Promise.all(
      workers.map(async (worker) => {
        worker.once(
          'exit',
          (code) => code && worker.emit('error', new Error('crash matrix failed')),
        );
        while (jobIndices.length > 0) {
          worker.send(jobIndices.pop()!);
          const [hashes] = await once(worker, 'message');
          for (const hash of hashes) stateHashes.add(hash);
        }
      }),
    );
  } finally {
    workers.forEach((worker) => worker.kill());
  }

  const importScenario = VAULT_SCENARIOS.find(({ name }) => name === 'import')!;
  for (const driveSettings of [{ canSyncFiles: false }, { canSyncRenames: false }]) {
    await assert.rejects(
      exploreScenario(importScenario, driveSettings),
      /power loss after the acknowledgement$/,
      `the matrix reported no loss with ${JSON.stringify(driveSettings)}`,
    );
  }

  const seconds = ((performance.now() - startMs) / 1000).toFixed(0);
  console.log(`Crash matrix: ${stateHashes.size} distinct crash states recovered in ${seconds} s`);
  assert(namePrefix || stateHashes.size >= MIN_STATE_COUNT, `expected ${MIN_STATE_COUNT} states`);
  console.log(`${jobs.length + 2} passed, 0 failed`);
}

if (process.env.CRASH_MATRIX_WORKER) {
  process.on('message', async (jobIndex: number) => {
    process.send!(await jobs[jobIndex].exploreStates());
  });
} else {
  process.env.CRASH_MATRIX_WORKER = '1';
  void runMatrix();
}
