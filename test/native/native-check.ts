import { spawn } from 'node:child_process';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

export interface NativeCheckContext {
  /** Git-ignored, private to the check and kept between runs. */
  readonly cacheDirectory: string;
  /** Counts one result. A `body` that throws is reported as failed, and the check continues. */
  runTest(title: string, body: () => unknown): Promise<void>;
}

/** Each `*.check.ts` file here exports one as `runCheck`. Throwing counts as one failure. */
export type NativeCheck = (context: NativeCheckContext) => Promise<void>;

/** The conda environment that holds libsodium, kotlin and ktlint. */
export function getToolsPrefix(): string {
  const prefix = process.env.NATIVE_TOOLS_PREFIX;
  if (!prefix) {
    throw new Error(
      'NATIVE_TOOLS_PREFIX is not set. Set it to a conda environment that has the conda-forge packages libsodium=1.0.21, kotlin and ktlint.',
    );
  }
  return path.resolve(prefix);
}

interface CommandOptions {
  readonly cwd?: string;
  /** Added to this process's environment. */
  readonly env?: Readonly<Record<string, string>>;
}

/** Resolves to stdout. Rejects with both streams on a non-zero exit, or names a missing tool. */
export function runCommand(
  command: string,
  commandArguments: readonly string[],
  { cwd = PROJECT_ROOT, env }: CommandOptions = {},
): Promise<string> {
  return new Promise((resolve, reject) => {
    const child = spawn(command, commandArguments, {
      cwd,
      env: { ...process.env, ...env },
      stdio: ['ignore', 'pipe', 'pipe'],
    });
    let stdout = '';
    let stderr = '';
    child.stdout.setEncoding('utf8').on('data', (text: string) => (stdout += text));
    child.stderr.setEncoding('utf8').on('data', (text: string) => (stderr += text));
    child.on('error', (error: NodeJS.ErrnoException) =>
      reject(error.code === 'ENOENT' ? new Error(`Required tool not found: ${command}`) : error),
    );
    child.on('close', (exitCode, signal) => {
      if (exitCode === 0) resolve(stdout);
      else
        reject(
          new Error(
            `${command} ended with ${signal ?? `exit code ${exitCode}`}\n${stdout}${stderr}`,
          ),
        );
    });
  });
}
