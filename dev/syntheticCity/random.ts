export type Range = readonly [min: number, max: number];

const MODULUS = 2147483647;
const MULTIPLIER = 48271;

/** Creates a Park-Miller generator. `seed` must be a positive integer. */
export function createRandom(seed: number) {
  let state = seed % MODULUS;

  function nextFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  function nextNumber([min, max]: Range): number {
    return min + nextFraction() * (max - min);
  }

  /** Returns a number between `-limit` and `limit`. */
  function nextJitter(limit: number): number {
    return nextNumber([-limit, limit]);
  }

  /** Divides `range` into adjacent parts whose lengths are roughly within `partLength`. */
  function divideRange([min, max]: Range, partLength: Range): Range[] {
    const meanLength = (partLength[0] + partLength[1]) / 2;
    const partCount = Math.max(1, Math.round((max - min) / meanLength));
    const innerBounds = Array.from(
      { length: partCount - 1 },
      (_, index) =>
        min +
        ((index + 1) * (max - min)) / partCount +
        nextJitter((partLength[1] - partLength[0]) / 4),
    );
    const bounds = [min, ...innerBounds, max];
    return bounds.slice(1).map((end, index) => [bounds[index], end]);
  }

  return {
    divideRange,
    nextJitter,
    nextNumber,
    /** Includes both bounds. */
    nextInteger: ([min, max]: Range) => Math.floor(nextNumber([min, max + 1])),
    nextBoolean: (probability: number) => nextFraction() < probability,
    nextItem: <Item>(items: readonly Item[]) =>
      items[Math.floor(nextFraction() * items.length)],
  };
}

export type Random = ReturnType<typeof createRandom>;
