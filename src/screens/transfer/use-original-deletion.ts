import { useEffect, useState } from 'react';
import { usePlatform } from '../../hooks/app/use-platform';
import { useSession } from '../../hooks/session/use-session';
import { useSheets } from '../../components/sheets/use-sheets';
import { useToast } from '../../hooks/feedback/use-toast';
import { formatCount } from '../../lib/text/format';
import { UserFacingError } from '../../messages/error-message';
import {
  checkOriginals,
  deleteOriginals,
  readBackCopies,
} from '../../services/import/delete-originals';
import type { ImportJob } from '../../services/import/import-job';

interface OriginalDeletion {
  /** Null while the import or the deletion runs, and until the originals have been checked. */
  readonly canDelete: boolean | null;
  readonly isDeleting: boolean;
  readonly startDeletion: () => void;
}

export function useOriginalDeletion(job: ImportJob, isImporting: boolean): OriginalDeletion {
  const platform = usePlatform();
  const session = useSession();
  const { vault } = session;
  const { confirmAction } = useSheets();
  const { showError } = useToast();
  const [canDelete, setCanDelete] = useState<boolean | null>(null);
  const [isDeleting, setIsDeleting] = useState(false);

  useEffect(() => {
    if (isImporting || isDeleting) return;
    const controller = new AbortController();
    void checkOriginals({ ...platform, vault }, job, controller.signal).then((isOffered) => {
      if (!controller.signal.aborted) setCanDelete(isOffered);
    });
    return () => {
      controller.abort();
      setCanDelete(null);
    };
  }, [isDeleting, isImporting, job, platform, vault]);

  async function runDeletion(): Promise<void> {
    const dependencies = { ...platform, vault };
    const readBack = await session.runOperation({ title: 'checkingCopies' }, (context) =>
      readBackCopies(dependencies, job, context),
    );
    const originalCount = readBack.verifiedEntryIndices.length;
    if (originalCount === 0) throw new UserFacingError('No original was deleted.');
    // Always confirmed: the question's buttons appear where the progress card's Cancel was.
    const confirmLabel = `Delete ${formatCount(originalCount, 'original')}`;
    const isConfirmed = await confirmAction({
      title: `${confirmLabel}?`,
      message: readBack.isCacheBypassed
        ? 'The copies were read back from the drive and match. They will be your only copies unless you make a backup.'
        : 'The copies match, but the drive itself could not be re-read: this phone may have answered from its memory. A faulty drive would go unnoticed, so make a backup first.',
      cancelLabel: 'No, keep them',
      confirmLabel,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await session.runOperation({ title: 'deletingOriginals' }, (context) =>
      deleteOriginals(dependencies, job, readBack, context),
    );
  }

  return {
    canDelete,
    isDeleting,
    startDeletion() {
      if (isDeleting) return;
      setIsDeleting(true);
      void runDeletion()
        .catch(showError)
        .finally(() => setIsDeleting(false));
    },
  };
}
