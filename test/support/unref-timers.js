// Jest kills a worker that is still alive 500 ms after its last test. The app's timers can last
// longer: an import that a test has "killed" keeps its 5 s batch timer, and unmounting the app
// starts the 1 s timer of `clearImageCache`.
globalThis.setTimeout = new Proxy(setTimeout, {
  apply: (...callArguments) => Reflect.apply(...callArguments).unref(),
});
