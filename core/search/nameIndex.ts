import SearchableMap from 'minisearch/SearchableMap';
import { headWordOf, otherNumbersOf, transpositionsOf, wordsOf } from './words';

export interface Named {
  name: string;
  otherNames?: readonly string[];
  tags?: readonly string[];
}

/**
 * For each word, how much it says about each entry that has it, by the entry's position.
 * MiniSearch's tree finds the words. Its BM25 scores favor rare words and long documents, and
 * cost an object for every hit, so names are weighed here.
 */
export type NameIndex = SearchableMap<Map<number, number>>;

export interface WordMatch {
  weights: ReadonlyMap<number, number>;
  score: (weight: number) => number;
}

const WEIGHT = { name: 1, otherName: 0.92, tag: 0.9, headWord: 0.15, firstWord: 0.05 };
const CLOSENESS = { otherNumber: 0.98, prefix: 0.8, typo: 0.7 };
/** The weight of one word in a name of two. */
const SHORT_NAME = 1.5;
const TYPO_LENGTH = { one: 4, two: 6, max: 24 };

export function indexNames(entries: readonly Named[]): NameIndex {
  // Gathered apart, so that the tree is walked once for each distinct word.
  const byWord = new Map<string, Map<number, number>>();
  entries.forEach(({ name, otherNames = [], tags = [] }, position) => {
    const add = (word: string, weight: number) => {
      const weights = byWord.get(word) ?? new Map<number, number>();
      byWord.set(word, weights);
      weights.set(position, Math.max(weight, weights.get(position) ?? 0));
    };
    // A word counts for more the more of the name it is, which puts the plain thing first.
    const addName = (text: string, weight: number) => {
      const head = headWordOf(text);
      wordsOf(text).forEach((word, at, { length }) => {
        const place = (word === head ? WEIGHT.headWord : 0) + (at === 0 ? WEIGHT.firstWord : 0);
        add(word, weight * (1 + 1 / length + place));
      });
    };
    addName(name, WEIGHT.name);
    otherNames.forEach(otherName => addName(otherName, WEIGHT.otherName));
    tags.flatMap(wordsOf).forEach(word => add(word, WEIGHT.tag));
  });
  const index: NameIndex = new SearchableMap();
  byWord.forEach((weights, word) => index.set(word, weights));
  return index;
}

const sure = (weights: WordMatch['weights'], closeness: number): WordMatch => ({
  weights,
  score: weight => weight * closeness,
});

/** "ch" more likely means chicken than churro, so a guess goes by how common the word is. */
function guess(weights: WordMatch['weights'], closeness: number): WordMatch {
  const likelihood = closeness * (1 - 1 / (4 + weights.size));
  return {
    weights,
    score: weight => likelihood * Math.min(weight, SHORT_NAME + (weight - SHORT_NAME) / 4),
  };
}

const lookUp = (index: NameIndex, words: string[]) => words.flatMap(word => index.get(word) ?? []);

/** The word itself, its singular or plural, and the words that it begins. */
export function matchesAsTyped(index: NameIndex, word: string): WordMatch[] {
  return [
    ...lookUp(index, otherNumbersOf(word)).map(weights => sure(weights, CLOSENESS.otherNumber)),
    ...Array.from(index.atPrefix(word), ([found, weights]) =>
      found === word && word.length > 1 ? sure(weights, 1) : guess(weights, CLOSENESS.prefix),
    ),
  ];
}

export function matchesAsTypo(index: NameIndex, word: string): WordMatch[] {
  if (word.length < TYPO_LENGTH.one || word.length > TYPO_LENGTH.max) {
    return [];
  }
  const near = index.fuzzyGet(word, word.length < TYPO_LENGTH.two ? 1 : 2);
  return [
    ...lookUp(index, transpositionsOf(word)).map(weights => guess(weights, CLOSENESS.typo)),
    ...Array.from(near.values(), ([weights, edits]) => guess(weights, CLOSENESS.typo ** edits)),
  ];
}
