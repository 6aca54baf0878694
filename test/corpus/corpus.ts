import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { ItemKind } from '../../src/lib/vault/model/entities';

/** One entry of the corpus's `expected.json`. */
export interface CorpusFile {
  /** Relative to the corpus directory. */
  readonly path: string;
  readonly absolutePath: string;
  readonly sha256: string;
  readonly sizeBytes: number;
  readonly mime: string;
  readonly kind: ItemKind;
  readonly displayWidth: number | null;
  readonly displayHeight: number | null;
  readonly orientation: number | null;
  readonly captureLocalTime: string | null;
  readonly captureUtcOffset: string | null;
  readonly captureUtcTime: string | null;
  readonly durationMs: number | null;
  readonly pageCount: number | null;
  readonly faceCount: number | null;
  readonly features: readonly string[];
  readonly password?: string;
}

export interface Corpus {
  readonly directory: string;
  readonly files: readonly CorpusFile[];
}

/** Each `*.check.ts` file here exports `createChecks(corpus)`, which returns or resolves to these. */
export interface CorpusCheck {
  readonly title: string;
  /** Throws or rejects to fail. */
  readonly runCheck: () => unknown;
}

export function loadCorpus(directory = process.env.CORPUS_DIR): Corpus {
  if (!directory) throw new Error('CORPUS_DIR is not set; use npm run test:corpus -- DIR');
  const files: CorpusFile[] = JSON.parse(
    readFileSync(path.join(directory, 'expected.json'), 'utf8'),
  );
  return {
    directory,
    files: files.map((file) => ({ ...file, absolutePath: path.resolve(directory, file.path) })),
  };
}
