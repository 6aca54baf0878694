// Runs in the host before the release bundle, in place of React Native's C++ and Java.
import './engine';
import './base64-globals';
import './expo-modules';

import { listVisibleViews, replaceText, tapView } from './accessibility';
import { nativeFabricUIManager, ROOT_TAG, setUpdateListener } from './fabric';
import { handleViewUpdate } from './native-views';
import { nodeServices, runNextTask } from './node-client';
import { turboModules } from './turbo-modules';

type CallableModule = Record<string, (...values: unknown[]) => void>;

const moduleFactories = new Map<string, () => CallableModule>();

function callModule(moduleName: string, methodName: string, ...values: unknown[]) {
  moduleFactories.get(moduleName)!()[methodName]!(...values);
}

const commands = {
  listVisibleViews,
  tapView,
  replaceText,
  emitDeviceEvent: (eventName: string, payload?: object) =>
    callModule('RCTDeviceEventEmitter', 'emit', eventName, payload),
};

export type AppCommands = typeof commands;

Object.assign(globalThis, {
  RN$Bridgeless: true,
  RN$LegacyInterop_UIManager_getConstants: () => ({}),
  RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
  RN$registerCallableModule: moduleFactories.set.bind(moduleFactories),
  __nativeComponentRegistry__hasComponent: () => true,
  nativeFabricUIManager,
  nativeModuleProxy: turboModules,
  nativeLoggingHook(message: string, level: number) {
    // Warnings and errors.
    if (level >= 2) nodeServices.reportError(message);
  },
  runNextTask,
});

setUpdateListener(handleViewUpdate);
nodeServices.setCommandHandler((name, values, onResult) =>
  onResult(Reflect.apply(commands[name], null, values)),
);
setTimeout(() =>
  callModule('AppRegistry', 'runApplication', 'main', { rootTag: ROOT_TAG, fabric: true }),
);
