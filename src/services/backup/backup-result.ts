import { formatCount, formatNumber } from '../../lib/text/format';
import type { Folder, Item } from '../../lib/vault';

/** The outcome of a backup, a verification or a restore that ran to its end. */
export interface BackupResult {
  /** `copy` is a restore from a vault that is not a backup. */
  readonly operation: 'backup' | 'restore' | 'copy';
  readonly itemCount: number;
  readonly folders: readonly Folder[];
  /** A failure of the header or the index, as a sentence. */
  readonly problem: string | null;
  readonly damagedItems: readonly Item[];
  /** Further sentences for the user. */
  readonly notes: readonly string[];
}

/** Null if verification passed. It is stored in the history, so it names no item. */
export function getVerifyError({ problem, damagedItems }: BackupResult): string | null {
  if (damagedItems.length === 0) return problem;
  return `${formatCount(damagedItems.length, 'item')} could not be read.`;
}

const SUCCESS_TITLES = {
  backup: 'Verification passed',
  restore: 'Vault restored',
  copy: 'Vault copied',
};

export function describeResult(result: BackupResult): { title: string; summary: string } {
  const { operation, itemCount, damagedItems } = result;
  const verifyError = getVerifyError(result);
  const itemsText = formatCount(itemCount, 'item');
  if (verifyError === null) {
    return { title: SUCCESS_TITLES[operation], summary: `${itemsText} decrypted and checked.` };
  }
  const restoredText = `Restored ${formatNumber(itemCount - damagedItems.length)} of ${itemsText}`;
  return {
    title: operation === 'backup' ? 'Verification failed' : restoredText,
    summary: verifyError,
  };
}
