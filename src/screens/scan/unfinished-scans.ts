import { useSheets } from '../../components/sheets/use-sheets';
import { useStore } from '../../hooks/app/use-store';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { useOperations } from '../../hooks/session/use-operations';
import { useSession } from '../../hooks/session/use-session';
import { useIsWritable } from '../../hooks/vault/use-is-writable';
import { isolateName } from '../../messages/format-name';
import { t } from '../../messages/translate';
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
          message: t('scan.drafts.notice', { count: draft.pages.length }),
          action: {
            label: t('common.continue'),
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
      title: t('scan.title'),
      actions: [
        ...drafts.map((draft) => ({
          icon: 'file-text' as const,
          label: t('scan.drafts.continue', {
            name: isolateName(getDraftName(draft, t('defaultNames.scan'))),
          }),
          description: t('common.pageCount', { count: draft.pages.length }),
          onPress: () => openDraft(draft.id),
        })),
        { icon: 'plus', label: t('scan.drafts.new'), onPress: startDraft },
      ],
    });
}
