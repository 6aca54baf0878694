import { isArchiveEntryUri } from '../../lib/archive/entry-uri';
import { runAndClose } from '../../lib/byte-io';
import { createFileTracker } from '../../lib/progress-tracker';
import { runConcurrently } from '../../lib/run-concurrently';
import {
  isDocumentName,
  parseTakeoutDocument,
  type TakeoutDocument,
} from '../../lib/takeout/takeout-document';
import type { ByteStream } from '../../ports/byte-io';
import type { ImportDependencies } from '../import/import-entries';
import { isStored, type ImportEntry } from '../import/import-entry';
import type { ImportJob } from '../import/import-job';
import { openSource } from '../import/open-source';
import { SourceError } from '../import/source-error';
import { defineSessionState } from '../session/session-state';
import type { OperationContext } from '../session/vault-session';

/** A sidecar has about 1 KB, and more with the comments of a shared album. */
const MAX_DOCUMENT_BYTES = 256 * 1024;
const READ_BYTES = 4096;
const READ_CONCURRENCY = 4;

/** By URI. */
export type DocumentCache = Map<string, TakeoutDocument | null>;

/** Spares an import from reading the sidecars that its preview has read. */
export const getDocumentCache = defineSessionState((): DocumentCache => new Map());

function mayBeDocument(entry: ImportEntry): boolean {
  const { source, folderPath, status } = entry;
  if (folderPath.length === 0 || status === 'failed' || isStored(entry)) return false;
  return isDocumentName(source.name) && (source.sizeBytes ?? 0) <= MAX_DOCUMENT_BYTES;
}

async function readDocument(stream: ByteStream): Promise<TakeoutDocument | null> {
  const decoder = new TextDecoder();
  const buffer = new Uint8Array(READ_BYTES);
  let text = '';
  for (let byteCount; (byteCount = await stream.readBytes(buffer)) > 0;) {
    text += decoder.decode(buffer.subarray(0, byteCount), { stream: true });
    if (text.length > MAX_DOCUMENT_BYTES) return null;
  }
  try {
    return parseTakeoutDocument(JSON.parse(text));
  } catch (error) {
    if (error instanceof SyntaxError) return null;
    throw error;
  }
}

/** The sidecars and album metadata in the job's directories, by entry index. */
export async function readDocuments(
  { sourceReader, documentCache }: ImportDependencies,
  job: ImportJob,
  { signal, reportProgress }: OperationContext,
): Promise<Map<number, TakeoutDocument>> {
  const documents = new Map<number, TakeoutDocument>();
  const entryIndices = job.findEntryIndices(mayBeDocument);
  if (entryIndices.length === 0) return documents;
  const trackFile = createFileTracker(
    entryIndices.map((entryIndex) => job.getEntry(entryIndex).source),
    { reportProgress: (progress) => reportProgress({ ...progress, phase: 'readingDetails' }) },
  );

  async function loadDocument(uri: string): Promise<TakeoutDocument | null> {
    const cachedDocument = documentCache?.get(uri);
    if (cachedDocument !== undefined) return cachedDocument;
    const document = await runAndClose(await openSource(sourceReader, uri, signal), readDocument);
    // Only such a URI changes with the content.
    if (isArchiveEntryUri(uri)) documentCache?.set(uri, document);
    return document;
  }

  await runConcurrently(entryIndices, READ_CONCURRENCY, async (entryIndex) => {
    const { source, status } = job.getEntry(entryIndex);
    try {
      const document = await trackFile(source, () => loadDocument(source.uri));
      if (document) documents.set(entryIndex, document);
    } catch (error) {
      if (!(error instanceof SourceError)) throw error;
      if (status === 'waiting')
        job.updateEntry(entryIndex, { status: 'failed', failureCode: error.code });
    }
  });
  return documents;
}
