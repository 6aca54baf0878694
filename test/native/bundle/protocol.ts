// The host process sends one request per line of JSON, and blocks until Node has sent its reply.
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';

export type AnyFunction = (...values: never[]) => unknown;

export type HostRequest =
  | { readonly type: 'call'; readonly functionId: number; readonly values: unknown[] }
  /** Waits for tasks. A negative `timeoutMs` means no limit. */
  | { readonly type: 'poll'; readonly timeoutMs: number };

export interface CallResult {
  readonly value?: unknown;
  readonly error?: unknown;
  /** Present if the function returned a promise, which a later task settles. */
  readonly promiseId?: number;
  /** The `Uint8Array` arguments after a synchronous call, which can write to them. */
  readonly buffers?: Uint8Array[];
}

export type HostTask = CallResult | { readonly functionId: number; readonly values: unknown[] };

/** The ID of the function that returns Node's side of the native modules. */
export const CONNECT_FUNCTION_ID = 0;

type EncodedValue = string | number | boolean | null | [type: string, ...fields: never[]];

const mapValues = <Value>(object: object, convertValue: (value: never) => Value) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, convertValue(value as never)]),
  );

function bindMethods(instance: object) {
  const methods: Record<string, AnyFunction> = {};
  for (let owner = instance; owner !== Object.prototype; owner = Object.getPrototypeOf(owner)) {
    for (const [name, { value }] of Object.entries(Object.getOwnPropertyDescriptors(owner))) {
      if (typeof value === 'function' && name !== 'constructor')
        methods[name] ??= value.bind(instance);
    }
  }
  return methods;
}

/** Copies data, and passes functions and class instances by reference. One for each process. */
export class MessageCodec {
  /** The functions and instances that the other process can refer to, by ID. */
  readonly localValues: unknown[] = [];
  private readonly remoteIds = new WeakMap<object, number>();

  constructor(private readonly callRemote: (functionId: number, values: unknown[]) => unknown) {}

  encodeMessage(message: unknown): string {
    return JSON.stringify(this.encodeValue(message));
  }

  decodeMessage<Message>(line: string): Message {
    return this.decodeValue(JSON.parse(line)) as Message;
  }

  private readonly encodeValue = (value: unknown): unknown => {
    if (value === undefined) return ['undefined'];
    if (typeof value === 'number' && !Number.isFinite(value)) return ['number', String(value)];
    if (typeof value === 'function') return ['function', this.localValues.push(value) - 1];
    if (typeof value !== 'object' || value === null) return value;
    if (this.remoteIds.has(value)) return ['reference', this.remoteIds.get(value)];
    if (Array.isArray(value)) return ['array', value.map(this.encodeValue)];
    if (value instanceof Uint8Array) return ['bytes', toBase64(value)];
    if (value instanceof Error) return ['error', value.message, Reflect.get(value, 'code')];
    if (Object.getPrototypeOf(value) === Object.prototype) {
      return ['object', mapValues(value, this.encodeValue)];
    }
    return ['instance', this.encodeValue(bindMethods(value)), this.localValues.push(value) - 1];
  };

  private readonly decodeValue = (encodedValue: EncodedValue): unknown => {
    if (!Array.isArray(encodedValue)) return encodedValue;
    const [type, content, detail] = encodedValue as [string, never, never];
    switch (type) {
      case 'number':
        return Number(content);
      case 'function':
        return (...values: unknown[]) => this.callRemote(content, values);
      case 'reference':
        return this.localValues[content];
      case 'array':
        return (content as EncodedValue[]).map(this.decodeValue);
      case 'bytes':
        return fromBase64(content);
      case 'error':
        return Object.assign(new Error(content), detail ? { code: detail } : {});
      case 'object':
        return mapValues(content, this.decodeValue);
      case 'instance': {
        const methods = this.decodeValue(content) as object;
        this.remoteIds.set(methods, detail);
        return methods;
      }
    }
  };
}
