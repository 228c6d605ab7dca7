import { createHash } from 'node:crypto';

export type Random = ReturnType<typeof seededRandom>;

export function seededRandom(seed: number | string) {
  let draws = 0;
  const next = () =>
    createHash('sha256').update(`${seed}:${draws++}`).digest().readUInt32BE() / 2 ** 32;
  const below = (limit: number) => Math.floor(next() * limit);
  return {
    below,
    chance: (probability: number) => next() < probability,
    pick: <Item>(items: readonly Item[]): Item | undefined => items[below(items.length)],
    /** An independent sequence, so that one part's draws do not shift another's. */
    fork: (name: string) => seededRandom(`${seed}/${name}`),
  };
}
