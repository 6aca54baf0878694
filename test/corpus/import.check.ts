import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createMemoryReader } from '../../src/lib/byte-io';
import type * as metadataModule from '../../src/lib/media/metadata/read-media-metadata';
import type { Item } from '../../src/lib/vault/model/entities';
import { createImportFixture } from '../support/create-import-fixture';
import { TEST_PASSWORD } from '../support/create-test-vault';
import { readDirectoryTree, runInTempDirectory } from '../support/directories';
import { loadWithPhoneGlobals } from '../support/phone-globals';
import { runCli } from '../support/run-cli';
import { assertMetadata } from './assert-metadata';
import type { Corpus, CorpusCheck } from './corpus';

async function runCliRoundTrip({ directory, files }: Corpus, workDirectory: string) {
  async function runCommand(...cliArguments: string[]): Promise<string> {
    const result = await runCli([...cliArguments, '--password-file', 'password'], workDirectory);
    assert.deepEqual([result.exitCode, result.stderr], [0, '']);
    return result.stdout;
  }
  writeFileSync(path.join(workDirectory, 'password'), TEST_PASSWORD);
  const sourcePaths = new Set(files.map((file) => path.join(directory, file.path.split('/')[0]!)));
  await runCommand('create', 'vault', '--name', 'Corpus');
  await runCommand('import', 'vault', ...sourcePaths);
  await runCommand('export', 'vault', 'output');
  const items: Item[] = JSON.parse(await runCommand('list', 'vault', '--json'));
  return { items, exportedFiles: readDirectoryTree(path.join(workDirectory, 'output')) };
}

export async function createChecks(corpus: Corpus): Promise<CorpusCheck[]> {
  const { items, exportedFiles } = await runInTempDirectory((directory) =>
    runCliRoundTrip(corpus, directory),
  );
  assert.equal(items.length, corpus.files.length);
  const phoneModule = await loadWithPhoneGlobals<typeof metadataModule>(
    'src/lib/media/metadata/read-media-metadata',
  );

  return corpus.files.flatMap((file) => [
    {
      title: `CLI import and export: ${file.path}`,
      runCheck() {
        const name = path.basename(file.path);
        const item = items.find((item) => item.name === name && item.sizeBytes === file.sizeBytes);
        assert.ok(item, 'the item is listed');
        assertMetadata(item, file);
        assert.equal(
          createHash('sha256').update(exportedFiles[file.path]!).digest('hex'),
          file.sha256,
        );
        const isDecodable = file.kind === 'photo' && file.mime !== 'image/heic';
        assert.deepEqual(
          [item.thumbBlobId !== null, item.perceptualHash !== null],
          [isDecodable, isDecodable],
        );
      },
    },
    {
      title: `metadata with the phone's globals and no file name: ${file.path}`,
      async runCheck() {
        const reader = createMemoryReader(readFileSync(file.absolutePath));
        assertMetadata(await phoneModule.readMediaMetadata(reader, ''), file);
      },
    },
    {
      title: `import from a pipe, with a wrong extension: ${file.path}`,
      async runCheck() {
        const { vault, sources, importSources } = await createImportFixture();
        const name = file.kind === 'photo' ? 'ファイル.PDF' : 'ファイル.JPG';
        const source = sources.addFile(name, readFileSync(file.absolutePath), { isPipe: true });
        await importSources({ files: [source] });
        assertMetadata(vault.getIndex().items[0]!, file);
        await vault.close();
      },
    },
  ]);
}
