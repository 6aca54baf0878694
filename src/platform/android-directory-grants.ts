import PQueue from 'p-queue';
import * as z from 'zod';
import type { DocumentEntry, VaultNative } from '../../modules/vault-native/src/vault-native-types';
import { createErrorRecorder } from '../lib/error-log';
import { createContentHasher } from '../lib/vault';
import type { SettingsStore } from '../ports/settings-store';
import type { SodiumApi } from '../ports/sodium-api';
import type { TemporaryGrants } from '../ports/temporary-grants';
import { pickTreeUri } from './storage/directories';
import { runStorageTask } from './storage/native-errors';

const SETTINGS_KEY = 'directory-grants';
const TREE_URI_PATTERN = /^content:\/\/[^/]+\/tree\/[^/]+/;
/** Half of Android's limit, beyond which it prunes the oldest grant. */
const MAX_GRANT_COUNT = 256;

const grantSchema = z.object({
  isPermanent: z.boolean(),
  operationIds: z.array(z.string()),
  /** The vaults that have this directory as a source. */
  vaultIds: z.array(z.string()).default([]),
  /** Prompts whose operation has not been assigned. */
  unassignedCount: z.number(),
});

/** By grant id. A grant without a record is never released. */
const grantsSchema = z.record(z.string(), grantSchema).catch({});
type GrantRecords = z.infer<typeof grantsSchema>;

function createRecord(isPermanent: boolean): GrantRecords[string] {
  return { isPermanent, operationIds: [], vaultIds: [], unassignedCount: 0 };
}

/**
 * Opens every directory prompt, and records what each grant is for. The records are not encrypted,
 * because one vault's session cannot read another's operations; they hold hashes and random ids.
 */
export class AndroidDirectoryGrants implements TemporaryGrants {
  private readonly queue = new PQueue({ concurrency: 1 });
  /** These two protect this process's grants even if a record cannot be stored. */
  private readonly permanentIds = new Set<string>();
  private readonly unassignedCounts = new Map<string, number>();
  private openPromptCount = 0;

  constructor(
    private readonly native: VaultNative,
    private readonly sodium: SodiumApi,
    private readonly settingsStore: SettingsStore,
  ) {}

  /** Resolves to the root of the granted tree, or to null if the user cancels. */
  requestGrant(isTemporary: boolean, initialUri?: string): Promise<DocumentEntry | null> {
    this.openPromptCount++;
    return runStorageTask(async () => {
      const earlierUris = await this.queue.add(() => this.native.listGrants());
      const treeUri = await pickTreeUri(initialUri);
      if (treeUri === null) return null;
      const root = await this.native.getTreeRoot(treeUri);
      const id = this.getGrantId(root.uri);
      if (isTemporary) this.unassignedCounts.set(id, this.getUnassignedCount(id) + 1);
      else this.permanentIds.add(id);
      await this.updateRecords((records) => {
        const record = (records[id] ??= createRecord(
          earlierUris.some((uri) => this.getGrantId(uri) === id),
        ));
        if (isTemporary) record.unassignedCount++;
        else record.isPermanent = true;
      }).catch(createErrorRecorder('saveGrant'));
      return root;
    }).finally(() => this.openPromptCount--);
  }

  /** For a stored location that has become accessible through another purpose's prompt. */
  async keepGrant(uri: string): Promise<void> {
    const id = this.getGrantId(uri);
    if (this.permanentIds.has(id)) return;
    this.permanentIds.add(id);
    await this.updateRecords(({ [id]: record }) => {
      if (record) record.isPermanent = true;
    }).catch(createErrorRecorder('saveGrant'));
  }

  async assignGrant(uri: string, operationId: string): Promise<void> {
    const id = this.getGrantId(uri);
    await this.updateRecords(({ [id]: record }) => {
      if (!record) return;
      record.operationIds.push(operationId);
      record.unassignedCount = Math.max(0, record.unassignedCount - 1);
    });
    this.unassignedCounts.set(id, Math.max(0, this.getUnassignedCount(id) - 1));
  }

  takeFileGrant(uri: string, operationId: string): Promise<void> {
    return this.updateRecords(async (records) => {
      // A document that is shared from a tree has that tree's id, and releasing one would end both.
      if (TREE_URI_PATTERN.test(uri)) return;
      const grantedUris = await this.native.listGrants();
      if (grantedUris.length >= MAX_GRANT_COUNT && !grantedUris.includes(uri)) return;
      await this.native.takeGrant(uri);
      (records[this.getGrantId(uri)] ??= createRecord(false)).operationIds.push(operationId);
    });
  }

  retainGrants(vaultId: string, uris: readonly string[]): Promise<void> {
    const retainedIds = uris.map((uri) => this.getGrantId(uri));
    return this.updateRecords((records) => {
      for (const [id, record] of Object.entries(records)) {
        const vaultIds = new Set(record.vaultIds);
        if (retainedIds.includes(id)) vaultIds.add(vaultId);
        else vaultIds.delete(vaultId);
        record.vaultIds = [...vaultIds];
      }
    });
  }

  releaseUnusedGrants(listOperationIds: () => Promise<readonly string[]>): Promise<void> {
    return this.updateRecords(async (records) => {
      // A prompt takes its grant before its result arrives. The next call releases the others.
      if (this.openPromptCount > 0) return;
      const operationIds = await listOperationIds();
      for (const [id, record] of Object.entries(records)) {
        // A process was killed before the assignment, so any operation may be the one.
        const isOwnerUnknown = record.unassignedCount > this.getUnassignedCount(id);
        record.operationIds = operationIds.filter(
          (operationId) => isOwnerUnknown || record.operationIds.includes(operationId),
        );
        record.unassignedCount = this.getUnassignedCount(id);
        record.isPermanent ||= this.permanentIds.has(id);
        const ownerCount = record.operationIds.length + record.vaultIds.length;
        if (record.isPermanent || record.unassignedCount + ownerCount > 0) continue;
        for (const uri of await this.native.listGrants()) {
          if (this.getGrantId(uri) === id) await this.native.releaseGrant(uri);
        }
        delete records[id];
      }
    });
  }

  private updateRecords(update: (records: GrantRecords) => void | Promise<void>): Promise<void> {
    return this.queue.add(async () => {
      const json = (await this.settingsStore.getItem(SETTINGS_KEY)) ?? '{}';
      const records = grantsSchema.parse(JSON.parse(json));
      await update(records);
      const nextJson = JSON.stringify(records);
      if (nextJson !== json) await this.settingsStore.setItem(SETTINGS_KEY, nextJson);
    });
  }

  private getUnassignedCount(id: string): number {
    return this.unassignedCounts.get(id) ?? 0;
  }

  /** The same for a tree and its documents. A hash, since a directory names a vault's folder. */
  private getGrantId(uri: string): string {
    const treeUri = TREE_URI_PATTERN.exec(uri)?.[0] ?? uri;
    const hasher = createContentHasher(this.sodium);
    hasher.updateHash(new TextEncoder().encode(treeUri));
    return hasher.finalizeHash();
  }
}
