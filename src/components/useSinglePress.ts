import { useState } from 'react';
import { useGuardedPress } from './useGuardedPress';

/** A guarded press that also says, from the first moment, whether its handler is running. */
export function useSinglePress(onPress: () => unknown) {
  const [running, setRunning] = useState(false);
  function beginWait() {
    setRunning(true);
    return () => setRunning(false);
  }
  return { press: useGuardedPress(onPress, { beginWait }), running };
}
