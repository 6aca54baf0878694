import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export function createTempDirectory(): string {
  return mkdtempSync(path.join(tmpdir(), 'keepstick-'));
}

export async function runInTempDirectory<Result>(
  task: (directory: string) => Promise<Result> | Result,
): Promise<Result> {
  const directory = createTempDirectory();
  try {
    return await task(directory);
  } finally {
    // A terminated child process can still be writing.
    rmSync(directory, { recursive: true, force: true, maxRetries: 10 });
  }
}

/** Every file below `directory`. */
export function listFilePaths(directory: string): string[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

/** The content of every file below `directory`, by `/`-separated relative path. */
export function readDirectoryTree(directory: string): Record<string, Buffer> {
  return Object.fromEntries(
    listFilePaths(directory).map((filePath) => [
      path.relative(directory, filePath).replaceAll(path.sep, '/'),
      readFileSync(filePath),
    ]),
  );
}
