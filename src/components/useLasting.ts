import { useEffect, useState } from 'react';

/** Whether a state has lasted this long, so that one that passes at once doesn't flash by. */
export function useLasting(state: boolean, ms: number): boolean {
  const [lasted, setLasted] = useState(false);
  if (lasted && !state) setLasted(false);
  useEffect(() => {
    if (!state) return;
    const timer = setTimeout(() => setLasted(true), ms);
    return () => clearTimeout(timer);
  }, [state, ms]);
  return lasted && state;
}
