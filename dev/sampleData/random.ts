const UINT32_RANGE = 2 ** 32;

/** Returns a number from 0 up to, but not including, 1. */
export type RandomSource = () => number;

/** Mulberry32: the same `seed` gives the same sequence on every JavaScript engine. */
export function createRandomSource(seed: number): RandomSource {
  let state = seed;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / UINT32_RANGE;
  };
}

/** Returns an integer from `minimum` to `maximum`, inclusive. */
export function pickInteger(random: RandomSource, minimum: number, maximum: number): number {
  return minimum + Math.floor(random() * (maximum - minimum + 1));
}

export function pickItem<Item>(random: RandomSource, items: readonly Item[]): Item {
  const item = items[pickInteger(random, 0, items.length - 1)];
  if (item === undefined) {
    throw new Error('Invalid items: expected a non-empty array');
  }
  return item;
}

function generateHexWord(random: RandomSource): string {
  return (random() * UINT32_RANGE).toString(16).padStart(8, '0');
}

/** Returns an id in the format of a version 4 UUID. */
export function generateId(random: RandomSource): string {
  const hex = generateHexWord(random) + generateHexWord(random) + generateHexWord(random);
  return `${generateHexWord(random)}-${hex.slice(0, 4)}-4${hex.slice(4, 7)}-a${hex.slice(7, 10)}-${hex.slice(12)}`;
}
