import {
  KEY_BYTES,
  STREAM_HEADER_BYTES,
  STREAM_OVERHEAD_BYTES,
  STREAM_STATE_BYTES,
  TAG_FINAL,
  TAG_MESSAGE,
  type SodiumApi,
} from '../../src/ports/sodium-api';

export type SodiumContract = Record<string, (sodium: SodiumApi) => Promise<void>>;

export const allocateBytes = (length: number) => new Uint8Array(length);

export const createSequence = (length: number, firstValue = 0) =>
  allocateBytes(length).map((_, index) => firstValue + index);

export const encodeAscii = (text: string) =>
  Uint8Array.from(text, (character) => character.charCodeAt(0));

export const flipBit = (bytes: Uint8Array, byteIndex: number) =>
  bytes.map((value, index) => (index === byteIndex ? value ^ 1 : value));

const formatValue = (value: unknown) =>
  JSON.stringify(ArrayBuffer.isView(value) ? `bytes ${value.toString()}` : value) ?? 'undefined';

/** Compares byte arrays and JSON values. The JSI host has neither Jest nor node:assert. */
export function assertEqual(actual: unknown, expected: unknown, label = 'value') {
  const actualText = formatValue(actual);
  const expectedText = formatValue(expected);
  if (actualText !== expectedText) {
    throw new Error(
      `${label}: expected ${expectedText.slice(0, 200)}, actual ${actualText.slice(0, 200)}`,
    );
  }
}

export async function assertThrows(operation: () => unknown, label: string) {
  try {
    await operation();
  } catch (error) {
    return error;
  }
  throw new Error(`${label}: expected an error`);
}

/** `nonces[n]` is the seek table's entry for chunk n. */
export function encryptStream(
  sodium: SodiumApi,
  messages: Uint8Array[],
  additionalData: Uint8Array | null = null,
) {
  const key = createSequence(KEY_BYTES);
  const header = allocateBytes(STREAM_HEADER_BYTES);
  const state = allocateBytes(STREAM_STATE_BYTES);
  const nonces: Uint8Array[] = [];
  sodium.initPush(state, header, key);
  const chunks = messages.map((message, chunkIndex) => {
    const chunk = allocateBytes(message.length + STREAM_OVERHEAD_BYTES);
    const tag = chunkIndex === messages.length - 1 ? TAG_FINAL : TAG_MESSAGE;
    nonces.push(state.slice(36, 44));
    sodium.pushChunk(state, chunk, message, additionalData, tag);
    return chunk;
  });
  const createPullState = () => {
    const pullState = allocateBytes(STREAM_STATE_BYTES);
    sodium.initPull(pullState, header, key);
    return pullState;
  };
  return { header, chunks, nonces, createPullState };
}

const GUARD_VALUE = 0xa5;

/** Passes each array as an unaligned view of a larger buffer, whose other bytes must not change. */
export function wrapWithOffsetViews(sodium: SodiumApi): SodiumApi {
  const wrapMethod =
    (methodName: string, method: (...values: unknown[]) => unknown) =>
    (...values: unknown[]) => {
      const copyBackSteps: (() => void)[] = [];
      const views = values.map((value, argumentIndex) => {
        if (!(value instanceof Uint8Array)) return value;
        const guard = allocateBytes(2 * argumentIndex + 1).fill(GUARD_VALUE);
        const buffer = allocateBytes(value.length + 2 * guard.length).fill(GUARD_VALUE);
        const view = buffer.subarray(guard.length, -guard.length);
        view.set(value);
        copyBackSteps.push(() => {
          const label = `${methodName} argument ${argumentIndex}`;
          assertEqual(buffer.subarray(0, guard.length), guard, `bytes before ${label}`);
          assertEqual(buffer.subarray(-guard.length), guard, `bytes after ${label}`);
          value.set(view);
        });
        return view;
      });
      const copyBack = () => copyBackSteps.forEach((runStep) => runStep());
      const result = method(...views);
      if (result instanceof Promise) return result.then(copyBack);
      copyBack();
      return result;
    };
  const entries = Object.entries(sodium).map(([name, method]) => [name, wrapMethod(name, method)]);
  return Object.fromEntries(entries);
}
