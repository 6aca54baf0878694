import { zlibDecompressor } from '../../cli/adapters/zlib-decompressor';
import { createAndroidDecompressor } from '../../src/platform/android-decompressor';
import { FakeVaultNative } from '../android/fake-vault-native';
import { decompressorContract } from './port-contracts';

const native = new FakeVaultNative();

// The browser's adapter runs the same contract in Chromium.
describe.each([
  ['zlib', zlibDecompressor],
  ['vault-native', createAndroidDecompressor(native)],
])('Decompressor on %s', (_name, decompressor) => {
  test.each(Object.entries(decompressorContract))('%s', async (_title, runCase) => {
    await runCase(decompressor);
    expect(native.entryDecoders.size).toBe(0);
  });
});
