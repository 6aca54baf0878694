// First, because libraries construct decoders while they load.
import './src/platform/polyfills';
import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';
import { App } from './src/App';
import { createAndroidPlatform } from './src/platform/create-android-platform';

const platform = createAndroidPlatform();

function AndroidApp(): ReactElement {
  return createElement(App, { platform });
}

registerRootComponent(AndroidApp);
