import { replaceEqualDeep } from '@tanstack/react-query';

// zustand's `shallow` builds two Maps a call, and every open screen asks this on every write.
const same = (a: readonly unknown[], b: readonly unknown[]) =>
  a.length === b.length && a.every((input, at) => input === b[at]);

/** Works a value out again only when its inputs change, and keeps each part that came out equal. */
export function createMemo<Value>() {
  const results = new Map<string, { inputs: readonly unknown[]; value: Value }>();
  return (key: string, inputs: readonly unknown[], derive: () => Value): Value => {
    const last = results.get(key);
    if (last && same(last.inputs, inputs)) {
      return last.value;
    }
    const value = replaceEqualDeep(last?.value, derive());
    results.set(key, { inputs, value });
    return value;
  };
}
