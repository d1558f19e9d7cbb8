import fc from 'fast-check';

export type Dice = ReturnType<typeof createDice>;

const ROLLS = 700;

export function createDice(seed: number) {
  const rolls = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: ROLLS });
  let next = 0;
  const below = (limit: number) => rolls[next++ % ROLLS]! % limit;
  const pick = <Item>(items: readonly Item[]) => items[below(items.length || 1)]!;
  return {
    below,
    pick,
    weighted: <Item>(choices: readonly [weight: number, item: Item][]) =>
      pick(choices.flatMap(([weight, item]) => Array<Item>(weight).fill(item))),
  };
}
