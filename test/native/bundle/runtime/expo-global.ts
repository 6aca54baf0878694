// `globalThis.expo`, which expo-modules-core installs on the phone.
import { installExpoGlobalPolyfill } from 'expo-modules-core/src/polyfill/dangerous-internal';

const VIEW_PROP_NAMES = ['source', 'cachePolicy', 'player'];
const VIEW_EVENT_NAMES = ['Load', 'Display', 'Error'];

installExpoGlobalPolyfill();
globalThis.expo.getViewConfig = () => ({
  validAttributes: Object.fromEntries(VIEW_PROP_NAMES.map((name) => [name, true])),
  directEventTypes: Object.fromEntries(
    VIEW_EVENT_NAMES.map((name) => [`top${name}`, { registrationName: `on${name}` }]),
  ),
});
