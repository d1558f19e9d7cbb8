import { useEffect, useRef, useState } from 'react';

const HOLD_MS = 10_000;

/** Keeps `live` as it was at the first of a run of touches, until they have stopped for a while. */
export function useHeldValue<Value>(live: Value) {
  const [held, setHeld] = useState<Value>();
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  const release = () => setHeld(undefined);

  function hold(value: Value) {
    setHeld(value);
    clearTimeout(timer.current);
    timer.current = setTimeout(release, HOLD_MS);
  }

  return { held, touch: () => hold(held ?? live), renew: () => hold(live), release };
}
