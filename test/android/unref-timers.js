// Unmounting the app locks it, and `clearImageCache` then starts a 1 s timer. Jest kills a worker
// that is still alive 500 ms after its last test, so the app's timers must not keep it alive.
globalThis.setTimeout = new Proxy(setTimeout, {
  apply: (...callArguments) => Reflect.apply(...callArguments).unref(),
});
