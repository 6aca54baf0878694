// Usage: npm run test:native [-- NAME_PREFIX...]
import { mkdirSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { reportFailure, reportTotals, runAndReport } from '../support/check-reporter';
import { PROJECT_ROOT, type NativeCheck } from './native-check';

const CHECK_SUFFIX = '.check.ts';

async function runNamedCheck(checkName: string): Promise<void> {
  const cacheDirectory = path.join(PROJECT_ROOT, '.cache/native', checkName);
  mkdirSync(cacheDirectory, { recursive: true });
  try {
    const checkUrl = pathToFileURL(path.join(__dirname, checkName + CHECK_SUFFIX));
    const { runCheck }: { runCheck: NativeCheck } = await import(checkUrl.href);
    await runCheck({
      cacheDirectory,
      runTest: (title, body) => runAndReport(`${checkName}: ${title}`, body),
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
  process.exitCode = reportTotals();
}

void runChecks(process.argv.slice(2));
