import {
  KEY_BYTES,
  STREAM_HEADER_BYTES,
  STREAM_OVERHEAD_BYTES,
  STREAM_STATE_BYTES,
  TAG_FINAL,
  TAG_MESSAGE,
  type SodiumApi,
} from '../../ports/sodium-api';
import { assertEqual, type Contract } from './contract';

export const allocateBytes = (length: number): Uint8Array => new Uint8Array(length);

export const createSequence = (length: number, firstValue = 0): Uint8Array =>
  allocateBytes(length).map((_, index) => firstValue + index);

export const encodeAscii = (text: string): Uint8Array =>
  Uint8Array.from(text, (character) => character.charCodeAt(0));

export const flipBit = (bytes: Uint8Array, byteIndex: number): Uint8Array =>
  bytes.map((value, index) => (index === byteIndex ? value ^ 1 : value));

interface EncryptedStream {
  readonly header: Uint8Array;
  readonly chunks: Uint8Array[];
  /** `nonces[n]` is the seek table's entry for chunk n. */
  readonly nonces: Uint8Array[];
  readonly createPullState: () => Uint8Array;
}

export function encryptStream(
  sodium: SodiumApi,
  messages: Uint8Array[],
  additionalData: Uint8Array | null = null,
): EncryptedStream {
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
  const createPullState = (): Uint8Array => {
    const pullState = allocateBytes(STREAM_STATE_BYTES);
    sodium.initPull(pullState, header, key);
    return pullState;
  };
  return { header, chunks, nonces, createPullState };
}

const GUARD_VALUE = 0xa5;

/** Passes each array as an unaligned view of a larger buffer, whose other bytes must not change. */
function wrapWithOffsetViews(sodium: SodiumApi): SodiumApi {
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
      const copyBack = (): void => copyBackSteps.forEach((runStep) => runStep());
      const result = method(...views);
      if (result instanceof Promise) return result.then(copyBack);
      copyBack();
      return result;
    };
  const methods = Object.entries(sodium) as [string, (...values: unknown[]) => unknown][];
  const entries = methods.map(([name, method]) => [name, wrapMethod(name, method)]);
  return Object.fromEntries(entries) as SodiumApi;
}

/** Each case runs on whole arrays and again on views with a non-zero `byteOffset`. */
export function addOffsetViews(cases: Contract<SodiumApi>): Contract<SodiumApi> {
  return Object.fromEntries(
    Object.entries(cases).map(([title, runCase]) => [
      title,
      async (sodium: SodiumApi) => {
        await runCase(sodium);
        await runCase(wrapWithOffsetViews(sodium));
      },
    ]),
  );
}
