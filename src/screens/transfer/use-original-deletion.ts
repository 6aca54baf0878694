import { useEffect, useState } from 'react';
import { useSheets, type Sheets } from '../../components/sheets/use-sheets';
import { useStore } from '../../hooks/app/use-store';
import { useToast } from '../../hooks/feedback/use-toast';
import { useSession } from '../../hooks/session/use-session';
import { getDeletionText, getOriginalKind } from '../../messages/import-messages';
import { t } from '../../messages/translate';
import { checkOriginals } from '../../services/import/delete-originals';
import type { ImportJob } from '../../services/import/import-job';
import { getImportJob, type ImportRecord } from '../../services/import/import-operation';
import { countOriginals, getImportCounts } from '../../services/import/import-outcome';
import {
  getDeletingImportIds,
  runOriginalDeletion,
} from '../../services/import/run-original-deletion';
import type { VaultSession } from '../../services/session/vault-session';

interface OriginalDeletion {
  /** Null while the import or the deletion runs, and until the originals have been checked. */
  readonly canDelete: boolean | null;
  readonly isDeleting: boolean;
  readonly startDeletion: () => void;
}

/** Always confirmed: the question's buttons appear where the progress card's Cancel was. */
export function confirmAndDeleteOriginals(
  session: VaultSession,
  record: ImportRecord,
  sheets: Sheets,
): Promise<void> {
  return runOriginalDeletion(session, record, ({ verifiedEntryIndices, isCacheBypassed }) => {
    const job = getImportJob(session, record);
    const counts = getImportCounts(job);
    const count = countOriginals(job, verifiedEntryIndices);
    const kind = getOriginalKind(counts);
    return sheets.confirmAction({
      title: t(`importing.deletion.${kind}.confirmTitle`, { count }),
      message: isCacheBypassed
        ? t('importing.deletion.verified')
        : t('importing.deletion.verifiedFromCache'),
      cancelLabel: getDeletionText('keep', counts),
      confirmLabel: t(`importing.deletion.${kind}.confirm`, { count }),
      isDestructive: true,
    });
  });
}

export function useOriginalDeletion(record: ImportRecord, job: ImportJob): OriginalDeletion {
  const session = useSession();
  const sheets = useSheets();
  const { showError } = useToast();
  const [canDelete, setCanDelete] = useState<boolean | null>(null);
  const isDeleting = useStore(getDeletingImportIds(session)).includes(record.id);
  const isBusy = record.status === 'running' || isDeleting;

  // Checked again here, since Android may have ended the access to the originals after the import.
  useEffect(() => {
    if (isBusy) return;
    const controller = new AbortController();
    const dependencies = { ...session.platform, vault: session.vault };
    checkOriginals(dependencies, job, controller.signal).then((isOffered) => {
      if (!controller.signal.aborted) setCanDelete(isOffered);
    }, showError);
    return () => {
      controller.abort();
      setCanDelete(null);
    };
  }, [isBusy, job, session, showError]);

  return {
    canDelete,
    isDeleting,
    startDeletion: () => void confirmAndDeleteOriginals(session, record, sheets).catch(showError),
  };
}
