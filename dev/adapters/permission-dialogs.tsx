import { SystemDialog } from '../components/SystemDialog';
import { setPermissionDenied, updateDevice } from '../device/device-state';
import { showSystemDialog } from '../device/system-ui';

function promptUser(title: string, question: string, confirmLabel: string): Promise<boolean> {
  return showSystemDialog<boolean>((onResult) => (
    <SystemDialog
      title={title}
      confirmLabel={confirmLabel}
      onConfirm={() => onResult(true)}
      onCancel={() => onResult(false)}
    >
      <p>{question}</p>
    </SystemDialog>
  ));
}

export async function showAppSettings(): Promise<void> {
  const question = 'Allow Keepstick to use the camera, the microphone and photo locations?';
  if (await promptUser('App permissions', question, 'Allow all'))
    updateDevice({ deniedPermissions: [] });
}

/** As on Android, the prompt for `mediaLocation` does not mention locations. */
export async function showMediaPrompt(): Promise<void> {
  const question = 'Allow Keepstick to access photos and videos on this device?';
  if (await promptUser('Photos and videos', question, 'Allow'))
    setPermissionDenied('mediaLocation', false);
}
