// What pdf.js calls while it reads text, and Hermes or Node 20 lacks. Its legacy build is no
// alternative: that replaces JSON.stringify and Array.prototype.push with slow versions.

function defineMissingMethod(
  target: object,
  name: string,
  method: (...args: never[]) => unknown,
): void {
  if (name in target) return;
  Object.defineProperty(target, name, { value: method, configurable: true, writable: true });
}

function getOrInsertComputed<Key, Value>(
  this: Map<Key, Value>,
  key: Key,
  computeValue: (key: Key) => Value,
): Value | undefined {
  if (!this.has(key)) this.set(key, computeValue(key));
  return this.get(key);
}

export function installPdfPolyfills(): void {
  defineMissingMethod(Map.prototype, 'getOrInsertComputed', getOrInsertComputed);
  defineMissingMethod(WeakMap.prototype, 'getOrInsertComputed', getOrInsertComputed);
  defineMissingMethod(Promise, 'withResolvers', () => {
    let resolvers = {};
    const promise = new Promise((resolve, reject) => (resolvers = { resolve, reject }));
    return { promise, ...resolvers };
  });
  defineMissingMethod(
    Promise,
    'try',
    (callback: (...args: unknown[]) => unknown, ...args: unknown[]) =>
      new Promise((resolve) => resolve(callback(...args))),
  );
  defineMissingMethod(Math, 'sumPrecise', (values: Iterable<number>) =>
    [...values].reduce((sum, value) => sum + value, 0),
  );
  defineMissingMethod(Uint8Array.prototype, 'toHex', function (this: Uint8Array) {
    return Array.from(this, (byte) => byte.toString(16).padStart(2, '0')).join('');
  });
}
