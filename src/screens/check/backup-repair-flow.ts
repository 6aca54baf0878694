import { countItems, type Item } from '../../lib/vault';
import { formatNames } from '../../messages/list-messages';
import { t } from '../../messages/translate';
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
    t('check.repair.onlyInBackupTitle', { count: countItems(items) }),
    [
      { icon: 'minus-circle', label: t('check.repair.omitItems'), omittedItems: items },
      { icon: 'rotate-ccw', label: t('check.repair.includeItems'), omittedItems: [] },
    ],
    t('check.repair.onlyInBackupMessage', { names: formatNames(items) }),
  );
  return option && option.omittedItems;
}

export async function startBackupRepair(
  host: SessionFlowHost,
  { mode, isIndexLost }: Pick<CheckSummary, 'mode' | 'isIndexLost'>,
): Promise<void> {
  const source = await chooseBackup(host, t('check.repair.fromBackup'));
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
    t('check.repair.rebuildTitle'),
    [
      {
        icon: 'archive',
        label: t('check.repair.fromBackup'),
        runRepair: () => startBackupRepair(host, findings),
      },
      { icon: 'tool', label: t('check.repair.rebuildWithoutBackup'), runRepair: repairInPlace },
    ],
    t('check.repair.rebuildMessage'),
  );
  await option?.runRepair();
}
