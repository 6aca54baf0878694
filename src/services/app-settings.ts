import type { Platform } from '../ports/platform';
import type { Unsubscribe } from '../ports/unsubscribe';

/** Opens the app's page in the system's Settings, and resolves when the user returns. */
export function visitAppSettings({
  appLifecycle,
  device,
}: Pick<Platform, 'appLifecycle' | 'device'>): Promise<void> {
  let unsubscribe: Unsubscribe | undefined;
  return new Promise<void>((resolve, reject) => {
    unsubscribe = appLifecycle.subscribe((event) => event === 'foreground' && resolve());
    device.openAppSettings().catch(reject);
  }).finally(() => unsubscribe?.());
}
