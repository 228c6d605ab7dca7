import { createHash } from 'node:crypto';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export type Random = ReturnType<typeof seededRandom>;

export function seededRandom(seed: number | string) {
  const generator = xoroshiro128plus(
    createHash('sha256').update(String(seed)).digest().readInt32BE(),
  );
  const next = () => uniformFloat64(generator);
  const below = (limit: number) => Math.floor(next() * limit);
  return {
    next,
    below,
    chance: (probability: number) => next() < probability,
    pick: <Item>(items: readonly Item[]): Item | undefined => items[below(items.length)],
    weighted<Item>(items: readonly Item[], weightOf: (item: Item) => number): Item {
      let rest = next() * items.reduce((sum, item) => sum + weightOf(item), 0);
      return items.find((item) => (rest -= weightOf(item)) < 0)!;
    },
    /** An independent sequence, so that one part's draws do not shift another's. */
    fork: (name: string) => seededRandom(`${seed}/${name}`),
  };
}
