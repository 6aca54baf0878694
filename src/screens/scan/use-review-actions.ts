import { useSheets } from '../../components/sheets/use-sheets';
import { useOverlays } from '../../hooks/feedback/use-overlays';
import { useToast } from '../../hooks/feedback/use-toast';
import { useSession } from '../../hooks/session/use-session';
import { PAGE_FILTERS, type PageFilter } from '../../lib/scan/render-page';
import { t } from '../../messages/translate';
import {
  editPages,
  getDraftName,
  insertPage,
  removePage,
  type ScanDraft,
} from '../../services/scan/scan-draft';
import { getScanDrafts } from '../../services/scan/scan-drafts';
import { dismissScanOutcomes, saveScan } from '../../services/scan/scan-operation';
import { parseDraftName } from '../../services/scan/store-pdf';
import { useDestinationText } from '../capture/use-destination-text';
import { scanOperation } from './scan-view';
import { useChangeDraft } from './use-change-draft';

interface ReviewActions {
  readonly rotatePage: () => void;
  readonly chooseFilter: () => void;
  readonly chooseMove: () => void;
  readonly deletePage: () => void;
  readonly showMenu: (onRetake: () => void) => void;
  readonly savePdf: () => void;
}

export function useReviewActions(
  draft: ScanDraft,
  pageIndex: number,
  onSelect: (pageIndex: number) => void,
): ReviewActions {
  const session = useSession();
  const { showActions, confirmAction, promptText } = useSheets();
  const { showToast, showError } = useToast();
  const { toast } = useOverlays();
  const changeDraft = useChangeDraft(draft.id);
  const destinationText = useDestinationText(draft.folderId);
  const drafts = getScanDrafts(session);
  const { pages } = draft;
  const page = pages[pageIndex]!;

  function placePage(targetIndex: number): void {
    changeDraft(insertPage(page, targetIndex));
    onSelect(targetIndex);
  }

  function setFilter(filter: PageFilter): void {
    changeDraft(editPages([page.id], { filter }));
    const otherIds = pages.flatMap((other) =>
      other === page || other.filter === filter ? [] : other.id,
    );
    if (otherIds.length === 0) return;
    const applyToAll = (): void => changeDraft(editPages(otherIds, { filter }));
    showToast(t('scan.review.pageChanged'), {
      label: t('scan.review.applyToAll'),
      onPress: applyToAll,
    });
  }

  async function discardScan(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('scan.discard.title'),
      message: pages.every(({ itemId }) => itemId !== null)
        ? t('scan.discard.photosKept')
        : t('scan.discard.pagesDeleted'),
      confirmLabel: t('scan.discard.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    dismissScanOutcomes(session, scanOperation, draft.id);
    await drafts.deleteDraft(draft.id);
    showToast(t('scan.discard.done'));
  }

  async function submitName(text: string): Promise<void> {
    const name = parseDraftName(text);
    await drafts.changeDraft(draft.id, (current) => ({ ...current, name }));
    // Its Undo or Apply to all would come too late for the PDF.
    toast.setState(null);
    saveScan(session, scanOperation, draft.id).catch(showError);
  }

  const moves = [
    { icon: 'chevrons-left', label: t('scan.movePage.toStart'), targetIndex: 0 },
    { icon: 'chevron-left', label: t('scan.movePage.earlier'), targetIndex: pageIndex - 1 },
    { icon: 'chevron-right', label: t('scan.movePage.later'), targetIndex: pageIndex + 1 },
    { icon: 'chevrons-right', label: t('scan.movePage.toEnd'), targetIndex: pages.length - 1 },
  ] as const;

  return {
    rotatePage: () =>
      changeDraft(editPages([page.id], { quarterTurnCount: (page.quarterTurnCount + 1) % 4 })),
    chooseFilter: () =>
      showActions({
        title: t('scan.review.colors'),
        actions: PAGE_FILTERS.map((filter) => ({
          label: t(`scan.filter.${filter}`),
          description: t(`scan.filterDescription.${filter}`),
          isSelected: filter === page.filter,
          onPress: () => setFilter(filter),
        })),
      }),
    chooseMove: () =>
      showActions({
        title: t('scan.movePage.title', { pageNumber: pageIndex + 1 }),
        actions: moves.map(({ targetIndex, ...action }) => ({
          ...action,
          isDisabled: targetIndex === pageIndex || !pages[targetIndex],
          onPress: () => placePage(targetIndex),
        })),
      }),
    deletePage() {
      changeDraft(removePage(page.id));
      showToast(t('scan.review.pageRemoved'), {
        label: t('common.undo'),
        onPress: () => placePage(pageIndex),
      });
    },
    showMenu: (onRetake) =>
      showActions({
        title: getDraftName(draft, t('defaultNames.scan')),
        actions: [
          { icon: 'camera', label: t('scan.review.retake'), onPress: onRetake },
          {
            icon: 'trash-2',
            label: t('scan.discard.action'),
            isDestructive: true,
            onPress: () => void discardScan().catch(showError),
          },
        ],
      }),
    savePdf: () =>
      void promptText({
        title: t('scan.review.savePdf'),
        message: destinationText,
        label: t('common.name'),
        initialValue: getDraftName(draft, t('defaultNames.scan')),
        submitLabel: t('common.save'),
        onSubmit: submitName,
      }),
  };
}
