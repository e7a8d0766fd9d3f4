/* eslint-disable no-bitwise -- hashing */

export type Chance = ReturnType<typeof createChance>;

function scramble(value: number): number {
  value = Math.imul(value ^ (value >>> 16), 0x21f0aaad);
  value = Math.imul(value ^ (value >>> 15), 0x735a2d97);
  return (value ^ (value >>> 15)) >>> 0;
}

export function createChance(seed: number) {
  let state = scramble(seed);
  const next = () => scramble((state = (state + 0x9e3779b9) | 0));
  const fraction = () => next() / 2 ** 32;
  const below = (limit: number) => Math.floor(fraction() * limit);
  const word = () => next().toString(16).padStart(8, '0');

  return {
    seed: next,
    fraction,
    below,
    word,
    oneIn: (count: number) => below(count) === 0,
    pick: <Item>(items: readonly Item[]) => items[below(items.length)],
    uuid: () =>
      (word() + word() + word() + word()).replace(
        /(.{8})(.{4}).(.{3}).(.{3})/,
        '$1-$2-4$3-8$4-',
      ),
    /** Picks the same record when others are left out, so a shortened story keeps its plot. */
    pickRecord<Item extends { id: string }>(items: Item[]): Item | undefined {
      const salt = next();
      const rank = ({ id }: Item) => scramble(salt ^ parseInt(id, 16));
      return [...items].sort((one, other) => rank(one) - rank(other))[0];
    },
  };
}
