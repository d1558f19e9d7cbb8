import { indexNames, matchesAsTyped, matchesAsTypo, type Named, type NameIndex } from './nameIndex';
import { endsInHalfAJoiner, otherNumbersOf, wordsOf } from './words';

export const MAX_RESULTS = 25;
const MAX_QUERY_WORDS = 10;
const MAX_QUERY_LENGTH = 100;

export interface Hit<Entry> {
  entry: Entry;
  /** The share of the query's words that it has. */
  coverage: number;
  score: number;
}

/** `lift` adds to a matching entry's score, where a whole name typed exactly scores about 2. */
export type Finder<Entry> = (query: string, lift?: (entry: Entry) => number) => Hit<Entry>[];

/** The query as typed, and with a space moved where that gives words we know ("hotdog", "pan cake"). */
function readingsOf(index: NameIndex, words: string[]): string[][] {
  const known = (word: string) => [word, ...otherNumbersOf(word)].some(form => index.has(form));
  const readings = endsInHalfAJoiner(words) ? [words, words.slice(0, -1)] : [words];
  words.forEach((word, at) => {
    const next = words[at + 1];
    if (next && known(word + next)) {
      readings.push([...words.slice(0, at), word + next, ...words.slice(at + 2)]);
    }
    const cut = known(word)
      ? -1
      : word.split('').findIndex((_, n) => index.has(word.slice(0, n)) && known(word.slice(n)));
    if (cut > 0 && matchesAsTyped(index, word).length === 0) {
      const halves = [word.slice(0, cut), word.slice(cut)];
      readings.push([...words.slice(0, at), ...halves, ...words.slice(at + 1)]);
    }
  });
  return readings;
}

/** By position: how many of the words each entry has, and their summed weight. */
function tally(index: NameIndex, size: number, words: string[]) {
  const counts = new Uint8Array(size);
  const sums = new Float32Array(size);
  const ofWord = new Float32Array(size);
  const found: number[] = [];
  for (const word of words) {
    const asTyped = matchesAsTyped(index, word);
    ofWord.fill(0);
    for (const match of asTyped.length > 0 ? asTyped : matchesAsTypo(index, word)) {
      match.weights.forEach((weight, position) => {
        const before = ofWord[position] ?? 0;
        const count = counts[position] ?? 0;
        const best = Math.max(before, match.score(weight));
        if (count === 0) {
          found.push(position);
        }
        counts[position] = before === 0 ? count + 1 : count;
        sums[position] = (sums[position] ?? 0) + best - before;
        ofWord[position] = best;
      });
    }
  }
  return { found, counts, sums };
}

/** Each entry once, best first. One that lacks a word shows only when none has them all. */
export function bestHits<Entry>(hits: readonly Hit<Entry>[]): Hit<Entry>[] {
  const coverage = Math.max(...hits.map(hit => hit.coverage));
  return hits
    .filter(hit => hit.coverage === coverage)
    .sort((a, b) => b.score - a.score)
    .filter((hit, at, all) => all.findIndex(other => other.entry === hit.entry) === at)
    .slice(0, MAX_RESULTS);
}

/** Indexes the entries. `standing` is a small lift that settles near ties. */
export function finderOf<Entry extends Named>(
  entries: readonly Entry[],
  standing: (entry: Entry) => number = () => 0,
): Finder<Entry> {
  const index = indexNames(entries);
  const standings = entries.map(standing);

  function topHits(words: string[], lift?: (entry: Entry) => number): Hit<Entry>[] {
    const { found, counts, sums } = tally(index, entries.length, words);
    const most = found.reduce((max, position) => Math.max(max, counts[position] ?? 0), 0);
    const coverage = most / words.length;
    const top: Hit<Entry>[] = [];
    // One letter can match thousands, so the best are kept as they come and the rest never sorted.
    for (const position of coverage >= 0.5 ? found : []) {
      const entry = entries[position];
      if (entry && counts[position] === most) {
        const lifts = (standings[position] ?? 0) + (lift?.(entry) ?? 0);
        const score = (sums[position] ?? 0) / most + lifts;
        if (score > (top[MAX_RESULTS - 1]?.score ?? -Infinity)) {
          const at = top.findIndex(hit => hit.score < score);
          top.splice(at < 0 ? top.length : at, 0, { entry, coverage, score });
          top.length = Math.min(top.length, MAX_RESULTS);
        }
      }
    }
    return top;
  }

  return (query, lift) => {
    const words = wordsOf(query.trim().slice(0, MAX_QUERY_LENGTH)).slice(0, MAX_QUERY_WORDS);
    return bestHits(readingsOf(index, words).flatMap(reading => topHits(reading, lift)));
  };
}
