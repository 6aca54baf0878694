import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { estimateColorGains } from '../../src/lib/media/enhance/color-cast';
import { createPhotoVault, decodeTestPhoto } from '../support/create-photo-vault';
import { loadSkia, measureCastRemoval } from '../support/enhancement';
import { createHalfSizeCopy } from '../support/sample-photos';
import type { Corpus, CorpusCheck } from './corpus';

const COPY_SUFFIX = ' copy';
const CAST_GAINS = { warm: [1.15, 1, 0.8], cool: [0.8, 0.95, 1.15], tungsten: [1, 0.9, 0.6] };

/** The orientation samples show one scene, as do the two exposures of the Canon HDR pair. */
function getSceneName(name: string): string {
  return name.replace(COPY_SUFFIX, '').replace(/(Landscape|canon_hdr)_.*/, '$1');
}

export async function createChecks({ files }: Corpus): Promise<CorpusCheck[]> {
  const photos = files
    .filter((file) => file.kind === 'photo')
    .map((file) => ({
      name: file.path,
      buffer: readFileSync(file.absolutePath),
      features: file.features,
    }));
  const galleryPhotos = photos.filter(
    ({ name, features }) => features.includes('gallery') && !name.endsWith('.heic'),
  );
  const copies = await Promise.all(
    galleryPhotos.map(async ({ name, buffer }) => ({
      name: name + COPY_SUFFIX,
      buffer: await createHalfSizeCopy(buffer),
    })),
  );
  const { vault, findGroupNames } = await createPhotoVault([...photos, ...copies]);
  const groups = await findGroupNames();
  await vault.close();
  const skia = await loadSkia();
  const images = await Promise.all(
    galleryPhotos.map(({ buffer }) => decodeTestPhoto(buffer, 200_000)),
  );

  const groupedCount = galleryPhotos.filter(({ name }) =>
    groups.some((group) => group[0] === name && group.includes(name + COPY_SUFFIX)),
  ).length;
  const unchangedCount = images.filter((image) =>
    estimateColorGains(image).every((gain) => Math.abs(gain - 1) <= 0.05),
  ).length;
  const checks: CorpusCheck[] = [
    {
      title: `${groupedCount} of ${galleryPhotos.length} gallery photos group with a half-size, quality-60 copy`,
      runCheck: () => assert.ok(groupedCount >= 0.95 * galleryPhotos.length),
    },
    {
      title: 'the nine orientation samples are in one group',
      runCheck: () =>
        assert.deepEqual(
          groups
            .map((group) => group.filter((name) => /Landscape_\d\.jpg$/.test(name)).length)
            .filter((sampleCount) => sampleCount > 0),
          [9],
        ),
    },
    {
      title: 'no two different scenes group',
      runCheck: () =>
        assert.deepEqual(
          groups.filter((group) => new Set(group.map(getSceneName)).size > 1),
          [],
        ),
    },
    {
      title: `colour correction changes ${unchangedCount} of ${images.length} gallery photos by 5% or less`,
      runCheck: () => assert.ok(unchangedCount >= 0.75 * images.length),
    },
  ];
  for (const [castName, gains] of Object.entries(CAST_GAINS)) {
    const shares: number[] = [];
    for (const image of images) shares.push(await measureCastRemoval(skia, image, gains));
    const median = shares.sort((left, right) => left - right)[(shares.length - 1) >> 1]!;
    checks.push({
      title: `colour correction removes a median ${Math.round(median * 100)}% of a ${castName} cast`,
      runCheck: () => assert.ok(median >= 0.7),
    });
  }
  return checks;
}
