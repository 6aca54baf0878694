import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { TEST_PASSWORD } from './create-test-vault';
import { createTempDirectory } from './directories';
import { startCli } from './run-cli';

/** Gives each test of the calling scope a working directory that holds only `password`. */
export function createCliWorkspace(password = TEST_PASSWORD) {
  const rootDirectory = createTempDirectory();
  const directory = path.join(rootDirectory, 'workspace');
  const cacheDirectory = path.join(rootDirectory, 'cache');
  let environment = {};

  const resolvePath = (relativePath: string) => path.resolve(directory, relativePath);
  const startCommand = (...words: string[]) =>
    startCli([...words, '--password-file', 'password'], directory, {
      XDG_CACHE_HOME: cacheDirectory,
      ...environment,
    });

  function writeFile(relativePath: string, content: string | Uint8Array): void {
    mkdirSync(path.dirname(resolvePath(relativePath)), { recursive: true });
    writeFileSync(resolvePath(relativePath), content);
  }

  /** Makes the `node:fs` functions `calls` fail on one path, in this test's later commands. */
  function injectIoError(relativePath: string, calls: readonly string[]): void {
    environment = {
      NODE_OPTIONS: `--require ${JSON.stringify(require.resolve('./inject-io-errors.cjs'))}`,
      IO_ERROR: JSON.stringify({ path: resolvePath(relativePath), calls }),
    };
  }

  beforeEach(() => {
    environment = {};
    for (const stalePath of [directory, cacheDirectory])
      rmSync(stalePath, { recursive: true, force: true });
    writeFile('password', password);
  });
  afterAll(() => rmSync(rootDirectory, { recursive: true }));

  const runCommand = (...words: string[]) => startCommand(...words).result;
  return {
    directory,
    cacheDirectory,
    resolvePath,
    writeFile,
    injectIoError,
    startCommand,
    runCommand,
  };
}
