import { useSession } from '../../hooks/session/use-session';
import { useSheets } from '../../components/sheets/use-sheets';
import { useToast } from '../../hooks/feedback/use-toast';
import { describeCaptureFailure, describeDeferredCapture } from '../../messages/capture-messages';
import type { CaptureKind, CaptureResult } from '../../services/capture/capture';
import { UnsavedCaptureError } from '../../services/capture/save-capture';
import { UserFacingError } from '../../messages/error-message';
import { t } from '../../messages/translate';
import { isInterruption } from '../../services/service-error';

/** Resolves to the new item's id, or to null if the capture is not on the drive. Never rejects. */
type ReportCapture = (kind: CaptureKind, save: Promise<CaptureResult>) => Promise<string | null>;

/** Tells the user when a capture is not intact on the drive, also after its screen has closed. */
export function useCaptureReport(): ReportCapture {
  const { vault, signal } = useSession();
  const { confirmAction } = useSheets();
  const { showError } = useToast();

  const reportCapture: ReportCapture = async (kind, save) => {
    try {
      const result = await save;
      if (result.status === 'stored') {
        if (kind !== 'photo' && !signal.aborted && vault.getItem(result.itemId)?.kind === 'other') {
          showError(new UserFacingError(t(`capture.unplayable.${kind}`)));
        }
        return result.itemId;
      }
      showError(new UserFacingError(describeDeferredCapture(kind, result.cause)));
    } catch (error) {
      if (error instanceof UnsavedCaptureError) {
        const shouldRetry = await confirmAction({
          title: t('capture.unsavedPhoto.title'),
          message: t('capture.unsavedPhoto.message'),
          icon: 'refresh-cw',
          confirmLabel: t('common.tryAgain'),
          cancelLabel: t('capture.unsavedPhoto.postpone'),
        });
        if (shouldRetry) return reportCapture(kind, error.retrySave());
      } else if (!isInterruption(error)) {
        showError(new UserFacingError(describeCaptureFailure(kind, error)));
      }
    }
    return null;
  };
  return reportCapture;
}
