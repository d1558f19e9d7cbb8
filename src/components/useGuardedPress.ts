import { useRef } from 'react';
import { errorText } from '../i18n/errorText';
import { useToast } from './useToast';

export const DOUBLE_TAP_MS = 400;

interface Options {
  /** A save on the phone is over before a double tap is, so presses are ignored this much longer. */
  restMs?: number;
  /** Told when the handler starts. It returns the function to tell when that has ended. */
  beginWait?(): () => void;
}

/** Ignores presses while an async handler runs, and shows a failure that the handler left uncaught. */
export function useGuardedPress(onPress: () => unknown, { restMs, beginWait }: Options = {}) {
  const toast = useToast();
  const locked = useRef(false);

  function release() {
    locked.current = false;
  }

  return async () => {
    if (locked.current) return;
    const outcome = onPress();
    if (!(outcome instanceof Object && 'then' in outcome)) return;
    locked.current = true;
    const endWait = beginWait?.();
    try {
      await outcome;
      if (restMs) setTimeout(release, restMs);
      else release();
    } catch (error) {
      release();
      toast.error(errorText(error));
    }
    endWait?.();
  };
}
