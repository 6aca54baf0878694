import { createMetadataMergeEdits } from '../../lib/catalog/duplicates/metadata-merge';
import type { KeepChoice, UnmergedField } from '../../lib/catalog/duplicates/keep-choice';
import { createDeletionEdits } from '../../lib/catalog/retention';
import {
  findDamagedItems,
  includeMotionVideos,
  type IndexEdit,
  type Item,
  type Vault,
} from '../../lib/vault';
import type { PhotoSource } from '../media/decode-photo';
import type { OperationContext, VaultSession } from '../session/vault-session';
import { readMergeContext } from './read-merge-context';

export interface KeepResult {
  readonly removedCount: number;
  /** Items that were chosen but do not read back. Their duplicates are left in the gallery. */
  readonly damagedItems: readonly Item[];
  readonly undoChanges: () => Promise<void>;
}

/** Drops a choice whose kept item has been deleted since, which would leave no copy at all. */
function refreshChoices(vault: Vault, choices: readonly KeepChoice[]): KeepChoice[] {
  const getActiveItems = (items: readonly Item[]): Item[] =>
    items.flatMap(({ id }) => vault.getItem(id) ?? []).filter((item) => item.deletedAt === null);
  return choices.flatMap((choice) =>
    getActiveItems([choice.keptItem]).map((keptItem) => ({
      keptItem,
      removedItems: getActiveItems(choice.removedItems).filter((item) => item !== keptItem),
    })),
  );
}

/** What `keepCopies` could not pass on to the kept items. Writes nothing. */
export async function listUnmergedFields(
  session: VaultSession,
  choices: readonly KeepChoice[],
  context: PhotoSource & OperationContext,
): Promise<readonly UnmergedField[]> {
  const { vault } = session;
  const currentChoices = refreshChoices(vault, choices);
  const mergeContext = await readMergeContext(session, currentChoices, context);
  return createMetadataMergeEdits(currentChoices, vault.getIndex(), mergeContext).unmergedFields;
}

/** Moves the removed items to Recently deleted, in one commit with the metadata merge. */
export async function keepCopies(
  session: VaultSession,
  choices: readonly KeepChoice[],
  context: PhotoSource & OperationContext,
): Promise<KeepResult> {
  const { vault } = session;
  const listKeptItems = ({ keptItem }: KeepChoice): Item[] =>
    includeMotionVideos([keptItem], vault);
  // A copy is often imported again because the first was damaged, so the kept one is read back.
  const damagedItems = new Set(
    await findDamagedItems(vault, choices.flatMap(listKeptItems), context),
  );
  const intactChoices = choices.filter(
    (choice) => !listKeptItems(choice).some((item) => damagedItems.has(item)),
  );
  const mergeContext = await readMergeContext(
    session,
    refreshChoices(vault, intactChoices),
    context,
  );

  let undoEdits: readonly IndexEdit[] = [];
  let removedCount = 0;
  await vault.commitEdits((index) => {
    const currentChoices = refreshChoices(vault, intactChoices);
    const ids = currentChoices.flatMap((choice) => choice.removedItems.map(({ id }) => id));
    if (ids.length === 0) return [];
    const merge = createMetadataMergeEdits(currentChoices, index, mergeContext);
    removedCount = ids.length;
    undoEdits = [...merge.undoEdits, { type: 'updateItems', ids, patch: { deletedAt: null } }];
    return [...merge.edits, ...createDeletionEdits(index, ids, new Date())];
  });
  return {
    removedCount,
    damagedItems: [...damagedItems],
    undoChanges: () => vault.commitEdits(() => undoEdits),
  };
}
