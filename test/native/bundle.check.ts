import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { SAMPLE_PASSWORD } from '../../dev/sample-vault/sample-password';
import { runExpo } from './android-project';
import { PROJECT_ROOT, type NativeCheck } from './native-check';

const HERMES_MAGIC = 'c61fbc03c103191f';
const ALLOWED_SOURCE = /^(index\.ts$|(src|modules|assets|node_modules)\/)/;
// Metro's prelude and Expo's generated modules, which are not files.
const VIRTUAL_SOURCE = /^(\0|__prelude__$|require-)/;

const readJson = (filePath: string) => JSON.parse(readFileSync(filePath, 'utf8'));

export const runCheck: NativeCheck = async ({ cacheDirectory, runTest }) => {
  await runExpo([
    'export',
    '--platform',
    'android',
    '--source-maps',
    '--output-dir',
    cacheDirectory,
  ]);
  const metadata = readJson(path.join(cacheDirectory, 'metadata.json'));
  const bundlePath = path.join(cacheDirectory, metadata.fileMetadata.android.bundle);
  const bytecode = readFileSync(bundlePath);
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
};
