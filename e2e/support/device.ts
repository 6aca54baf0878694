import type { Page } from '@playwright/test';
import type { DeviceControls } from '../../dev/device/device-controls';

/** These take functions or `File`s, which cannot be sent to the page; see `files.ts`. */
type RemoteControls = Omit<DeviceControls, 'subscribeToDevice' | 'shareFiles' | 'saveLaunchShare'>;

export type Device = {
  readonly [Name in keyof RemoteControls]: (
    ...parameters: Parameters<RemoteControls[Name]>
  ) => Promise<Awaited<ReturnType<RemoteControls[Name]>>>;
};

/** The page's `deviceControls`, callable from Node. */
export function connectDevice(page: Page): Device {
  return new Proxy({} as Device, {
    get(_target, name) {
      if (name === 'then' || typeof name === 'symbol') return undefined;
      return (...parameters: unknown[]) =>
        page.evaluate(
          (call) => Reflect.get(window.deviceControls!, call.name)(...call.parameters),
          { name, parameters },
        );
    },
  });
}
