import { copyFileSync, existsSync } from 'node:fs';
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

/** Returns the compiler flags for JavaScriptCore and libsodium. */
export async function prepareLibraries(outputDirectory: string): Promise<string[]> {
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

export async function compileHost(outputPath: string, flags: readonly string[]): Promise<void> {
  await runCommand('g++', [
    ...['-std=c++20', '-pthread', '-o', outputPath],
    ...[JSI_DIRECTORY, JSC_DIRECTORY, `${BINDING_DIRECTORY}/cpp`].map(
      (directory) => `-I${directory}`,
    ),
    ...SOURCE_PATHS,
    ...flags,
  ]);
}

export async function bundleHostScript(outputPath: string): Promise<void> {
  await build({
    entryPoints: [path.join(__dirname, 'host/run-cases.ts')],
    outfile: outputPath,
    bundle: true,
    format: 'iife',
    platform: 'neutral',
    mainFields: ['main'],
    conditions: ['react-native'],
    logLevel: 'silent',
  });
}
