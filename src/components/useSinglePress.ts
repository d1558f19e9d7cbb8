import { useRef, useState } from 'react';
import { errorText } from '../i18n/errorText';
import { useToast } from './useToast';

/** Ignores presses while an async handler runs, and shows a failure that the handler left uncaught. */
export function useSinglePress(onPress: () => unknown) {
  const toast = useToast();
  const [running, setRunning] = useState(false);
  // State alone would let a second tap through before the next render.
  const locked = useRef(false);

  async function press() {
    if (locked.current) return;
    const outcome = onPress();
    if (!(outcome instanceof Object && 'then' in outcome)) return;
    locked.current = true;
    setRunning(true);
    try {
      await outcome;
    } catch (error) {
      toast.error(errorText(error));
    } finally {
      locked.current = false;
      setRunning(false);
    }
  }

  return { press, running };
}
