import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { text } from 'node:stream/consumers';

export const CLI_PATH = path.resolve(__dirname, '../../cli/launch.mjs');

export function startCli(cliArguments: readonly string[], cwd?: string) {
  const child = spawn(process.execPath, [CLI_PATH, ...cliArguments], { cwd });
  const result = Promise.all([once(child, 'close'), text(child.stdout), text(child.stderr)]).then(
    ([[exitCode], stdout, stderr]) => ({ exitCode: exitCode as number | null, stdout, stderr }),
  );
  return { child, result };
}

export function runCli(cliArguments: readonly string[], cwd?: string) {
  return startCli(cliArguments, cwd).result;
}

/** The content of every file below `directory`, by `/`-separated relative path. */
export function readDirectoryTree(directory: string): Record<string, Buffer> {
  return Object.fromEntries(
    readdirSync(directory, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => path.join(entry.parentPath, entry.name))
      .map((filePath) => [
        path.relative(directory, filePath).replaceAll(path.sep, '/'),
        readFileSync(filePath),
      ]),
  );
}
