import { useSession } from '../../hooks/session/use-session';
import { useSheets } from '../../components/sheets/use-sheets';
import { useToast } from '../../hooks/feedback/use-toast';
import { isStorageError } from '../../ports/storage-error';
import { CAPTURE_LABELS, type Capture, type CaptureResult } from '../../services/capture/capture';
import { UnsavedCaptureError } from '../../services/capture/save-capture';
import { UserFacingError } from '../../messages/error-message';
import { isInterruption } from '../../services/service-error';

/** Resolves to the new item's id, or to null if the capture is not on the drive. Never rejects. */
type ReportCapture = (
  kind: Capture['kind'],
  save: Promise<CaptureResult>,
) => Promise<string | null>;

/** Tells the user when a capture is not intact on the drive, also after its screen has closed. */
export function useCaptureReport(): ReportCapture {
  const { vault, signal } = useSession();
  const { confirmAction } = useSheets();
  const { showError } = useToast();

  const reportCapture: ReportCapture = async (kind, save) => {
    const noun = CAPTURE_LABELS[kind].toLowerCase();
    try {
      const result = await save;
      if (result.status === 'stored') {
        if (!signal.aborted && vault.getItem(result.itemId)?.kind === 'other') {
          const problem = `The ${noun} was not finished and cannot be played.`;
          showError(new UserFacingError(`${problem} It is in your vault as a file.`));
        }
        return result.itemId;
      }
      const reason = isStorageError(result.cause, 'driveFull')
        ? 'Drive full'
        : 'The drive could not be written';
      const outcome = `The ${noun} is safe on this phone and moves to the vault at the next unlock.`;
      showError(new UserFacingError(`${reason}. ${outcome}`));
    } catch (error) {
      if (error instanceof UnsavedCaptureError) {
        const shouldRetry = await confirmAction({
          title: 'This photo is not saved yet',
          message:
            'Neither the drive nor this phone has room for it. Delete some items permanently before you leave Keepstick; it is saved when the vault locks.',
          icon: 'refresh-cw',
          confirmLabel: 'Try again',
          cancelLabel: 'Make room first',
        });
        if (shouldRetry) return reportCapture(kind, error.retrySave());
      } else if (isStorageError(error, 'driveFull')) {
        showError(new UserFacingError('This phone has no free space to record. Free some first.'));
      } else if (!isInterruption(error)) {
        showError(new UserFacingError(`No ${noun} was captured. Try again.`));
      }
    }
    return null;
  };
  return reportCapture;
}
