import { readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import {
  createDocx,
  createDocxParagraph,
  createOdt,
  createTextPdf,
} from '../../test/support/create-documents';
import { readDirectoryTree } from '../../test/support/directories';
import { createCliWorkspace } from '../../test/support/cli-workspace';

const { resolvePath, writeFile, runCommand } = createCliWorkspace();

async function searchNames(query: string): Promise<string[]> {
  const items = JSON.parse((await runCommand('search', 'vault', query, '--json')).stdout);
  return items.map(({ name }) => name).sort();
}

beforeEach(async () => {
  const files = {
    'a.PDF': await createTextPdf(['Policy', 'Damage by subsidence']),
    'b.docx': createDocx(createDocxParagraph('No SUBSIDENCE')),
    'c.odt': createOdt('<text:p>subsidence</text:p>'),
    'd.txt': Buffer.from('\ufeffAsk José about subsidence', 'utf16le'),
    'e.md': '# Subsidence',
    'f.csv': 'subsidence,1000',
    'g.pdf': '%PDF-1.7\n%subsidence',
  };
  for (const [name, content] of Object.entries(files)) writeFile(`House/${name}`, content);
  await runCommand('create', 'vault', '--name', 'Test');
  expect(await runCommand('import', 'vault', 'House')).toMatchObject({
    exitCode: 0,
    stdout: '7 files imported\n',
  });
});

test("search prints list's output, and refuses a query without words", async () => {
  expect(await runCommand('search', 'vault', 'house')).toEqual(await runCommand('list', 'vault'));
  expect(await runCommand('search', 'vault', 'quokka')).toMatchObject({ exitCode: 0, stdout: '' });
  expect(await runCommand('search', 'vault', '')).toMatchObject({
    exitCode: 2,
    stderr: expect.stringContaining('no words'),
  });
});

test('search finds a word inside each format, also without stored text, and writes nothing', async () => {
  const expectedNames = ['a.PDF', 'b.docx', 'c.odt', 'd.txt', 'e.md', 'f.csv'];
  expect(await searchNames('Subsidence')).toEqual(expectedNames);

  const { stdout: listing } = await runCommand('list', 'vault', '--json');
  const packNames = readdirSync(resolvePath('vault/blobs')).filter(
    (name) => name.endsWith('.bin') && !listing.includes(path.parse(name).name),
  );
  expect(packNames).not.toEqual([]);
  for (const name of packNames) rmSync(resolvePath(`vault/blobs/${name}`));
  const expectedTree = readDirectoryTree(resolvePath('vault'));
  expect(await searchNames('Subsidence')).toEqual(expectedNames);
  expect(readDirectoryTree(resolvePath('vault'))).toEqual(expectedTree);
});
