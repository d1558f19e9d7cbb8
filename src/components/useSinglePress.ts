import { useRef, useState } from 'react';
import { errorText } from '../i18n/errorText';
import { useToast } from './useToast';

export const DOUBLE_TAP_MS = 400;
/** A save on the phone is over sooner, and needs no spinner. */
export const NOTICEABLE_MS = 150;

/**
 * Ignores presses while an async handler runs, and shows a failure that the handler left uncaught.
 * A save on the phone is over before a double tap is, so `running` lasts `restMs` longer.
 */
export function useSinglePress(onPress: () => unknown, restMs = 0) {
  const toast = useToast();
  const [running, setRunning] = useState(false);
  const [slow, setSlow] = useState(false);
  // State alone would let a second tap through before the next render.
  const locked = useRef(false);

  function release() {
    locked.current = false;
    setRunning(false);
  }

  async function showSlow(work: Promise<unknown>) {
    setSlow(true);
    await work;
    setSlow(false);
  }

  async function finish(outcome: unknown) {
    try {
      await outcome;
      if (restMs > 0) setTimeout(release, restMs);
      else release();
    } catch (error) {
      release();
      toast.error(errorText(error));
    }
  }

  async function press() {
    if (locked.current) return;
    const outcome = onPress();
    if (!(outcome instanceof Object && 'then' in outcome)) return;
    locked.current = true;
    setRunning(true);
    const work = finish(outcome);
    const timer = setTimeout(() => showSlow(work), NOTICEABLE_MS);
    await work;
    clearTimeout(timer);
  }

  return { press, running, slow };
}
