/** A small seeded generator, so that one seed always gives one logbook. */
export function createRandom(seed: number) {
  let state = Math.imul(seed, 2654435761) >>> 0;
  const next = () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
  return {
    chance: (probability: number) => next() < probability,
    below: (limit: number) => Math.floor(next() * limit),
    /** Roughly normal, with `spread` as its standard deviation. */
    around: (centre: number, spread: number) => centre + (next() + next() + next() - 1.5) * 2 * spread,
  };
}
