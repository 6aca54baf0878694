import assert from 'node:assert/strict';
import path from 'node:path';
import { getToolsPrefix, runCommand, type NativeCheck } from './native-check';

const MODULE_DIRECTORY = 'modules/vault-native';
/** The only package with no Android or Expo import. */
const CORE_DIRECTORY = `${MODULE_DIRECTORY}/android/src/main/java/expo/modules/vaultnative/core`;
const TEST_DIRECTORY = 'test/native/kotlin';

export const runCheck: NativeCheck = async ({ cacheDirectory, runTest }) => {
  const prefix = getToolsPrefix();
  const env = { CONDA_PREFIX: prefix, JAVA_HOME: path.join(prefix, 'lib/jvm') };
  const runTool = (name: string, toolArguments: string[]) =>
    runCommand(path.join(prefix, 'bin', name), toolArguments, { env });

  await runTest('ktlint accepts every Kotlin file', () =>
    runTool('ktlint', [
      '--relative',
      `--editorconfig=${MODULE_DIRECTORY}/.editorconfig`,
      `${MODULE_DIRECTORY}/android/src/**/*.kt`,
      `${TEST_DIRECTORY}/*.kt`,
    ]),
  );

  const outputPath = path.join(cacheDirectory, 'core-tests.jar');
  const libraryPaths = ['kotlin-stdlib.jar', 'kotlin-test.jar'].map((name) =>
    path.join(prefix, 'libexec/kotlin/lib', name),
  );
  await runTool('kotlinc', [
    ...[CORE_DIRECTORY, TEST_DIRECTORY, '-Werror'],
    ...['-classpath', libraryPaths.join(path.delimiter), '-d', outputPath],
  ]);
  const classPath = [outputPath, ...libraryPaths].join(path.delimiter);
  const output = await runTool('java', ['-classpath', classPath, 'TestRunnerKt']);
  for (const line of output.trim().split('\n')) {
    const [title = '', result] = line.split('\t');
    await runTest(title, () => assert.equal(result, 'passed'));
  }
};
