import { createNodeSodium } from '../../cli/adapters/node-sodium';
import { createBrowserSodium } from '../../dev/adapters/browser-sodium';
import { sodiumContract } from './port-contracts';

// The phone's adapter runs the same contract in `npm run test:native`.
describe.each([
  ['sodium-native', createNodeSodium],
  ['WebAssembly', createBrowserSodium],
])('SodiumApi on %s', (_name, createSodium) => {
  test.each(Object.entries(sodiumContract))('%s', async (_title, runCase) => {
    await runCase(await createSodium());
  });
});
