import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from '../../hooks/app/use-store';
import { useIsScreenActive } from '../../hooks/navigation/use-is-screen-active';
import {
  useVaultNavigation,
  type VaultScreenProps,
} from '../../hooks/navigation/use-vault-navigation';
import { useSession } from '../../hooks/session/use-session';
import type { ScanDraft } from '../../services/scan/scan-draft';
import { getScanDrafts } from '../../services/scan/scan-drafts';
import { CameraStep } from './CameraStep';
import { CropStep } from './CropStep';
import { ReviewStep } from './ReviewStep';
import { useSavingDraftIds } from './unfinished-scans';

/** Work on one page, which covers the camera or the review and returns to it. */
interface PageTask {
  readonly type: 'crop' | 'retake';
  readonly pageId: string;
}

function ScanSteps({ draft }: { readonly draft: ScanDraft }): ReactElement {
  const navigation = useVaultNavigation();
  const hasPages = draft.pages.length > 0;
  const [isReviewing, setIsReviewing] = useState(hasPages);
  const [task, setTask] = useState<PageTask | null>(null);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isFlashOn, setIsFlashOn] = useState(false);
  const taskPage = draft.pages.find(({ id }) => id === task?.pageId);
  const startCrop = (pageId: string): void => setTask({ type: 'crop', pageId });
  const startRetake = (pageId: string): void => setTask({ type: 'retake', pageId });

  if (task?.type === 'crop' && taskPage) {
    return (
      <CropStep
        draft={draft}
        page={taskPage}
        onRetake={() => startRetake(taskPage.id)}
        onClose={() => setTask(null)}
      />
    );
  }
  if (isReviewing && hasPages && !task) {
    return (
      <ReviewStep
        draft={draft}
        pageIndex={Math.min(selectedIndex, draft.pages.length - 1)}
        onSelect={setSelectedIndex}
        onCrop={startCrop}
        onRetake={startRetake}
        onAddPage={() => {
          setSelectedIndex(draft.pages.length);
          setIsReviewing(false);
        }}
      />
    );
  }

  function closeCamera(): void {
    if (task) setTask(null);
    else if (hasPages) setIsReviewing(true);
    else navigation.goBack();
  }
  return (
    <CameraStep
      draft={draft}
      retakenPageId={task?.pageId ?? null}
      isFlashOn={isFlashOn}
      onToggleFlash={() => setIsFlashOn(!isFlashOn)}
      onCapture={startCrop}
      onClose={closeCamera}
    />
  );
}

/** Every change is stored as it is made, so leaving asks no question. */
export function ScanScreen({ route, navigation }: VaultScreenProps<'Scan'>): ReactElement | null {
  const { draftId } = route.params;
  const draft = useStore(getScanDrafts(useSession()).store).find(({ id }) => id === draftId);
  const isEditable = !useSavingDraftIds().includes(draftId) && draft !== undefined;
  const isScreenActive = useIsScreenActive();

  useEffect(() => {
    if (!isEditable && isScreenActive) navigation.goBack();
  }, [isEditable, isScreenActive, navigation]);

  return isEditable ? <ScanSteps key={draftId} draft={draft} /> : null;
}
