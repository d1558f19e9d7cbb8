import { useEffect, useRef, useState } from 'react';
import { errorText } from '../i18n/errorText';
import { useToast } from './useToast';

export const DOUBLE_TAP_MS = 400;

/**
 * Ignores presses while an async handler runs, and shows a failure that the handler left uncaught.
 * A save on the phone is over before a double tap is, so `restMs` ignores them for that much longer.
 */
export function useSinglePress(onPress: () => unknown, restMs = 0) {
  const toast = useToast();
  const [running, setRunning] = useState(false);
  const [resting, setResting] = useState(false);
  // State alone would let a second tap through before the next render.
  const locked = useRef(false);

  useEffect(() => {
    if (!resting) return;
    const timer = setTimeout(() => {
      locked.current = false;
      setResting(false);
    }, restMs);
    return () => clearTimeout(timer);
  }, [resting, restMs]);

  async function press() {
    if (locked.current) return;
    const outcome = onPress();
    if (!(outcome instanceof Object && 'then' in outcome)) return;
    locked.current = true;
    setRunning(true);
    try {
      await outcome;
      locked.current = restMs > 0;
      setResting(restMs > 0);
    } catch (error) {
      locked.current = false;
      toast.error(errorText(error));
    } finally {
      setRunning(false);
    }
  }

  return { press, running, resting };
}
