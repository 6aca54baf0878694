import { createHash } from 'node:crypto';
import { cpSync, readdirSync, readFileSync, utimesSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader } from '@zip.js/zip.js';
import { grantDirectory } from '../../e2e/support/app';
import { getButton, getTiles, pressButtons } from '../../e2e/support/controls';
import { copyFromDrive } from '../../e2e/support/files';
import { finishImport, startImport, startUnpacking } from '../../e2e/support/import';
import { expect, test } from '../../e2e/support/test';
import { openSeededVault, PASSWORD } from '../../e2e/support/vault';
import { readDirectoryTree } from '../support/directories';
import { runCli } from '../support/run-cli';

type ListedItem = { name: string; fileModifiedAt?: string } & Record<string, unknown>;

const RAW_NAME_PATTERN = /\.(?:arw|cr[23]|nef|raf)$/i;
/** For the sensor's border. */
const RAW_SIZE_TOLERANCE = 0.03;
const COORDINATE_TOLERANCE = 0.001;

if (!process.env.IMPORTS_DIR)
  throw new Error('IMPORTS_DIR must name a directory with expected.json');
const casesDirectory = path.resolve(process.env.IMPORTS_DIR);
const cases: Record<string, ListedItem[]> = JSON.parse(
  readFileSync(path.join(casesDirectory, 'expected.json'), 'utf8'),
);

const getOutputPath = (name: string) => test.info().outputPath(name);
const isZipPath = (filePath: string) => filePath.endsWith('.zip');

async function runCommand(...cliArguments: string[]): Promise<string> {
  writeFileSync(getOutputPath('password'), PASSWORD);
  const result = await runCli([...cliArguments, '--password-file', 'password'], getOutputPath('.'));
  expect(result).toMatchObject({ exitCode: 0, stderr: '' });
  return result.stdout;
}

/** Git keeps no modification times, so they are set on a copy. Returns the paths of its files. */
function copyCase(caseName: string): string[] {
  const directory = getOutputPath(caseName);
  cpSync(path.join(casesDirectory, caseName), directory, { recursive: true });
  for (const { name, fileModifiedAt } of cases[caseName]!) {
    if (fileModifiedAt)
      utimesSync(path.join(directory, name), new Date(), new Date(fileModifiedAt));
  }
  return readdirSync(directory).map((name) => path.join(directory, name));
}

function getTolerance(name: string, member: string, expectedValue: number): number {
  if (member === 'latitude' || member === 'longitude') return COORDINATE_TOLERANCE;
  return RAW_NAME_PATTERN.test(name) ? expectedValue * RAW_SIZE_TOLERANCE : 0;
}

async function assertItems(vaultPath: string, expectedItems: ListedItem[]): Promise<void> {
  const items: ListedItem[] = JSON.parse(await runCommand('list', vaultPath, '--json'));
  const listNames = (list: ListedItem[]) => list.map(({ name }) => name).sort();
  expect(listNames(items)).toEqual(listNames(expectedItems));
  for (const { name, ...members } of expectedItems) {
    const item = items.find((candidate) => candidate.name === name)!;
    for (const [member, expectedValue] of Object.entries(members)) {
      const value = item[member];
      const isClose =
        typeof value === 'number' &&
        typeof expectedValue === 'number' &&
        Math.abs(value - expectedValue) <= getTolerance(name, member, expectedValue);
      if (!isClose) expect.soft(value, `${member} of ${name}`).toEqual(expectedValue);
    }
  }
}

function describeFile([filePath, bytes]: [string, Uint8Array]): string {
  return `${path.basename(filePath)} ${createHash('sha256').update(bytes).digest('hex')}`;
}

/** Inflates with the library, which the app uses only for listing. Recently deleted is not exported. */
async function readExportableFiles(filePath: string): Promise<[string, Uint8Array][]> {
  const bytes = new Uint8Array(readFileSync(filePath));
  if (!isZipPath(filePath)) return [[filePath, bytes]];
  const files: [string, Uint8Array][] = [];
  const zipReader = new ZipReader(new Uint8ArrayReader(bytes), { useWebWorkers: false });
  for (const entry of await zipReader.getEntries()) {
    if (entry.directory || /\.json$|\/Trash\//.test(entry.filename)) continue;
    files.push([entry.filename, await entry.getData(new Uint8ArrayWriter())]);
  }
  return files;
}

async function assertExport(filePaths: readonly string[]): Promise<void> {
  const expectedFiles = (await Promise.all(filePaths.map(readExportableFiles))).flat();
  const exportedFiles = Object.entries(readDirectoryTree(getOutputPath('output')));
  expect(exportedFiles.map(describeFile).sort()).toEqual(
    [...new Set(expectedFiles.map(describeFile))].sort(),
  );
}

async function exportAllItems(page: Page): Promise<void> {
  await getTiles(page).first().click({ delay: 800 });
  await pressButtons(page, 'Select all', 'Export', 'Save to a folder');
  await grantDirectory(page, { volume: 'Phone documents' });
  await expect(page.getByText(/files exported to Phone documents/)).toBeVisible({
    timeout: 60_000,
  });
}

for (const [caseName, expectedItems] of Object.entries(cases)) {
  test(`the command-line tool imports and exports ${caseName}`, async () => {
    test.slow();
    const filePaths = copyCase(caseName);
    await runCommand('create', 'vault', '--name', 'Imports');
    await runCommand('import', 'vault', '--extract', caseName);
    await assertItems('vault', expectedItems);
    await runCommand('export', 'vault', 'output');
    await assertExport(filePaths);
  });

  test(`the app imports and exports ${caseName}`, async ({ page }) => {
    test.slow();
    const filePaths = copyCase(caseName);
    await openSeededVault(page);
    if (filePaths.some(isZipPath)) {
      await startUnpacking(page, filePaths);
      await expect(page.getByText('Space needed')).toBeVisible();
      await getButton(page, 'Import').click();
    } else {
      await startImport(page, filePaths);
    }
    await finishImport(page);
    await exportAllItems(page);
    await copyFromDrive(page, getOutputPath('drive'));
    await assertItems('drive', expectedItems);
    await copyFromDrive(page, getOutputPath('output'), 'documents');
    await assertExport(filePaths);
  });
}
