import PQueue from 'p-queue';
import { createErrorRecorder } from '../../lib/error-log';
import { defineSessionState } from '../session/session-state';
import type { VaultSession } from '../session/vault-session';
import { createStore } from '../store';
import { deleteDraftFiles, DraftFiles, listDraftIds } from './draft-files';
import { createDraft, draftSchema, type DraftChange, type ScanDraft } from './scan-draft';

const STATE_PREFIX = 'state-';

/** Newest first. */
async function listStateNumbers(files: DraftFiles): Promise<number[]> {
  return (await files.listNames())
    .filter((name) => name.startsWith(STATE_PREFIX))
    .map((name) => Number(name.slice(STATE_PREFIX.length)))
    .sort((left, right) => right - left);
}

async function readState(files: DraftFiles): Promise<ScanDraft | null> {
  for (const stateNumber of await listStateNumbers(files)) {
    const state = await files.readJson(STATE_PREFIX + stateNumber);
    if (state) return draftSchema.parse(state);
  }
  return null;
}

/** A new file for each state, so that an interrupted write leaves the previous one. */
async function writeState(files: DraftFiles, draft: ScanDraft): Promise<void> {
  const stateNumbers = await listStateNumbers(files);
  await files.writeJson(STATE_PREFIX + ((stateNumbers[0] ?? 0) + 1), draft);
  await deleteStates(files, stateNumbers);
}

async function deleteStates(files: DraftFiles, stateNumbers: readonly number[]): Promise<void> {
  for (const stateNumber of stateNumbers) await files.deleteFile(STATE_PREFIX + stateNumber);
}

/** A vault's unfinished scans. They are kept on the phone, so they do not depend on the drive. */
class ScanDrafts {
  /** Oldest first. */
  readonly store = createStore<readonly ScanDraft[]>([]);
  /** Resolves once the drafts of earlier sessions are in `store`. Never rejects. */
  readonly loading: Promise<void>;
  private readonly queue = new PQueue({ concurrency: 1 });
  private readonly filesById = new Map<string, DraftFiles>();

  constructor(private readonly session: VaultSession) {
    this.loading = this.queue.add(() => this.loadDrafts()).catch(createErrorRecorder('loadScans'));
    session.addLockHandler(() => this.queue.onIdle());
  }

  findDraft(draftId: string): ScanDraft | undefined {
    return this.store.getState().find(({ id }) => id === draftId);
  }

  getFiles(draftId: string): DraftFiles {
    const { platform, vault } = this.session;
    const files =
      this.filesById.get(draftId) ?? new DraftFiles(platform.stagingStorage, vault, draftId);
    this.filesById.set(draftId, files);
    return files;
  }

  /** Returns the id of an empty draft. Nothing is written until it changes. */
  startDraft(folderId: string | null): string {
    const draft = createDraft(this.session.vault.createId(), folderId);
    this.store.setState([...this.store.getState(), draft]);
    return draft.id;
  }

  /** Applies `change` at once, and resolves when it is durable. A deleted draft ignores it. */
  async changeDraft(draftId: string, change: DraftChange): Promise<void> {
    const { store } = this;
    store.setState(store.getState().map((draft) => (draft.id === draftId ? change(draft) : draft)));
    await this.queue.add(async () => {
      const draft = this.findDraft(draftId);
      if (draft) await writeState(this.getFiles(draftId), draft);
    });
  }

  deleteDraft(draftId: string): Promise<void> {
    this.store.setState(this.store.getState().filter(({ id }) => id !== draftId));
    return this.queue.add(() => this.deleteFiles(draftId));
  }

  private async deleteFiles(draftId: string): Promise<void> {
    const { platform, vault } = this.session;
    const files = this.getFiles(draftId);
    // The state goes first, so that an interruption leaves no draft without its photos.
    await deleteStates(files, await listStateNumbers(files));
    await deleteDraftFiles(platform.stagingStorage, vault.vaultId, draftId);
  }

  private async loadDraft(draftId: string): Promise<void> {
    const draft = await readState(this.getFiles(draftId));
    if (!draft || draft.pages.length === 0) return this.deleteFiles(draftId);
    this.store.setState(
      [...this.store.getState(), draft].sort(
        (left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt),
      ),
    );
  }

  private async loadDrafts(): Promise<void> {
    const { platform, vault } = this.session;
    for (const draftId of await listDraftIds(platform.stagingStorage, vault.vaultId)) {
      if (this.findDraft(draftId)) continue;
      // A draft that cannot be read now is left for the next unlock.
      await this.loadDraft(draftId).catch(createErrorRecorder('loadScan'));
    }
  }
}

export const getScanDrafts = defineSessionState((session) => new ScanDrafts(session));
