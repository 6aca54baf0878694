import '@expo/metro-runtime';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';
import type { ComponentType } from 'react';
import './components/system.css';

/** A window smaller than this is treated as the phone's screen. */
const PANEL_MEDIA_QUERY = '(min-width: 720px) and (min-height: 500px)';

async function loadRootComponent(): Promise<ComponentType> {
  if (window.parent === window && matchMedia(PANEL_MEDIA_QUERY).matches) {
    return (await import('./panel/Workbench')).Workbench;
  }
  // Skia's modules read CanvasKit as they are evaluated, so the app is imported afterwards.
  await LoadSkiaWeb({ locateFile: (fileName: string) => `/vendor/${fileName}` });
  return (await import('./load-app')).loadApp();
}

void loadRootComponent().then(registerRootComponent);
