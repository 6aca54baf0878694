// The native modules of React Native and of the libraries that are not Expo's.
import { createStub, createStubs } from './create-stub';
import { nativeDom } from './fabric';
import { WINDOW_SIZE } from './layout';
import { nodeServices } from './node-client';
import { workletsModule } from './worklets';

const DISPLAY_METRICS = { ...WINDOW_SIZE, scale: 2, fontScale: 1 };

const createModule = (constants: object, functions = {}) =>
  createStub({ getConstants: () => constants, ...functions });

function installGlobals(globals: object) {
  Object.assign(globalThis, globals);
  return true;
}

export const turboModules = {
  ...createStubs([
    'DeviceEventManager',
    'ImageLoader',
    'KeyboardObserver',
    'NativeReactNativeFeatureFlagsCxx',
    'RNGestureHandlerModule',
    'RNSModule',
    'SoundManager',
  ]),
  ...nodeServices.turboModules,
  AccessibilityInfo: createStub({
    isReduceMotionEnabled: (callback: (isEnabled: boolean) => void) => callback(false),
    isTouchExplorationEnabled: (callback: (isEnabled: boolean) => void) => callback(false),
  }),
  Appearance: createStub({ getColorScheme: () => 'light' }),
  AppState: createModule({ initialAppState: 'active' }),
  DeviceInfo: createModule({ Dimensions: { window: DISPLAY_METRICS, screen: DISPLAY_METRICS } }),
  ExceptionsManager: createStub({
    reportException: ({
      message,
      extraData,
    }: {
      message: string;
      extraData: { rawStack?: string };
    }) => nodeServices.reportError(`${message}\n${extraData.rawStack}`),
  }),
  I18nManager: createModule({ isRTL: false, localeIdentifier: 'en_GB' }),
  IntentAndroid: createStub({ getInitialURL: async () => null }),
  NativeAnimatedModule: createStub({
    startAnimatingNode: (
      _id: number,
      _tag: number,
      _config: object,
      onEnd: (result: object) => void,
    ) => setTimeout(onEnd, 0, { finished: true }),
  }),
  NativeDOMCxx: nativeDom,
  NativeIdleCallbacksCxx: {
    requestIdleCallback: (callback: () => void) =>
      setTimeout(callback, 0, { didTimeout: false, timeRemaining: () => 50 }),
    cancelIdleCallback: (timerId: number) => clearTimeout(timerId),
  },
  NativeMicrotasksCxx: {
    queueMicrotask: (task: () => void) =>
      void Promise.resolve()
        .then(task)
        .catch((error: Error) => nodeServices.reportError(`${error}\n${error.stack}`)),
  },
  PlatformConstants: createModule({
    Version: 35,
    Release: '15',
    Model: 'Test phone',
    reactNativeVersion: { major: 0, minor: 86, patch: 0 },
    uiMode: 'normal',
  }),
  SourceCode: createModule({ scriptURL: 'assets://index.android.bundle' }),
  StatusBarManager: createModule({ HEIGHT: 24, DEFAULT_BACKGROUND_COLOR: 0 }),

  // main.cpp has installed the binding.
  Libsodium: { install: () => true },
  ReactNativeBlobUtil: createModule(
    {},
    { unlink: (_path: string, callback: () => void) => callback() },
  ),
  ReanimatedModule: {
    installTurboModule: () =>
      installGlobals({ __reanimatedModuleProxy: createStub({ getSettledUpdates: () => [] }) }),
  },
  RNCSafeAreaContext: createModule({}),
  RNSkiaModule: {
    install: () => installGlobals({ SkiaApi: nodeServices.getSkia(), SkiaViewApi: createStub() }),
  },
  WorkletsModule: workletsModule,
};
