// Usage: npm run test:native [-- NAME_PREFIX...]
import { mkdirSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { PROJECT_ROOT, type NativeCheck } from './native-check';

const CHECK_SUFFIX = '.check.ts';

const counts = { passed: 0, failed: 0 };

function reportFailure(title: string, error: unknown): void {
  counts.failed += 1;
  const message = error instanceof Error ? error.message : String(error);
  console.log(`FAIL ${title}\n${message.replace(/^/gm, '     ')}`);
}

async function runNamedCheck(checkName: string): Promise<void> {
  const cacheDirectory = path.join(PROJECT_ROOT, '.cache/native', checkName);
  mkdirSync(cacheDirectory, { recursive: true });
  try {
    const checkUrl = pathToFileURL(path.join(__dirname, checkName + CHECK_SUFFIX));
    const { runCheck }: { runCheck: NativeCheck } = await import(checkUrl.href);
    await runCheck({
      cacheDirectory,
      async runTest(title, body) {
        try {
          await body();
          counts.passed += 1;
          console.log(`ok   ${checkName}: ${title}`);
        } catch (error) {
          reportFailure(`${checkName}: ${title}`, error);
        }
      },
    });
  } catch (error) {
    reportFailure(checkName, error);
  }
}

async function runChecks(namePrefixes: readonly string[]): Promise<void> {
  const checkNames = readdirSync(__dirname)
    .filter((fileName) => fileName.endsWith(CHECK_SUFFIX))
    .map((fileName) => path.basename(fileName, CHECK_SUFFIX));
  const selectedNames = checkNames.filter(
    (name) => namePrefixes.length === 0 || namePrefixes.some((prefix) => name.startsWith(prefix)),
  );
  if (selectedNames.length === 0) {
    reportFailure(
      `no check matches ${namePrefixes.join(', ')}`,
      `Checks: ${checkNames.join(', ')}`,
    );
  }
  await Promise.all(selectedNames.map(runNamedCheck));
  console.log(`${counts.passed} passed, ${counts.failed} failed`);
  process.exitCode = counts.failed === 0 ? 0 : 1;
}

void runChecks(process.argv.slice(2));
