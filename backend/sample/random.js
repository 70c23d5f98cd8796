import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

/** Seeded, so that samples and benchmarks can be repeated. */
export function seededRandom(seed) {
  const generator = xoroshiro128plus(seed);
  const between = (min, max) => unsafeUniformIntDistribution(min, max, generator);
  const fraction = () => between(0, 2 ** 30 - 1) / 2 ** 30;
  return {
    between,
    fraction,
    chance: (probability) => fraction() < probability,
    pick: (items) => items[between(0, items.length - 1)],
    /** `weights` is { value: weight }. */
    weighted(weights) {
      const entries = Object.entries(weights);
      let left = fraction() * entries.reduce((sum, [, weight]) => sum + weight, 0);
      return entries.find(([, weight]) => (left -= weight) < 0)[0];
    },
    some(items, count) {
      const pool = [...items];
      return Array.from(
        { length: Math.min(count, pool.length) },
        () => pool.splice(between(0, pool.length - 1), 1)[0],
      );
    },
  };
}
