import { copyFileSync, existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';

import { build } from 'esbuild';

import { getToolsPrefix, PROJECT_ROOT, runCommand } from './native-check';

export const BINDING_DIRECTORY = path.join(PROJECT_ROOT, 'node_modules/react-native-libsodium');
const JSI_DIRECTORY = 'node_modules/react-native/ReactCommon/jsi';
const JSC_DIRECTORY = 'node_modules/@react-native-community/javascriptcore/common';
const SOURCE_PATHS = [
  'test/native/host/main.cpp',
  `${BINDING_DIRECTORY}/cpp/buffer-api.cpp`,
  `${BINDING_DIRECTORY}/cpp/react-native-libsodium.cpp`,
  `${JSI_DIRECTORY}/jsi/jsi.cpp`,
  `${JSC_DIRECTORY}/JSCRuntime.cpp`,
];

export const HOST_VARIANTS = {
  optimized: { flags: ['-O2'], env: {} },
  sanitized: {
    // The vptr check misreports JavaScriptCore's objects, which have no RTTI.
    flags: [
      '-g1',
      '-fsanitize=address,undefined',
      '-fno-sanitize=vptr',
      '-fno-sanitize-recover=all',
    ],
    // Malloc=1 makes JavaScriptCore allocate ArrayBuffers where AddressSanitizer tracks them. It
    // never frees its process-wide tables, so leak detection is off.
    env: { Malloc: '1', ASAN_OPTIONS: 'detect_leaks=0' },
  },
};

const hostBuilds = new Map<string, Promise<string>>();

/** Returns the compiler flags for JavaScriptCore and libsodium. */
async function prepareLibraries(outputDirectory: string): Promise<string[]> {
  const prefix = getToolsPrefix();
  const sodiumPath = path.join(prefix, 'lib/libsodium.so.26');
  if (!existsSync(sodiumPath)) {
    throw new Error(`Required library not found: ${sodiumPath} (conda-forge libsodium 1.0.21)`);
  }
  // An rpath of the whole prefix would also select its GLib, which JavaScriptCore cannot use.
  const copyPath = path.join(outputDirectory, path.basename(sodiumPath));
  copyFileSync(sodiumPath, copyPath);
  const engineFlags = await runCommand('pkg-config', [
    '--cflags',
    '--libs',
    'javascriptcoregtk-4.1',
  ]).catch((error: Error) => {
    throw new Error(`pkg-config and libjavascriptcoregtk-4.1-dev are required. ${error.message}`);
  });
  return [
    ...engineFlags.trim().split(/\s+/),
    `-I${prefix}/include`,
    copyPath,
    `-Wl,-rpath,${outputDirectory}`,
  ];
}

async function compileHost(variantName: keyof typeof HOST_VARIANTS): Promise<string> {
  const outputDirectory = path.join(PROJECT_ROOT, '.cache/native/host', variantName);
  const outputPath = path.join(outputDirectory, 'host');
  mkdirSync(outputDirectory, { recursive: true });
  await runCommand('g++', [
    ...['-std=c++20', '-pthread', '-o', outputPath],
    ...[JSI_DIRECTORY, JSC_DIRECTORY, `${BINDING_DIRECTORY}/cpp`].map(
      (directory) => `-I${directory}`,
    ),
    ...SOURCE_PATHS,
    ...HOST_VARIANTS[variantName].flags,
    ...(await prepareLibraries(outputDirectory)),
  ]);
  return outputPath;
}

/** Compiles host/main.cpp once per run and variant. Resolves to the executable's path. */
export function buildHost(variantName: keyof typeof HOST_VARIANTS): Promise<string> {
  if (!hostBuilds.has(variantName)) hostBuilds.set(variantName, compileHost(variantName));
  return hostBuilds.get(variantName)!;
}

/** `entryPath` is relative to this directory. */
export async function bundleHostScript(entryPath: string, outputPath: string): Promise<void> {
  await build({
    entryPoints: [path.join(__dirname, entryPath)],
    outfile: outputPath,
    bundle: true,
    format: 'iife',
    platform: 'neutral',
    mainFields: ['main'],
    conditions: ['react-native'],
    logLevel: 'silent',
  });
}
