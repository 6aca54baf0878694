import { sodiumContract } from '../test/contracts/port-contracts';
import { loadAdapters } from './support/adapters';
import { test } from './support/test';

test('WebAssembly libsodium meets the SodiumApi contract in Chromium', async ({ page }) => {
  const bundle = await loadAdapters(page);
  for (const title of Object.keys(sodiumContract)) {
    await test.step(title, () =>
      bundle.evaluate(
        async (adapters, title) =>
          adapters.sodiumContract[title]!(await adapters.createBrowserSodium()),
        title,
      ),
    );
  }
});
