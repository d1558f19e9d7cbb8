/** Derives a value once for each object, which must not change, and lets it go with that object. */
export function oncePer<Source extends object, Value extends object | string>(
  derive: (source: Source) => Value,
): (source: Source) => Value {
  const derived = new WeakMap<Source, Value>();
  return source => {
    let value = derived.get(source);
    if (!value) {
      value = derive(source);
      derived.set(source, value);
    }
    return value;
  };
}
