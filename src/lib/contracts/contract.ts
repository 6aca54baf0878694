/** Cases by title. They use no test framework, because the app's self-test runs them too. */
export type Contract<Port> = Readonly<Record<string, (port: Port) => void | Promise<void>>>;

class AssertionError extends Error {
  override readonly name = 'AssertionError';
  readonly code = 'wrongResult';
}

function formatValue(value: unknown): string {
  if (value instanceof Uint8Array) return `${value.length} bytes`;
  return JSON.stringify(value) ?? 'undefined';
}

/** Compares byte arrays and JSON values. */
export function assertEqual(actual: unknown, expected: unknown, label = 'value'): void {
  const actualText = formatValue(actual);
  const expectedText = formatValue(expected);
  if (actualText !== expectedText) {
    throw new AssertionError(
      `${label}: expected ${expectedText.slice(0, 200)}, actual ${actualText.slice(0, 200)}`,
    );
  }
  if (!(actual instanceof Uint8Array && expected instanceof Uint8Array)) return;
  for (let index = 0; index < actual.length; index++) {
    if (actual[index] !== expected[index]) {
      assertEqual(actual[index], expected[index], `${label}, byte ${index}`);
    }
  }
}

/** Returns the error. */
export async function assertThrows(operation: () => unknown, label: string): Promise<unknown> {
  try {
    await operation();
  } catch (error) {
    return error;
  }
  throw new AssertionError(`${label}: expected an error`);
}
