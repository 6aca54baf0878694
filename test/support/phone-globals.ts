import path from 'node:path';
import { createContext, runInContext } from 'node:vm';
import { build } from 'esbuild';

const HERMES_PRELUDE = `
  for (const name of ['Atomics', 'FinalizationRegistry', 'SharedArrayBuffer', 'WebAssembly']) {
    delete globalThis[name];
  }
  delete Intl.Segmenter;
  delete Array.prototype.toSorted;
  globalThis.TextEncoder = class extends TextEncoder {
    encode(text) {
      return new Uint8Array(super.encode(text));
    }
  };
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
 * no `Buffer`, `DOMParser`, `Blob`, streams, `process` or WebAssembly.
 */
export async function loadWithPhoneGlobals<Module>(modulePath: string): Promise<Module> {
  const context = createContext({
    console,
    setTimeout,
    clearTimeout,
    queueMicrotask,
    performance,
    TextDecoder,
    TextEncoder,
  });
  const polyfill = `
    import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
    globalThis.TextDecoder = TextDecoder;`;
  runInContext(HERMES_PRELUDE, context);
  runInContext(await bundleModule(polyfill), context);
  runInContext(await bundleModule(`export * from './${modulePath}';`), context);
  return context.moduleExports;
}
