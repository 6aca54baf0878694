import { visitAppSettings } from '../../services/app-settings';
import type { FlowHost } from '../backup/flow-host';
import { t } from '../../messages/translate';

/** Explains the permission and asks for it, through Settings if Android no longer asks. */
export async function requestLocationAccess(host: FlowHost): Promise<void> {
  const { device } = host.platform;
  if (await device.hasPermission('mediaLocation')) return;
  if (!device.isPermissionBlocked('mediaLocation')) {
    const isAccepted = await host.sheets.confirmAction({
      title: t('importing.locations.requestTitle'),
      message: t('importing.locations.requestMessage'),
      icon: 'map-pin',
      confirmLabel: t('common.continue'),
      cancelLabel: t('common.notNow'),
    });
    if (!isAccepted) return;
  }
  // A prompt that was dismissed also counts as blocked, and a blocked request shows nothing.
  await host.runSystemUi(() => device.requestPermission('mediaLocation'));
  if (!device.isPermissionBlocked('mediaLocation')) return;
  const isConfirmed = await host.sheets.confirmAction({
    title: t('importing.locations.settingsTitle'),
    message: t('importing.locations.settingsMessage'),
    icon: 'settings',
    confirmLabel: t('importing.locations.openSettings'),
    cancelLabel: t('common.notNow'),
  });
  if (isConfirmed) await host.runSystemUi(() => visitAppSettings(host.platform));
}
