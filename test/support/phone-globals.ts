import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createContext, runInContext } from 'node:vm';
import { build } from 'esbuild';

const HERMES_PRELUDE = `
  import { removeNonHermesBuiltins } from './test/support/hermes-builtins';
  removeNonHermesBuiltins();
  globalThis.TextEncoder = class extends TextEncoder {
    encode(text) {
      return new Uint8Array(super.encode(text));
    }
  };
`;

/** What React Native, Expo and `index.ts` install. */
const POLYFILLS = `
  import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
  import structuredClone from '@ungap/structured-clone';
  import { AbortController, AbortSignal } from 'abort-controller/dist/abort-controller';
  import { DecompressionStream } from './src/platform/decompression-stream';
  Object.assign(globalThis, { AbortController, AbortSignal, structuredClone });
  Object.assign(globalThis, { DecompressionStream, TextDecoder });
`;

async function bundleModule(contents: string): Promise<string> {
  const { outputFiles } = await build({
    stdin: { contents, resolveDir: path.resolve(__dirname, '../..') },
    bundle: true,
    write: false,
    globalName: 'moduleExports',
    conditions: ['react-native'],
    // Metro does not apply the `browser` export condition on Android.
    alias: { exifreader: 'exifreader/dist/exif-reader.js' },
    logLevel: 'error',
  });
  return outputFiles[0]!.text;
}

/**
 * Loads a module, by its path from the project root, in a realm with only the phone's globals:
 * no `Buffer`, `DOMParser`, `Blob`, `process` or WebAssembly.
 */
export async function loadWithPhoneGlobals<Module>(modulePath: string): Promise<Module> {
  const context = createContext({
    console,
    setTimeout,
    clearTimeout,
    setInterval,
    clearInterval,
    queueMicrotask,
    performance,
    TextDecoder,
    TextEncoder,
    URL,
  });
  runInContext(await bundleModule(HERMES_PRELUDE), context);
  runInContext(readFileSync(require.resolve('expo/virtual/streams.js'), 'utf8'), context);
  runInContext(await bundleModule(POLYFILLS), context);
  runInContext(await bundleModule(`export * from './${modulePath}';`), context);
  return context.moduleExports;
}
