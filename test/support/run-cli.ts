import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';

export const CLI_PATH = path.resolve(__dirname, '../../cli/launch.cjs');

export function startCli(cliArguments: readonly string[], cwd?: string, environment = {}) {
  const child = spawn(process.execPath, [CLI_PATH, ...cliArguments], {
    cwd,
    env: {
      ...process.env,
      XDG_CACHE_HOME: path.join(tmpdir(), 'keepstick-test-cache'),
      ...environment,
    },
  });
  const result = Promise.all([once(child, 'close'), text(child.stdout), text(child.stderr)]).then(
    ([[exitCode], stdout, stderr]) => ({ exitCode: exitCode as number | null, stdout, stderr }),
  );
  return { child, result };
}

export function runCli(cliArguments: readonly string[], cwd?: string, environment = {}) {
  return startCli(cliArguments, cwd, environment).result;
}
