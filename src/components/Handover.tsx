import { useEffect, useRef, type ReactElement } from 'react';
import { Deck } from './Deck';
import { useLasting } from './useLasting';
import { DOUBLE_TAP_MS } from './useSinglePress';

interface Props {
  from: ReactElement | null;
  to: ReactElement;
}

/**
 * Shows `to` once `from` is gone. For a moment `from` stays under it, unseen, and keeps its height,
 * or a double tap would land on what lies below.
 */
export function Handover({ from, to }: Props) {
  const last = useRef(from);
  useEffect(() => {
    last.current = from ?? last.current;
  });
  const over = useLasting(!from, DOUBLE_TAP_MS);
  const faces = new Map([['from', over ? null : (from ?? last.current)]]);
  if (!from) faces.set('to', to);
  return <Deck faces={faces} shown={from ? 'from' : 'to'} />;
}
