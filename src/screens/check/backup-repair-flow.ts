import { runAndClose } from '../../lib/byte-io';
import { formatCount } from '../../lib/text/format';
import { formatNames } from '../../lib/text/format-name';
import type { Item, Vault } from '../../lib/vault';
import {
  findPossiblyDeletedItems,
  openBackupForRepair,
  repairFromBackup,
} from '../../services/backup/repair-from-backup';
import { checkVault } from '../../services/check/check-vault';
import { chooseBackup, chooseOption } from '../backup/choose-backup';
import type { SessionFlowHost } from '../backup/flow-host';
import { getCheckStore, getRepairDependencies, runCheckOperation } from './use-vault-check';

/** Null if the user cancels. */
async function chooseOmittedItems(
  host: SessionFlowHost,
  backup: Vault,
): Promise<readonly Item[] | null> {
  const items = await findPossiblyDeletedItems(host.session.vault, backup);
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

async function repairWithBackup(host: SessionFlowHost, backup: Vault): Promise<void> {
  const { session, platform } = host;
  const { vault } = session;
  const omittedItems = await chooseOmittedItems(host, backup);
  if (!omittedItems) return;
  await runCheckOperation(session, 'repairingVault', async (context) => {
    // A lock behind the picker discards the report.
    const report =
      getCheckStore(session).getState().report ?? (await checkVault(vault, 'full', context));
    const dependencies = getRepairDependencies(session, platform);
    const repair = await repairFromBackup(dependencies, backup, report, omittedItems, context);
    return { report: repair.remaining, repairSentences: repair.sentences };
  });
}

export async function startBackupRepair(host: SessionFlowHost): Promise<void> {
  const source = await chooseBackup(host, 'Repair from a backup');
  if (!source) return;
  await runAndClose(source, async ({ storage }) =>
    runAndClose(await openBackupForRepair(host.session.vault, storage), (backup) =>
      repairWithBackup(host, backup),
    ),
  );
}
