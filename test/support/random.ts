export interface Random {
  /** Uniform in `[min, max)`. */
  getNumber(min: number, max: number): number;
  getElement<Element>(elements: readonly Element[]): Element;
}

/** Mulberry32, seeded with the FNV-1a hash of `seed`. For pictures, never for keys. */
export function createRandom(seed: string): Random {
  let state = [...seed].reduce(
    (hash, character) => Math.imul(hash ^ character.charCodeAt(0), 0x01000193),
    0x811c9dc5,
  );
  function getNumber(min: number, max: number): number {
    state = (state + 0x6d2b79f5) | 0;
    let value = Math.imul(state ^ (state >>> 15), state | 1);
    value ^= value + Math.imul(value ^ (value >>> 7), value | 61);
    return min + (((value ^ (value >>> 14)) >>> 0) / 2 ** 32) * (max - min);
  }
  return {
    getNumber,
    getElement: (elements) => elements[Math.floor(getNumber(0, elements.length))]!,
  };
}
