import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type { JSONReport } from '@playwright/test/reporter';
import { reportFailure, reportTotals, resultCounts, runAndReport } from '../support/check-reporter';
import { runInTempDirectory } from '../support/directories';
import { loadCorpus, type Corpus, type CorpusCheck } from './corpus';

const USAGE = 'Usage: npm run test:corpus -- DIR [FILE_NAME_PREFIX...]   (DIR holds expected.json)';

async function runCheckFile(fileName: string, corpus: Corpus): Promise<void> {
  const { createChecks } = await import(pathToFileURL(path.join(__dirname, fileName)).href);
  for (const check of (await createChecks(corpus)) as CorpusCheck[]) {
    await runAndReport(check.title, check.runCheck);
  }
}

async function runBrowserSpecs(fileNames: string[], corpus: Corpus): Promise<void> {
  const options = [
    '--config',
    path.join(__dirname, 'playwright.config.ts'),
    '--reporter=list,json',
  ];
  await runInTempDirectory((reportDirectory) => {
    const reportPath = path.join(reportDirectory, 'report.json');
    spawnSync(
      process.execPath,
      [require.resolve('@playwright/test/cli'), 'test', ...options, ...fileNames],
      {
        stdio: 'inherit',
        env: {
          ...process.env,
          CORPUS_DIR: corpus.directory,
          PLAYWRIGHT_JSON_OUTPUT_FILE: reportPath,
        },
      },
    );
    const { stats, errors }: JSONReport = JSON.parse(readFileSync(reportPath, 'utf8'));
    resultCounts.passed += stats.expected;
    resultCounts.failed += stats.unexpected + stats.flaky + stats.skipped + errors.length;
  });
}

async function runCorpus([directoryArgument, ...prefixes]: string[]): Promise<number> {
  const directory =
    directoryArgument && path.resolve(process.env.INIT_CWD ?? '', directoryArgument);
  if (!directory || !existsSync(path.join(directory, 'expected.json'))) {
    console.error(USAGE);
    return 2;
  }
  const corpus = loadCorpus(directory);
  const fileNames = readdirSync(__dirname).filter(
    (name) => prefixes.length === 0 || prefixes.some((prefix) => name.startsWith(prefix)),
  );
  for (const fileName of fileNames.filter((name) => name.endsWith('.check.ts'))) {
    await runCheckFile(fileName, corpus).catch((error) => reportFailure(fileName, error));
  }
  const specNames = fileNames.filter((name) => name.endsWith('.spec.ts'));
  if (specNames.length > 0) {
    await runBrowserSpecs(specNames, corpus).catch((error) => reportFailure('Playwright', error));
  }
  return reportTotals();
}

void runCorpus(process.argv.slice(2)).then((exitCode) => (process.exitCode = exitCode));
