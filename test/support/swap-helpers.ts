import {
  proposeSwap,
  recheckFiles,
  recordSwapBackup,
  stageBatch,
  SwapStore,
  writeBatch,
  type BackupResult,
  type SwapKind,
  type SwapRequest,
  type Vault,
} from '../../src/lib/vault';
import { getVaultCore } from '../../src/lib/vault/runtime/core-registry';
import type { FakeVaultStorage } from '../fakes/fake-vault-storage';
import { DRIVE_LOCATION } from '../fakes/fake-volume-monitor';
import { createOperationContext } from './operation-context';
import { createSeededChooser } from './seeded-random';

export const SECOND_DRIVE_LOCATION = {
  uri: 'fake://second-drive',
  label: 'Second drive',
  kind: 'drive',
  volumeId: 'secondDrive',
} as const;

/** A new process that runs the steps of a swap from `vault` to `destination`. */
export async function openSwap(
  vault: Vault,
  destination: FakeVaultStorage,
  phone: FakeVaultStorage,
) {
  const { sodium, limits } = getVaultCore(vault).context;
  const store = new SwapStore({ storage: phone, sodium, limits });
  await store.loadState();
  const choose = createSeededChooser(1);
  const results: BackupResult[] = [];
  const getJob = () => store.getState().job!;

  async function startJob(
    kind: SwapKind,
    knownDestination: SwapRequest['destination'] = store.getState().destinations[0] ?? 'empty',
  ) {
    const request = {
      kind,
      source: { location: DRIVE_LOCATION, directoryName: null },
      destination: knownDestination,
    };
    const proposal = await proposeSwap(store, request, vault, createOperationContext());
    const target = { location: SECOND_DRIVE_LOCATION, directoryName: null };
    await store.saveJob({ ...proposal.job, target });
    return proposal;
  }

  async function runStep(context = createOperationContext()) {
    const job = getJob();
    if (job.step.name === 'write') return writeBatch(store, job, destination, context);
    if (job.step.name === 'recheck') return recheckFiles(store, job, destination, context);
    // A step at the source follows an unplug of the destination, which loses what is not synced.
    destination.removeDrive(choose);
    destination.reinsertDrive();
    if (job.step.name === 'stage') return stageBatch(store, job, vault, context);
    await recordSwapBackup(
      store,
      job,
      vault,
      context.signal,
      async (result) => void results.push(result),
    );
  }

  /** Returns the number of visits to the destination. */
  async function finishJob() {
    let visitCount = 0;
    while (getJob() && getJob().step.name !== 'restored') {
      if (getJob().step.name === 'write' && ++visitCount > 20) throw new Error('job does not end');
      await runStep();
    }
    return visitCount;
  }

  return { store, results, getJob, startJob, runStep, finishJob };
}
