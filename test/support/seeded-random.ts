import type { SodiumApi } from '../../src/ports/sodium-api';
import type { Chooser } from '../fakes/fake-file';
import { testSodium } from './create-test-vault';

export function createSeededChooser(seed: number): Chooser {
  let state = Math.imul(seed + 1, 0x9e3779b1) | 1;
  return (count) => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return Math.floor(((state >>> 0) / 2 ** 32) * count);
  };
}

/** Real ciphers with reproducible ids and nonces. */
export function createSeededSodium(seed: number): SodiumApi {
  const choose = createSeededChooser(seed);
  return {
    ...testSodium,
    fillRandom(target) {
      for (let index = 0; index < target.length; index++) target[index] = choose(256);
    },
  };
}
