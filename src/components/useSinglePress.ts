import { useRef, useState } from 'react';
import { errorText } from '../i18n/errorText';
import { useToast } from './useToast';

export const DOUBLE_TAP_MS = 400;

/**
 * Ignores presses while an async handler runs, and shows a failure that the handler left uncaught.
 * A save on the phone is over before a double tap is, so `running` lasts `restMs` longer.
 * `beginWait`, from `useSpinner`, is told of the handler's own time, without that rest.
 */
export function useSinglePress(onPress: () => unknown, restMs = 0, beginWait?: () => () => void) {
  const toast = useToast();
  const [running, setRunning] = useState(false);
  // State alone would let a second tap through before the next render.
  const locked = useRef(false);

  function release() {
    locked.current = false;
    setRunning(false);
  }

  async function press() {
    if (locked.current) return;
    const outcome = onPress();
    if (!(outcome instanceof Object && 'then' in outcome)) return;
    locked.current = true;
    setRunning(true);
    const endWait = beginWait?.();
    try {
      await outcome;
      if (restMs > 0) setTimeout(release, restMs);
      else release();
    } catch (error) {
      release();
      toast.error(errorText(error));
    }
    endWait?.();
  }

  return { press, running };
}
