import { getFolderPath } from '../../src/lib/vault/model/folder-path';
import type { Vault } from '../../src/lib/vault/runtime/vault';
import type { VaultEnvironment } from '../../src/lib/vault/format/vault-environment';
import type { FakeVaultStorage } from '../fakes/fake-vault-storage';

/** The drive under test, and the vault that is open on it, if any. */
export interface ScenarioRun extends VaultEnvironment {
  storage: FakeVaultStorage;
  vault: Vault | null;
  password: string;
  /** Set by a scenario that starts from a closed vault, which no longer has its index. */
  closedState?: LogicalState;
}

export interface Scenario {
  name: string;
  /** Runs without faults. */
  prepareRun(run: ScenarioRun): Promise<unknown>;
  /** Every storage call of this is a fault point. Resolving acknowledges the operation. */
  runOperation(run: ScenarioRun): Promise<unknown>;
  /** Set if the operation may be partly applied, one entity at a time. */
  isPartialAllowed?: boolean;
  /** Set if recovery must leave no name of a deleted item decryptable. */
  isDeletion?: boolean;
  /** What the user must do after an interruption, such as running Repair again. */
  resumeOperation?(run: ScenarioRun): Promise<unknown>;
}

/** What a user can observe, as JSON per entity. Null if there is no vault. */
export type LogicalState = Record<string, string> | null;

export function getLogicalState({
  vault,
  password,
}: Pick<ScenarioRun, 'vault' | 'password'>): LogicalState {
  if (!vault) return null;
  const { items, folders, persons, faces, backups } = vault.getIndex();
  const entries: [string, unknown][] = [
    ['keyRecord', [password, vault.getEraseThreshold()]],
    ...folders.map(({ id }): [string, unknown] => [`folder ${getFolderPath(folders, id)}`, true]),
    ...[...persons, ...faces, ...backups].map((record): [string, unknown] => [
      record.id,
      Object.entries(record).sort(),
    ]),
    ...items.map((item): [string, unknown] => [
      item.id,
      [
        item.name,
        getFolderPath(folders, item.folderId),
        item.capturedAt,
        item.contentHash,
        item.isFavorite,
        item.deletedAt,
        item.textState,
      ],
    ]),
  ];
  return Object.fromEntries(entries.map(([key, value]) => [key, JSON.stringify(value)]));
}
