import { decompressorContract } from '../test/contracts/port-contracts';
import { loadAdapters } from './support/adapters';
import { test } from './support/test';

test('DecompressionStream meets the Decompressor contract in Chromium', async ({ page }) => {
  const bundle = await loadAdapters(page);
  for (const title of Object.keys(decompressorContract)) {
    await test.step(title, () =>
      bundle.evaluate(
        (adapters, title) => adapters.decompressorContract[title]!(adapters.browserDecompressor),
        title,
      ),
    );
  }
});
