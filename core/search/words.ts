const JOINERS = new Set(['a', 'and', 'in', 'n', 'of', 'on', 'the', 'w', 'with']);

/** Lower-case words without accents, apostrophes or joiners such as "and". */
export function wordsOf(text: string): string[] {
  const words = text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .split(/[^\p{L}\d]+/u)
    .filter(word => word !== '');
  const telling = words.filter(word => !JOINERS.has(word));
  // On its own, "on" is the start of "onion".
  return telling.length > 0 ? telling : words;
}

/** A test of whether each typed word starts a word of some text. */
export function matcherFor(query: string): (text: string) => boolean {
  const typed = wordsOf(query);
  return text => {
    const words = typed.length > 0 ? wordsOf(text) : [];
    return typed.every(start => words.some(word => word.startsWith(start)));
  };
}

/** As "chicken an" does, on the way to "chicken and rice". */
export const endsInHalfAJoiner = (words: readonly string[]) =>
  words.length > 1 && ['an', 'wi', 'wit'].includes(words[words.length - 1] ?? '');

/** The word that says what a thing is: "bread" in "Banana bread, toasted". */
export const headWordOf = (name: string) =>
  wordsOf(name.replace(/(,| \(| with | on | in ).*/, '')).pop();

/** What the word might be in the other number. Wrong guesses match nothing. */
export function otherNumbersOf(word: string): string[] {
  if (word.length < 3) {
    return [];
  }
  return word.endsWith('s')
    ? [word.slice(0, -1), word.replace(/es$/, ''), word.replace(/ies$/, 'y')]
    : [`${word}s`, `${word}es`, word.replace(/y$/, 'ies')];
}

/** The word with each pair of neighboring letters swapped. */
export const transpositionsOf = (word: string) =>
  Array.from(
    { length: word.length - 1 },
    (_, at) => word.slice(0, at) + word.charAt(at + 1) + word.charAt(at) + word.slice(at + 2),
  );
