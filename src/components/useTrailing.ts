import { useEffect, useState } from 'react';
import { afterFrame } from '../services/afterFrame';

/**
 * Follows a value one frame behind, for a remark that mustn't hold up the change it is about.
 * The value of a new `subject`, such as another day, shows at once.
 */
export function useTrailing<Value>(value: Value, subject?: string): Value {
  const [shown, setShown] = useState({ value, subject });
  if (subject !== shown.subject) setShown({ value, subject });
  useEffect(
    () => (value === shown.value ? undefined : afterFrame(() => setShown({ value, subject }))),
    [value, subject, shown],
  );
  return shown.value;
}
