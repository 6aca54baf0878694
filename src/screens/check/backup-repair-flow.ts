import { formatCount } from '../../messages/format';
import type { Item } from '../../lib/vault';
import { formatNames } from '../../messages/list-messages';
import { checkOperation, findItemsOnlyInBackup } from '../../services/check/check-operation';
import type { CheckSummary } from '../../services/check/check-summary';
import { runExclusiveOperation } from '../../services/operations/exclusive-operation';
import { chooseBackup, chooseOption } from '../backup/choose-backup';
import type { SessionFlowHost } from '../backup/flow-host';

/** Null if the user cancels. */
async function chooseOmittedItems(
  host: SessionFlowHost,
  items: readonly Item[],
): Promise<readonly Item[] | null> {
  if (items.length === 0) return items;
  const option = await chooseOption(
    host,
    `${formatCount(items.length, 'item is', 'items are')} only in the backup`,
    [
      { icon: 'minus-circle', label: 'Leave out', omittedItems: items },
      { icon: 'rotate-ccw', label: 'Bring back', omittedItems: [] },
    ],
    `Deleted permanently since the backup, or lost from the drive: ${formatNames(items)}.`,
  );
  return option && option.omittedItems;
}

export async function startBackupRepair(
  host: SessionFlowHost,
  { mode, isIndexLost }: Pick<CheckSummary, 'mode' | 'isIndexLost'>,
): Promise<void> {
  const source = await chooseBackup(host, 'Repair from a backup');
  if (!source) return;
  await source.close();
  const backup = source.reference;
  const omittedItems = await chooseOmittedItems(
    host,
    await findItemsOnlyInBackup(host.session, backup),
  );
  if (!omittedItems) return;
  await runExclusiveOperation(host.session, checkOperation, {
    kind: 'repairFromBackup',
    mode,
    isIndexLost,
    backup,
    omittedItemIds: omittedItems.map((item) => item.id),
  });
}

/** A rebuild loses what only the index held, so it is confirmed, and a backup is offered first. */
export async function startRepair(host: SessionFlowHost, findings: CheckSummary): Promise<void> {
  const repairInPlace = (): Promise<void> =>
    runExclusiveOperation(host.session, checkOperation, { kind: 'repair', mode: findings.mode });
  if (!findings.isIndexLost) return repairInPlace();
  const option = await chooseOption(
    host,
    'Rebuild the list of items?',
    [
      {
        icon: 'archive',
        label: 'Repair from a backup',
        runRepair: () => startBackupRepair(host, findings),
      },
      { icon: 'tool', label: 'Rebuild without a backup', runRepair: repairInPlace },
    ],
    'Without a backup, your items come back, but favourites, albums, people, and later renames and moves are lost.',
  );
  await option?.runRepair();
}
