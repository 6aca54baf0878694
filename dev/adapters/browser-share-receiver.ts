import type { ShareReceiver, SourceFile } from '../../src/ports/source-files';
import { updateDevice } from '../device/device-state';
import { addOriginals, takeLaunchShare } from '../device/phone-gallery';

const pendingShares: SourceFile[][] = [];
let activeListener: ((files: SourceFile[]) => void) | null = null;

function deliverShare(files: readonly File[]): void {
  // A share grants read access only.
  if (files.length > 0) pendingShares.push(addOriginals(files, false));
  if (activeListener) for (const share of pendingShares.splice(0)) activeListener(share);
}

/** Sends `files` from another app's Share menu, which brings the app to the foreground. */
export function shareFiles(files: readonly File[]): void {
  updateDevice({ isInBackground: false });
  deliverShare(files);
}

export function createBrowserShareReceiver(): ShareReceiver {
  return {
    subscribe(listener) {
      activeListener = listener;
      queueMicrotask(() => deliverShare(takeLaunchShare()));
      return () => {
        if (activeListener === listener) activeListener = null;
      };
    },
  };
}
