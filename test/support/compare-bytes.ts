// Jest compares byte arrays element by element, which takes seconds per MiB. Unequal arrays still
// get its comparison.
expect.addEqualityTesters([
  (actual, expected) =>
    (actual instanceof Uint8Array &&
      actual.constructor === expected?.constructor &&
      Buffer.compare(actual, expected) === 0) ||
    undefined,
]);
