declare const valueType: unique symbol;

/** A value that is already written out, so that it can be stored or sent as it is. */
export type JsonText<Value> = string & { readonly [valueType]: Value };

export const jsonOf = <Value>(value: Value) => JSON.stringify(value) as JsonText<Value>;

/** An object, which must not be empty, with one more field whose value is already written out. */
export const jsonWith = <Rest extends object, Key extends string, Value>(
  rest: Rest,
  key: Key,
  value: JsonText<Value>,
) => `{"${key}":${value},${jsonOf(rest).slice(1)}` as JsonText<Rest & Record<Key, Value>>;

export const jsonList = <Value>(items: readonly JsonText<Value>[]) =>
  `[${items.join()}]` as JsonText<Value[]>;
