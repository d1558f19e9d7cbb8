import { useCallback, useState } from 'react';

/** A save on the phone is over sooner, and needs no spinner. */
export const NOTICEABLE_MS = 150;

/** Whether any wait is long enough for a spinner. `beginWait` returns the function that ends it. */
export function useSpinner() {
  const [longWaits, setLongWaits] = useState(0);
  const beginWait = useCallback(() => {
    let noticed = false;
    const timer = setTimeout(() => {
      noticed = true;
      setLongWaits(count => count + 1);
    }, NOTICEABLE_MS);
    return () => {
      clearTimeout(timer);
      if (noticed) setLongWaits(count => count - 1);
    };
  }, []);
  return { noticeable: longWaits > 0, beginWait };
}
