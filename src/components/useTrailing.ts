import { useEffect, useState } from 'react';
import { afterFrame } from '../services/afterFrame';

/** Follows a value one frame behind, for a remark that mustn't hold up the change it is about. */
export function useTrailing<Value>(value: Value): Value {
  const [shown, setShown] = useState(value);
  useEffect(
    () => (value === shown ? undefined : afterFrame(() => setShown(value))),
    [value, shown],
  );
  return shown;
}
