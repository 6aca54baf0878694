import { useSheets } from '../../components/sheets/use-sheets';
import { useStore } from '../../hooks/app/use-store';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { useOperations } from '../../hooks/session/use-operations';
import { useSession } from '../../hooks/session/use-session';
import { useIsWritable } from '../../hooks/vault/use-is-writable';
import { formatCount } from '../../messages/format';
import { isolateName } from '../../messages/format-name';
import { getDraftName, type ScanDraft } from '../../services/scan/scan-draft';
import { getScanDrafts } from '../../services/scan/scan-drafts';
import { useStatusNotice } from '../status-notice';
import { scanOperation } from './scan-view';

export function useSavingDraftIds(): string[] {
  return useOperations(scanOperation).flatMap(({ status, input }) =>
    status === 'running' ? input.draftId : [],
  );
}

/** Newest first. */
function useUnfinishedDrafts(): ScanDraft[] {
  const savingIds = useSavingDraftIds();
  return useStore(getScanDrafts(useSession()).store)
    .filter(({ id, pages }) => pages.length > 0 && !savingIds.includes(id))
    .reverse();
}

export function ScanNotices(): null {
  const navigation = useVaultNavigation();
  const [draft] = useUnfinishedDrafts();
  const isWritable = useIsWritable();
  useStatusNotice(
    draft && isWritable
      ? {
          urgency: 'unfinishedWork',
          icon: 'maximize',
          message: `Unfinished scan of ${formatCount(draft.pages.length, 'page')}`,
          action: {
            label: 'Continue',
            onPress: () => navigation.navigate('Scan', { draftId: draft.id }),
          },
        }
      : null,
  );
  return null;
}

/** The function starts a scan into `folderId`, after offering to continue any unfinished one. */
export function useStartScan(folderId: string | null): () => void {
  const session = useSession();
  const navigation = useVaultNavigation();
  const { showActions } = useSheets();
  const drafts = useUnfinishedDrafts();
  const openDraft = (draftId: string): void => navigation.navigate('Scan', { draftId });
  const startDraft = (): void => openDraft(getScanDrafts(session).startDraft(folderId));
  if (drafts.length === 0) return startDraft;

  return () =>
    showActions({
      title: 'Scan',
      actions: [
        ...drafts.map((draft) => ({
          icon: 'file-text' as const,
          label: `Continue ${isolateName(getDraftName(draft))}`,
          description: formatCount(draft.pages.length, 'page'),
          onPress: () => openDraft(draft.id),
        })),
        { icon: 'plus', label: 'New scan', onPress: startDraft },
      ],
    });
}
