import wrappers from 'libsodium-wrappers-sumo';

/** The Emscripten module. Its C functions are properties named `_<function>`. */
interface WasmModule {
  readonly HEAPU8: Uint8Array;
  readonly [functionName: `_${string}`]: (...values: number[]) => number;
  _malloc(byteLength: number): number;
  _free(address: number): number;
}

/** A number, a null pointer, a read-only array, or an array that is copied back after the call. */
type WasmArgument = number | null | Uint8Array | { readonly output: Uint8Array };

export type WasmCall = (functionName: string, ...values: WasmArgument[]) => number;

function toBytes(value: WasmArgument): Uint8Array | null {
  if (value === null || typeof value === 'number') return null;
  return 'output' in value ? value.output : value;
}

/**
 * Gives direct access to libsodium's C functions. The JavaScript wrappers keep states in the
 * WebAssembly heap, where seeking cannot edit them, and free keys without zeroing them.
 */
export async function loadWasmCall(): Promise<WasmCall> {
  await wrappers.ready;
  const wasm = (wrappers as unknown as { libsodium: WasmModule }).libsodium;

  return (functionName, ...values) => {
    const allocations: { address: number; bytes: Uint8Array; isOutput: boolean }[] = [];
    try {
      const numbers = values.map((value) => {
        const bytes = toBytes(value);
        if (bytes === null) return typeof value === 'number' ? value : 0;
        const address = wasm._malloc(Math.max(bytes.length, 1));
        if (address === 0) throw new Error(`${functionName} cannot allocate ${bytes.length} bytes`);
        allocations.push({ address, bytes, isOutput: bytes !== value });
        wasm.HEAPU8.set(bytes, address);
        return address;
      });
      const status = wasm[`_${functionName}`]!(...numbers);
      for (const { address, bytes, isOutput } of allocations) {
        if (isOutput) bytes.set(wasm.HEAPU8.subarray(address, address + bytes.length));
      }
      return status;
    } finally {
      for (const { address, bytes } of allocations) {
        wasm.HEAPU8.fill(0, address, address + bytes.length);
        wasm._free(address);
      }
    }
  };
}
