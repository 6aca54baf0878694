import { visitAppSettings } from '../../services/app-settings';
import type { FlowHost } from '../backup/flow-host';

/** Explains the permission and asks for it, through Settings if Android no longer asks. */
export async function requestLocationAccess(host: FlowHost): Promise<void> {
  const { device } = host.platform;
  if (await device.hasPermission('mediaLocation')) return;
  if (!device.isPermissionBlocked('mediaLocation')) {
    const isAccepted = await host.sheets.confirmAction({
      title: 'Keep photo locations?',
      message:
        'Android removes the location from imported photos and videos unless you allow access to them. Keepstick still reads only the files that you choose.',
      icon: 'map-pin',
      confirmLabel: 'Continue',
      cancelLabel: 'Not now',
    });
    if (!isAccepted) return;
  }
  // A prompt that was dismissed also counts as blocked, and a blocked request shows nothing.
  await host.runSystemUi(() => device.requestPermission('mediaLocation'));
  if (!device.isPermissionBlocked('mediaLocation')) return;
  const isConfirmed = await host.sheets.confirmAction({
    title: 'Allow access in Settings?',
    message:
      'Android removes the location from imported photos and videos, and no longer asks about it. Under Permissions, allow Photos and videos (Files and media on older phones).',
    icon: 'settings',
    confirmLabel: 'Open Settings',
    cancelLabel: 'Not now',
  });
  if (isConfirmed) await host.runSystemUi(() => visitAppSettings(host.platform));
}
