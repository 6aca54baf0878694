import { wrap } from 'comlink';
import { pMapIterable } from 'p-map';
import { createVault, locateVault } from '../../src/lib/vault';
import type { Platform } from '../../src/ports/platform';
import type { VaultStorage } from '../../src/ports/vault-storage';
import { createAlbum } from '../../src/services/catalog/album-operations';
import type { SampleWorkerApi } from '../workers/sample-worker';
import { addFiles, type VaultFile } from '../../test/support/add-files';
import { listSampleFiles, type SampleFile } from './sample-files';
import { SAMPLE_KDF_LIMITS, SAMPLE_PASSWORD } from './sample-password';

const MAX_WORKER_COUNT = 4;

/** By album name, a pattern for the names of its items. */
const ALBUM_PATTERNS = {
  'By the water': /lake|sail|cove|fjord|ferry|lac |plage|calanques|tofino/i,
  'Night skies': /night|moon|lights\.|tromsø/i,
  'In bloom': /flower|tulip|cosmos|lavender|valensole|meadow|bulb/i,
  Balloons: /balloon|flight|launch/i,
};

/** Generates the sample vault on an empty drive. `onProgress` receives a fraction, 0 to 1. */
export async function writeSampleVault(
  { sodium, mediaDecoder }: Platform,
  drive: VaultStorage,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const vault = await createVault(
    { storage: await locateVault(drive), sodium },
    { name: 'Our photos', password: SAMPLE_PASSWORD, kdfLimits: SAMPLE_KDF_LIMITS },
  );
  const workers = Array.from(
    { length: Math.min(navigator.hardwareConcurrency, MAX_WORKER_COUNT) },
    () => new Worker('/vendor/workers/sample-worker.js'),
  );
  const workerApis = workers.map((worker) => wrap<SampleWorkerApi>(worker));
  const files = listSampleFiles();
  let generatedCount = 0;

  async function generateFile(
    { createContent, ...file }: SampleFile,
    index: number,
  ): Promise<VaultFile> {
    const buffer = await createContent(workerApis[index % workers.length]!);
    onProgress?.(++generatedCount / files.length);
    return { ...file, buffer };
  }

  try {
    const concurrency = files.length;
    await addFiles(vault, mediaDecoder, pMapIterable(files, generateFile, { concurrency }));
    for (const [albumName, pattern] of Object.entries(ALBUM_PATTERNS)) {
      const items = vault.getIndex().items.filter(({ name }) => pattern.test(name));
      await createAlbum(
        vault,
        albumName,
        items.map(({ id }) => id),
      );
    }
    await vault.waitUntilIdle();
  } finally {
    for (const worker of workers) worker.terminate();
    await vault.close();
  }
}
