const MODULUS = 2147483647;
const MULTIPLIER = 48271;

/** Reducers stay pure by receiving their randomness as a seed. */
export function createShuffleSeed() {
  return Math.floor(Math.random() * MODULUS);
}

/** Returns `getRandomIndex(length)`, backed by the MINSTD generator. */
function createIndexGenerator(seed) {
  let state = (seed % (MODULUS - 1)) + 1;
  return function getRandomIndex(length) {
    state = (state * MULTIPLIER) % MODULUS;
    return state % length;
  };
}

/** Returns a Fisher-Yates permutation of `items`. */
export function shuffleItems(items, seed) {
  const getRandomIndex = createIndexGenerator(seed);
  const result = items.slice();
  for (let index = result.length - 1; index > 0; index -= 1) {
    const otherIndex = getRandomIndex(index + 1);
    const item = result[index];
    result[index] = result[otherIndex];
    result[otherIndex] = item;
  }
  return result;
}

/** Scatters `newItems` uniformly among `items`, which keep their order. */
export function interleaveRandomly(items, newItems, seed) {
  const slots = shuffleItems(items.map(() => null).concat(newItems), seed);
  let itemIndex = 0;
  return slots.map(newItem => newItem ?? items[itemIndex++]);
}
