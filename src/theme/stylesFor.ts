import { StyleSheet, type TextStyle } from 'react-native';

/** A style for each token, made once, which renders faster than a new object every time. */
export function stylesFor<Name extends string, Value, Style extends TextStyle>(
  tokens: Record<Name, Value>,
  styleOf: (value: Value) => Style,
) {
  const entries = Object.entries<Value>(tokens).map(([name, value]) => [name, styleOf(value)]);
  return StyleSheet.create<Record<Name, Style>>(Object.fromEntries(entries));
}
