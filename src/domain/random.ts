import { sortBy, sumBy } from "./arrays";

/** Returns a number in [0, 1). */
export type RandomSource = () => number;

/** 32-bit FNV-1a. Storage shard names and option order depend on it: do not change it. */
export function hashString(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

/** Park–Miller generator: the same seed gives the same sequence on every platform. */
export function createSeededRandom(seed: string): RandomSource {
  const modulus = 2 ** 31 - 1;
  let state = (hashString(seed) % (modulus - 1)) + 1;
  return () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}

export function shuffleItems<Item>(items: readonly Item[], random: RandomSource): Item[] {
  return sortBy(items, random);
}

/** Picks one item with a probability proportional to its weight. */
export function pickWeightedItem<Item>(
  items: readonly Item[],
  getWeight: (item: Item) => number,
  random: RandomSource,
): Item | undefined {
  let remainingWeight = random() * sumBy(items, getWeight);
  for (const item of items) {
    remainingWeight -= getWeight(item);
    if (remainingWeight < 0) return item;
  }
  return items.at(-1);
}
