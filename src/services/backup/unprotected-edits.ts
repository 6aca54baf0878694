import * as z from 'zod';
import { createErrorRecorder } from '../../lib/error-log';
import type { ItemChange, VaultIndex } from '../../lib/vault';
import type { Unsubscribe } from '../../ports/unsubscribe';
import type { OutcomeDefinition } from '../operations/operation-definition';
import { getOperations, reportOutcome } from '../operations/resumable-operations';
import type { VaultSession } from '../session/vault-session';
import { listSecondCopies } from './backup-coverage';

/** What the user types or chooses, and no background task can work out again. */
const EDITED_FIELDS = [
  'albumIds',
  'caption',
  'capturedAt',
  'expiresOn',
  'folderId',
  'isDocument',
  'isFavorite',
  'isPinned',
  'name',
  'rotation',
] as const;

/** The backups that had started before the latest edit. It is on the phone, so it costs no commit. */
export const latestEditOutcome: OutcomeDefinition<{ earlierBackupIds: string[] }> = {
  type: 'latestEdit',
  outcomeSchema: z.object({ earlierBackupIds: z.array(z.string()) }),
  isSingleton: true,
};

function getEarlierBackupIds(session: VaultSession): Set<string | null> {
  return new Set(getOperations(session, latestEditOutcome).at(-1)?.outcome?.earlierBackupIds);
}

function findPutRows<Row>(rows: readonly Row[], newRows: readonly Row[]): Row[] {
  if (rows === newRows) return [];
  const unchangedRows = new Set(rows);
  return newRows.filter((row) => !unchangedRows.has(row));
}

function isEdit(index: VaultIndex, newIndex: VaultIndex, changes: readonly ItemChange[]): boolean {
  return (
    changes.some(
      ({ before, after }) =>
        before && after && EDITED_FIELDS.some((field) => before[field] !== after[field]),
    ) ||
    (['albums', 'folders', 'persons'] as const).some(
      (member) => findPutRows<object>(index[member], newIndex[member]).length > 0,
    ) ||
    findPutRows(index.faces, newIndex.faces).some(({ personId }) => personId !== null)
  );
}

/** Records the first edit after the start of each backup. */
export function watchEdits(session: VaultSession): Unsubscribe {
  const { vault } = session;
  let index = vault.getIndex();
  let recordedBackups: VaultIndex['backups'] | undefined;
  return vault.subscribe((itemChanges) => {
    const previousIndex = index;
    index = vault.getIndex();
    const { backups } = index;
    if (backups.length === 0 || backups === recordedBackups) return;
    if (!itemChanges || !isEdit(previousIndex, index, itemChanges)) return;
    recordedBackups = backups;
    const earlierBackupIds = backups.map(({ id }) => id);
    reportOutcome(session, latestEditOutcome, { earlierBackupIds }).catch(
      createErrorRecorder('saveOperation'),
    );
  });
}

/** Whether the vault has second copies, and all of them precede its latest edit on this phone. */
export function hasUnprotectedEdits(session: VaultSession): boolean {
  const earlierIds = getEarlierBackupIds(session);
  const copies = listSecondCopies(session).filter(({ endSequence }) => endSequence > 0);
  return copies.length > 0 && copies.every(({ backupId }) => earlierIds.has(backupId));
}
