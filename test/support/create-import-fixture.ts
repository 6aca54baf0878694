import { createSharpMediaDecoder } from '../../cli/adapters/sharp-media-decoder';
import { zlibDecompressor } from '../../cli/adapters/zlib-decompressor';
import { getFolderPath } from '../../src/lib/vault/model/folder-path';
import type { Vault } from '../../src/lib/vault/runtime/vault';
import type { MediaDecoder } from '../../src/ports/media-decoder';
import { describeImportCounts } from '../../src/messages/import-messages';
import { deleteOriginals, readBackCopies } from '../../src/services/import/delete-originals';
import type { ImportRequest } from '../../src/services/import/import-entry';
import { ImportJob } from '../../src/services/import/import-job';
import { getImportCounts } from '../../src/services/import/import-outcome';
import { runImport } from '../../src/services/import/run-import';
import type { OperationContext } from '../../src/services/session/vault-session';
import { FakeSources } from '../fakes/fake-sources';
import { createTestVault, testSodium } from './create-test-vault';
import { createOperationContext } from './operation-context';

export function createImportJob(request: Partial<ImportRequest>): ImportJob {
  const job = new ImportJob();
  job.addRequest({ folderId: null, ...request });
  return job;
}

export function formatImportSummary(job: ImportJob): string {
  return describeImportCounts(getImportCounts(job));
}

export function listItemPaths(vault: Vault): string[] {
  const { items, folders } = vault.getIndex();
  return items
    .map(({ folderId, name }) => [...getFolderPath(folders, folderId), name].join('/'))
    .sort();
}

export async function createImportFixture(options?: Parameters<typeof createTestVault>[0]) {
  const testVault = await createTestVault(options);
  const sources = new FakeSources();
  const sharpDecoder = createSharpMediaDecoder();
  const mediaDecoder: MediaDecoder = {
    ...sharpDecoder,
    decodeImage: (source, decodeOptions) =>
      sharpDecoder.decodeImage(
        'uri' in source ? { bytes: sources.files.get(source.uri)!.bytes } : source,
        decodeOptions,
      ),
  };
  const dependencies = {
    vault: testVault.vault,
    sodium: testSodium,
    sourceReader: sources,
    sourceDeleter: sources,
    mediaDecoder,
    decompressor: zlibDecompressor,
    device: { hasPermission: async () => sources.hasLocationAccess },
  };

  async function importSources(
    request: Partial<ImportRequest>,
    context?: Partial<OperationContext>,
  ) {
    const job = createImportJob(request);
    await runImport(dependencies, job, { ...createOperationContext(), ...context });
    return job;
  }

  /** As Try again does. Returns the summary. */
  async function retryImport(job: ImportJob) {
    job.retryFailures();
    await runImport(dependencies, job, createOperationContext());
    return formatImportSummary(job);
  }

  /** As answering yes to both questions does. */
  async function confirmDeletion(job: ImportJob) {
    const context = createOperationContext();
    const readBack = await readBackCopies(dependencies, job, context);
    await deleteOriginals(dependencies, job, readBack, context);
  }

  return { ...testVault, sources, dependencies, importSources, retryImport, confirmDeletion };
}
