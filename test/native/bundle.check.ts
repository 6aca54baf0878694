import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { SAMPLE_PASSWORD } from '../../dev/sample-vault/sample-password';
import { runExpo } from './android-project';
import { buildHost } from './build-host';
import { runFlows } from './bundle/run-flows';
import { PROJECT_ROOT, runCommand, type NativeCheck } from './native-check';

const HERMES_MAGIC = 'c61fbc03c103191f';
const HERMES_COMPILER_PATH = 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc';
const ALLOWED_SOURCE = /^(index\.ts$|(src|modules|assets|node_modules)\/)/;
// Metro's prelude and Expo's generated modules, which are not files.
const VIRTUAL_SOURCE = /^(\0|__prelude__$|require-)/;

const readJson = (filePath: string) => JSON.parse(readFileSync(filePath, 'utf8'));

/** The two steps of Gradle's release build. Resolves to the bytecode. */
async function buildBundle(bundlePath: string): Promise<Buffer> {
  await runExpo([
    ...['export:embed', '--platform', 'android', '--entry-file', 'index.ts'],
    ...['--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`],
  ]);
  const bytecodePath = `${bundlePath}.hbc`;
  await runCommand(HERMES_COMPILER_PATH, [
    '-w',
    '-O',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return readFileSync(bytecodePath);
}

export const runCheck: NativeCheck = async ({ cacheDirectory, runTest }) => {
  const bundlePath = path.join(cacheDirectory, 'index.android.bundle');
  const [bytecode, hostPath] = await Promise.all([buildBundle(bundlePath), buildHost('optimized')]);
  const sourceMap: { sources: string[]; sourcesContent: (string | null)[] } = readJson(
    `${bundlePath}.map`,
  );
  const sourcePaths = sourceMap.sources
    .filter((source) => !VIRTUAL_SOURCE.test(source))
    .map((source) => source.replace(/^\//, ''));

  await runTest("the Android bundle is Hermes bytecode with the phone's crypto binding", () => {
    assert.equal(bytecode.toString('hex', 0, 8), HERMES_MAGIC);
    for (const expectedPath of [
      'src/App.tsx',
      'src/platform/android-sodium.ts',
      'node_modules/react-native-libsodium/src/lib.native.ts',
    ]) {
      assert.ok(sourcePaths.includes(expectedPath), `${expectedPath} is not bundled`);
    }
  });

  await runTest('it holds nothing from dev/, cli/ or test/', () => {
    const isUnexpected = (sourcePath: string) =>
      !ALLOWED_SOURCE.test(sourcePath) || /\.test\.tsx?$/.test(sourcePath);
    assert.deepEqual(sourcePaths.filter(isUnexpected), []);
  });

  await runTest('it holds no development-only package and no WebAssembly libsodium', () => {
    const { packages } = readJson(path.join(PROJECT_ROOT, 'package-lock.json'));
    const bundledPackages = Object.keys(packages)
      .filter((directory) => packages[directory].dev || directory.includes('/libsodium'))
      .filter((directory) =>
        sourcePaths.some((sourcePath) => sourcePath.startsWith(`${directory}/`)),
      );
    assert.deepEqual(bundledPackages, []);
  });

  await runTest('it does not hold the sample password', () => {
    const findText = (text: string) => ({
      inBytecode: bytecode.includes(text),
      inSources: sourceMap.sourcesContent.some((content) => content?.includes(text)),
    });
    // The control: this search does find a string that is bundled.
    assert.deepEqual(findText('jsi_buffer_api'), { inBytecode: true, inSources: true });
    assert.deepEqual(findText(SAMPLE_PASSWORD), { inBytecode: false, inSources: false });
  });

  await runFlows(hostPath, bundlePath, runTest);
};
