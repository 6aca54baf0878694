import { useEffect, useState } from 'react';
import { useSheets } from '../../components/sheets/use-sheets';
import { useStore } from '../../hooks/app/use-store';
import { useToast } from '../../hooks/feedback/use-toast';
import { useSession } from '../../hooks/session/use-session';
import { formatCount } from '../../lib/text/format';
import { checkOriginals, type ReadBackResult } from '../../services/import/delete-originals';
import type { ImportJob } from '../../services/import/import-job';
import type { ImportRecord } from '../../services/import/import-operation';
import {
  getDeletingImportIds,
  runOriginalDeletion,
} from '../../services/import/run-original-deletion';

interface OriginalDeletion {
  /** Null while the import or the deletion runs, and until the originals have been checked. */
  readonly canDelete: boolean | null;
  readonly isDeleting: boolean;
  readonly startDeletion: () => void;
}

export function useOriginalDeletion(record: ImportRecord, job: ImportJob): OriginalDeletion {
  const session = useSession();
  const { confirmAction } = useSheets();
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

  // Always confirmed: the question's buttons appear where the progress card's Cancel was.
  function confirmDeletion(readBack: ReadBackResult): Promise<boolean> {
    const confirmLabel = `Delete ${formatCount(readBack.verifiedEntryIndices.length, 'original')}`;
    return confirmAction({
      title: `${confirmLabel}?`,
      message: readBack.isCacheBypassed
        ? 'The copies were read back from the drive and match. They will be your only copies unless you make a backup.'
        : 'The copies match, but the drive itself could not be re-read: this phone may have answered from its memory. A faulty drive would go unnoticed, so make a backup first.',
      cancelLabel: 'No, keep them',
      confirmLabel,
      isDestructive: true,
    });
  }

  return {
    canDelete,
    isDeleting,
    startDeletion: () =>
      void runOriginalDeletion(session, record, confirmDeletion).catch(showError),
  };
}
