import { SystemDialog } from '../components/SystemDialog';
import { updateDevice } from '../device/device-state';
import { showSystemDialog } from '../device/system-ui';

export async function showAppSettings(): Promise<void> {
  const isAllowed = await showSystemDialog<boolean>((onResult) => (
    <SystemDialog
      title="App permissions"
      confirmLabel="Allow all"
      onConfirm={() => onResult(true)}
      onCancel={() => onResult(false)}
    >
      <p>Allow Keepstick to use the camera, the microphone and photo locations?</p>
    </SystemDialog>
  ));
  if (isAllowed) updateDevice({ deniedPermissions: [] });
}
