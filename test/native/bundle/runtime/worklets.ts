// react-native-worklets' C++ side. The UI runtime is a second global object in the same engine. As
// on the phone, a worklet runs there from its source text, on a copy of the values that it captures.
import { createStub } from './create-stub';

type Callback = (...values: unknown[]) => unknown;
type RuntimeGlobal = Record<string, Callback>;
type Serializable = object;

/** Functions that worklets call without naming the global object. */
const UI_FUNCTION_NAMES = [
  ...['requestAnimationFrame', 'requestAnimationFrameFinalizer', 'cancelAnimationFrame'],
  ...[
    'queueMicrotask',
    'setImmediate',
    'setTimeout',
    'clearTimeout',
    'setInterval',
    'clearInterval',
  ],
];

const mainGlobal = globalThis as unknown as RuntimeGlobal;
const uiGlobal: RuntimeGlobal = {};
const unpackers = new WeakMap<Serializable, (runtime: RuntimeGlobal) => unknown>();
const synchronizedValues = new WeakMap<Serializable, { current: Serializable }>();

const unpackValue = (serializable: Serializable, runtime: RuntimeGlobal) =>
  unpackers.get(serializable)!(runtime);
const unpackList = (list: Serializable[], runtime: RuntimeGlobal) =>
  list.map((element) => unpackValue(element, runtime));
const unpackObject = (fields: object, runtime: RuntimeGlobal) =>
  Object.fromEntries(
    Object.entries(fields).map(([key, value]) => [key, unpackValue(value, runtime)]),
  );

/** A retained value is unpacked once for each runtime. */
function createSerializable(unpack: (runtime: RuntimeGlobal) => unknown, isRetained = false) {
  const serializable = { __serializableRef: true };
  const valuesByRuntime = isRetained ? new Map<RuntimeGlobal, unknown>() : null;
  unpackers.set(serializable, (runtime) => {
    const value = valuesByRuntime?.get(runtime) ?? unpack(runtime);
    valuesByRuntime?.set(runtime, value);
    return value;
  });
  return serializable;
}

/** Makes `alias`, which belongs to another runtime, serialize as `serializable`. */
function addAlias(alias: unknown, serializable: Serializable) {
  unpackers.set(alias as object, unpackers.get(serializable)!);
  synchronizedValues.set(alias as object, synchronizedValues.get(serializable)!);
  return alias;
}

function evaluateOnUi(source: string): Callback {
  const evaluateSource = new Function(
    ...['global', 'globalThis', '_WORKLET', ...UI_FUNCTION_NAMES],
    `return (${source}\n)`,
  );
  const functions = UI_FUNCTION_NAMES.map(
    (name): Callback =>
      (...values) =>
        uiGlobal[name]!(...values),
  );
  return evaluateSource(uiGlobal, uiGlobal, true, ...functions);
}

const runOnUi = (worklet: Serializable) => (unpackValue(worklet, uiGlobal) as Callback)();
const runOnUiSync = (worklet: Serializable) => unpackValue(runOnUi(worklet) as object, mainGlobal);

function scheduleOnUi(task: () => void) {
  setTimeout(() => {
    task();
    uiGlobal.__callMicrotasks!();
  });
}

const wrapValue = (value?: unknown) => createSerializable(() => value);
const wrapList = (list: Serializable[], isRetained?: boolean) =>
  createSerializable((runtime) => unpackList(list, runtime), isRetained);
const wrapObject = (fields: object, isRetained?: boolean) =>
  createSerializable((runtime) => unpackObject(fields, runtime), isRetained);
const wrapWorklet = (fields: object) =>
  createSerializable((runtime) => runtime.__valueUnpacker!(unpackObject(fields, runtime)), true);

const serializers = {
  createSerializableString: wrapValue,
  createSerializableNumber: wrapValue,
  createSerializableBoolean: wrapValue,
  createSerializableHostObject: wrapValue,
  createSerializableUndefined: wrapValue,
  createSerializableNull: () => wrapValue(null),
  createSerializableRegExp: (pattern: string, flags: string) =>
    wrapValue(new RegExp(pattern, flags)),
  createSerializableArray: wrapList,
  createSerializableObject: wrapObject,
  createSerializableWorklet: wrapWorklet,
  createSerializableInitializer: wrapWorklet,
  createSerializableSynchronizable: (synchronizable: Serializable) => synchronizable,
  createSerializableLEGACY: (fields: object) =>
    '__workletHash' in fields ? wrapWorklet(fields) : wrapObject(fields),
  createSerializableSet: (values: Serializable[]) =>
    createSerializable((runtime) => new Set(unpackList(values, runtime))),
  createSerializableMap: (keys: Serializable[], values: Serializable[]) =>
    createSerializable(
      (runtime) =>
        new Map(
          unpackList(keys, runtime).map((key, index) => [
            key,
            unpackValue(values[index]!, runtime),
          ]),
        ),
    ),
  createSerializableNonWorkletFunction(callback: Callback) {
    const serializable: Serializable = createSerializable(
      (runtime) =>
        runtime === mainGlobal
          ? callback
          : addAlias(runtime.__remoteFunctionUnpacker!(callback.name), serializable),
      true,
    );
    return serializable;
  },
};

const workletsModuleProxy = createStub({
  ...serializers,
  /** Receives the source, location and source map of each. */
  loadUnpackers(...values: string[]) {
    for (let index = 0; index < values.length; index += 3) evaluateOnUi(values[index]!)();
  },
  createShareable(
    _runtimeId: number,
    initial: Serializable,
    _isEager: boolean,
    decorator: Serializable,
  ) {
    const guest: Serializable = createSerializable(
      (runtime) =>
        runtime === mainGlobal
          ? guest
          : runtime.__shareableHostUnpacker!(...unpackList([initial, decorator], runtime)),
      true,
    );
    return guest;
  },
  createSynchronizable(initial: Serializable) {
    const synchronizable: Serializable = createSerializable((runtime) =>
      runtime.__synchronizableUnpacker!(addAlias({}, synchronizable)),
    );
    synchronizedValues.set(synchronizable, { current: initial });
    return synchronizable;
  },
  synchronizableGetBlocking: (synchronizable: Serializable) =>
    unpackValue(synchronizedValues.get(synchronizable)!.current, mainGlobal),
  synchronizableSetBlocking(synchronizable: Serializable, value: Serializable) {
    synchronizedValues.get(synchronizable)!.current = value;
  },
  runOnUISync: runOnUiSync,
  runOnRuntimeSyncWithId: (_runtimeId: number, worklet: Serializable) => runOnUiSync(worklet),
  scheduleOnUI: (worklets: Serializable) =>
    scheduleOnUi(() => (unpackValue(worklets, uiGlobal) as Callback[]).forEach((job) => job())),
  scheduleOnRuntimeWithId: (_runtimeId: number, worklet: Serializable) =>
    scheduleOnUi(() => runOnUi(worklet)),
  scheduleOnRN(remoteFunction: Serializable, values = wrapList([])) {
    const callback = unpackValue(remoteFunction, mainGlobal) as Callback;
    setTimeout(() => callback(...(unpackValue(values, mainGlobal) as unknown[])));
  },
});

Object.assign(
  uiGlobal,
  Object.fromEntries(
    Object.entries(serializers).map(([name, serializer]) => [`_${name}`, serializer]),
  ),
  {
    __RUNTIME_KIND: 2,
    __RUNTIME_NAME: 'UI',
    _WORKLET: true,
    __workletsModuleProxy: workletsModuleProxy,
    __nativeRequestAnimationFrame: (callback: Callback) => requestAnimationFrame(callback),
    evalWithSourceUrl: evaluateOnUi,
    // Reanimated's. Animated props are computed, and not applied to views.
    _getAnimationTimestamp: Date.now,
    _updateProps() {},
    _maybeFlushUIUpdatesQueue() {},
    _dispatchCommand() {},
  },
);

export const workletsModule = createStub({
  installTurboModule: () =>
    Object.assign(globalThis, { __workletsModuleProxy: workletsModuleProxy }),
});
