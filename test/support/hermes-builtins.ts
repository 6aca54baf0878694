/** Deletes what V8 or JavaScriptCore has, and the app's Hermes (250829098.0.17) lacks. */
export function removeNonHermesBuiltins(): void {
  const { getPrototypeOf } = Object;
  const missingNamesByOwner = new Map<object, string>([
    [
      globalThis,
      'Atomics FinalizationRegistry Float16Array Iterator SharedArrayBuffer WebAssembly',
    ],
    [Array, 'fromAsync'],
    [Array.prototype, 'toSorted'],
    [
      ArrayBuffer.prototype,
      'detached maxByteLength resizable resize transfer transferToFixedLength',
    ],
    [DataView.prototype, 'getFloat16 setFloat16'],
    [
      Intl,
      'DisplayNames DurationFormat ListFormat Locale PluralRules RelativeTimeFormat Segmenter supportedValuesOf',
    ],
    [Intl.DateTimeFormat.prototype, 'formatRange formatRangeToParts'],
    [Intl.NumberFormat.prototype, 'formatRange formatRangeToParts'],
    [JSON, 'isRawJSON rawJSON'],
    [Map, 'groupBy'],
    [Map.prototype, 'getOrInsert getOrInsertComputed'],
    [Math, 'f16round sumPrecise'],
    [Object, 'groupBy'],
    [RegExp, 'escape'],
    [Uint8Array, 'fromBase64 fromHex'],
    [Uint8Array.prototype, 'setFromBase64 setFromHex toBase64 toHex'],
    [WeakMap.prototype, 'getOrInsert getOrInsertComputed'],
    [getPrototypeOf(Uint8Array.prototype), 'toReversed toSorted with'],
    [
      getPrototypeOf(getPrototypeOf([].values())),
      'drop every filter find flatMap forEach map reduce some take toArray',
    ],
  ]);
  for (const [owner, names] of missingNamesByOwner) {
    for (const name of names.split(' ')) {
      if (!Reflect.deleteProperty(owner, name)) throw new Error(`${name} is not configurable`);
    }
  }
}
