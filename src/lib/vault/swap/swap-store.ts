import { runAndClose } from '../../byte-io';
import { createErrorRecorder } from '../../error-log';
import { encodeJson } from '../format/bytes';
import type { VaultEnvironment } from '../format/vault-environment';
import { BLOBS_DIRECTORY, listOptionalDirectory, openOrCreateFile } from '../format/vault-files';
import { deleteBlobDirectory } from '../runtime/erase-vault';
import { hashBytes, readWholeFile, writeInChunks } from './ciphertext';
import type { DestinationSnapshot, KnownDestination, SwapJob, SwapState } from './swap-state';

/** The layout version, a sequence number and the hash of the content. */
const STATE_NAME_PATTERN = /^state1-(\d+)-(\w+)$/;

function listObjectIds({ job, destinations }: SwapState): (string | null)[] {
  const listSnapshotIds = (snapshot?: DestinationSnapshot | null): string[] =>
    snapshot ? [snapshot.inventoryObjectId, ...(snapshot.vault?.slotObjectIds ?? [])] : [];
  return [
    ...[job, ...destinations].flatMap((owner) => listSnapshotIds(owner?.snapshot)),
    ...(job?.step.name === 'write' ? [job.step.batchObjectId, job.step.slotObjectId] : []),
  ];
}

function isJobTarget({ vaultId, target }: KnownDestination, job: SwapJob): boolean {
  return vaultId === job.vaultId && target.location.uri === job.target?.location.uri;
}

/**
 * A directory on the phone: one state file, immutable objects that are named by their hash, and
 * the staged files in `blobs/`. Writing a new state file commits a step, and whatever that state
 * does not refer to is then deleted. The caller serializes the calls.
 */
export class SwapStore {
  private state: SwapState = { job: null, destinations: [] };
  private sequence = 0;

  constructor(
    readonly environment: VaultEnvironment,
    private readonly onChange?: (state: SwapState) => void,
  ) {}

  getState(): SwapState {
    return this.state;
  }

  async loadState(): Promise<void> {
    const matches = (await listOptionalDirectory(this.environment.storage, ''))
      .map(({ name }) => STATE_NAME_PATTERN.exec(name))
      .filter((match) => match !== null)
      .sort((left, right) => Number(right[1]) - Number(left[1]));
    this.sequence = Number(matches[0]?.[1] ?? 0);
    for (const [name, , hash] of matches) {
      const state = this.decodeJson<SwapState>(await this.readVerifiedFile(name, hash!));
      if (state) return this.applyState(state, name);
    }
    await this.applyState(this.state, null);
  }

  /** Also keeps the snapshot of a backup for the next swap. */
  saveJob(job: SwapJob | null): Promise<void> {
    if (!job?.target) return this.saveState({ ...this.state, job });
    const { kind, vaultId, target, snapshot, sequence } = job;
    const destinations = this.state.destinations
      .filter((known) => !isJobTarget(known, job))
      .concat(kind === 'backup' && snapshot?.vault ? { vaultId, target, snapshot, sequence } : []);
    return this.saveState({ job, destinations });
  }

  /** Forgets the refused destination of `job`, which can then continue with a new one. */
  async rejectTarget(job: SwapJob): Promise<void> {
    const step = { name: 'stage', hasStarted: true } as const;
    await this.saveJob({ ...job, step, snapshot: null });
    await this.saveJob({ ...job, step, snapshot: null, target: null, extraVisitReason: null });
  }

  markTargetLost(job: SwapJob): Promise<void> {
    const destinations = this.state.destinations.map((known) =>
      isJobTarget(known, job) ? { ...known, isLost: true } : known,
    );
    return this.saveState({ ...this.state, destinations });
  }

  forgetDestination(destination: KnownDestination): Promise<void> {
    const destinations = this.state.destinations.filter((known) => known !== destination);
    return this.saveState({ ...this.state, destinations });
  }

  async deleteVaultData(vaultId: string): Promise<void> {
    const { job, destinations } = this.state;
    if (![job, ...destinations].some((owner) => owner?.vaultId === vaultId)) return;
    if (job?.vaultId === vaultId) await this.deleteStagedFiles();
    await this.saveState({
      job: job?.vaultId === vaultId ? null : job,
      destinations: destinations.filter((known) => known.vaultId !== vaultId),
    });
  }

  /** Needs no free space, unlike a change of the state. A batch whose files are gone is staged again. */
  async deleteStagedFiles(): Promise<void> {
    await deleteBlobDirectory(this.environment.storage, BLOBS_DIRECTORY);
  }

  /** The next state must refer to the returned id. */
  async writeObject(bytes: Uint8Array): Promise<string> {
    const objectId = hashBytes(this.environment.sodium, bytes);
    await this.writeFile(objectId, bytes);
    return objectId;
  }

  /** Null if the object is missing or damaged. */
  readObject(objectId: string): Promise<Uint8Array | null> {
    return this.readVerifiedFile(objectId, objectId);
  }

  async readJsonObject<Value>(objectId: string): Promise<Value | null> {
    return this.decodeJson<Value>(await this.readObject(objectId));
  }

  private decodeJson<Value>(bytes: Uint8Array | null): Value | null {
    return bytes && (JSON.parse(this.environment.sodium.decodeUtf8(bytes)) as Value);
  }

  private async readVerifiedFile(name: string, expectedHash: string): Promise<Uint8Array | null> {
    const bytes = await readWholeFile(this.environment.storage, name);
    return bytes && hashBytes(this.environment.sodium, bytes) === expectedHash ? bytes : null;
  }

  private async writeFile(name: string, bytes: Uint8Array): Promise<void> {
    const { storage } = this.environment;
    await storage.createDirectory('');
    await runAndClose(await openOrCreateFile(storage, name), async (file) => {
      await writeInChunks(file, 0, bytes);
      await file.truncateFile(bytes.length);
      await file.syncFile();
    });
    await storage.syncDirectory('');
  }

  private async saveState(state: SwapState): Promise<void> {
    const bytes = encodeJson(state);
    const name = `state1-${++this.sequence}-${hashBytes(this.environment.sodium, bytes)}`;
    await this.writeFile(name, bytes);
    await this.applyState(state, name);
  }

  private async applyState(state: SwapState, stateName: string | null): Promise<void> {
    this.state = state;
    // The next change or start repeats a failed cleanup.
    await this.deleteUnusedFiles(stateName).catch(createErrorRecorder('deleteSwapFiles'));
    this.onChange?.(state);
  }

  private async deleteUnusedFiles(stateName: string | null): Promise<void> {
    const { storage } = this.environment;
    const usedNames = new Set([stateName, ...listObjectIds(this.state)]);
    for (const { name, isDirectory } of await listOptionalDirectory(storage, '')) {
      if (!isDirectory && !usedNames.has(name)) await storage.deleteFile(name);
    }
    const step = this.state.job?.step;
    const hasStagedFiles = step?.name === 'write' || (step?.name === 'stage' && step.hasStarted);
    if (!hasStagedFiles) await this.deleteStagedFiles();
  }
}
