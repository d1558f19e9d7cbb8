import { useEffect, useRef, type ReactElement } from 'react';
import { Deck } from './Deck';
import { DOUBLE_TAP_MS } from './useGuardedPress';
import { useLasting } from './useLasting';
import { useTrailing } from './useTrailing';

interface Props {
  from: ReactElement | null;
  to: ReactElement;
  /** `from` may go with the next tap, so `to` is laid out under it in advance. */
  soon: boolean;
}

/**
 * Shows `to` once `from` is gone. For a moment `from` stays under it, unseen, and keeps its height,
 * or a double tap would land on what lies below.
 */
export function Handover({ from, to, soon }: Props) {
  const last = useRef(from);
  useEffect(() => {
    last.current = from ?? last.current;
  });
  const ready = useTrailing(soon);
  const over = useLasting(!from, DOUBLE_TAP_MS);
  const faces = new Map([['from', over ? null : (from ?? last.current)]]);
  if (!from || ready) faces.set('to', to);
  return <Deck faces={faces} shown={from ? 'from' : 'to'} />;
}
