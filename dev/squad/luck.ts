import { hash } from 'node:crypto';

/** Chance without a sequence: one seed always gives one answer to a question, whenever it is asked. */
export function luckOf(seed: string) {
  const roll = (question: string) =>
    hash('sha256', `${seed} ${question}`, 'buffer').readUInt32BE() / 2 ** 32;
  return {
    happens: (question: string, odds = 0) => roll(question) < odds,
    between: (question: string, min: number, max: number) => min + roll(question) * (max - min),
    pick: <Item>(question: string, items: readonly Item[]): Item | undefined =>
      items[Math.floor(roll(question) * items.length)],
  };
}
