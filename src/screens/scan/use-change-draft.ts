import { useToast } from '../../hooks/feedback/use-toast';
import { useSession } from '../../hooks/session/use-session';
import type { DraftChange } from '../../services/scan/scan-draft';
import { getScanDrafts } from '../../services/scan/scan-drafts';

/** The function applies a change at once, and shows an error if it could not be stored. */
export function useChangeDraft(draftId: string): (change: DraftChange) => void {
  const drafts = getScanDrafts(useSession());
  const { showError } = useToast();
  return (change) => void drafts.changeDraft(draftId, change).catch(showError);
}
