import { useItemActions } from '../../components/items/use-item-actions';
import { useOperations } from '../../hooks/session/use-operations';
import { useSession } from '../../hooks/session/use-session';
import { useIsWritable } from '../../hooks/vault/use-is-writable';
import { useVaultIndex } from '../../hooks/vault/use-vault-index';
import type { Item } from '../../lib/vault';
import { t } from '../../messages/translate';
import { damageListOutcome, resolveDamageList } from '../../services/check/damage-list';
import { chooseOption } from '../backup/choose-backup';
import type { SessionFlowHost } from '../backup/flow-host';
import { useSessionFlow } from '../backup/use-session-flow';
import { startBackupRepair } from './backup-repair-flow';

/** Returns the press handler of an item's row: undefined unless it is damaged in the open vault. */
export function useDamagedItemActions(): (itemId: string) => (() => void) | undefined {
  const session = useSession();
  const { startFlow } = useSessionFlow();
  const { deleteDamagedItem } = useItemActions();
  const isWritable = useIsWritable();
  // What `resolveDamageList` reads.
  useOperations(damageListOutcome);
  useVaultIndex((index) => index.items);
  const itemsById = new Map(resolveDamageList(session).damagedItems.map((item) => [item.id, item]));

  async function chooseAction(host: SessionFlowHost, item: Item): Promise<void> {
    const option = await chooseOption(host, item.name, [
      { icon: 'archive', label: t('check.repair.fromBackup'), isDestructive: false },
      { icon: 'trash-2', label: t('common.deletePermanently'), isDestructive: true },
    ]);
    if (option?.isDestructive) await deleteDamagedItem(item);
    else if (option) await startBackupRepair(host, { mode: 'quick', isIndexLost: false });
  }

  return (itemId) => {
    const item = isWritable ? itemsById.get(itemId) : undefined;
    return item && (() => startFlow((host) => chooseAction(host, item)));
  };
}
