import type { ComponentType } from 'react';
import { App } from '../src/App';
import { createBrowserPlatform } from './create-browser-platform';
import { createDeviceControls } from './device/device-controls';
import { stopOtherInstances } from './device/single-instance';

export async function loadApp(): Promise<ComponentType> {
  await stopOtherInstances();
  const platform = await createBrowserPlatform();
  window.deviceControls = createDeviceControls(platform);
  await window.prepareDevice?.();
  if (window.frameElement) {
    document.documentElement.classList.add('framed');
    window.frameElement.dispatchEvent(new Event('appstart'));
  }
  return () => <App platform={platform} />;
}
