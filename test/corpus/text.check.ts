import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createMemoryReader } from '../../src/lib/byte-io';
import type * as pdfModule from '../../src/lib/documents/pdf-text';
import { loadWithPhoneGlobals } from '../support/phone-globals';
import { getWordRecall, listWords } from '../support/word-recall';
import type { Corpus, CorpusCheck } from './corpus';

const MIN_RECALL = 0.98;

export async function createChecks({ files }: Corpus): Promise<CorpusCheck[]> {
  const { readPdfText } = await loadWithPhoneGlobals<typeof pdfModule>(
    'src/lib/documents/pdf-text',
  );
  const { signal } = new AbortController();
  return files
    .filter(({ kind }) => kind === 'pdf')
    .map(({ path, absolutePath, password, pageCount }) => {
      const expectedText = execFileSync('pdftotext', ['-upw', password ?? '', absolutePath, '-'], {
        encoding: 'utf8',
      });
      return {
        title: `98% of pdftotext's ${listWords(expectedText).length} words, with the phone's globals: ${path}`,
        async runCheck() {
          const reader = createMemoryReader(readFileSync(absolutePath));
          if (password)
            await assert.rejects(readPdfText(reader, { signal }), { code: 'protected' });
          const actual = await readPdfText(reader, { signal, password });
          if (pageCount !== null) assert.equal(actual.pageCount, pageCount);
          const recall = getWordRecall(expectedText, actual.pages.join('\n'));
          assert.ok(recall >= MIN_RECALL, `recall is ${recall}`);
        },
      };
    });
}
