import { useEffect, useId, useLayoutEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

const useClosing = create<{ ids: string[] }>(() => ({ ids: [] }));
const release = (id: string) =>
  useClosing.setState(({ ids }) => ({ ids: ids.filter(other => other !== id) }));

/** Holds a sheet back while another slides away, since iOS would silently fail to present it. */
export function useSheetTurn(visible: boolean) {
  const id = useId();
  const [shown, setShown] = useState(false);
  const closing = useClosing(({ ids }) => ids.includes(id));
  const waiting = useClosing(({ ids }) => visible && ids.length > 0);

  useLayoutEffect(() => {
    if (visible || !shown) return;
    useClosing.setState(({ ids }) => ({ ids: [...ids, id] }));
    setShown(false);
  }, [id, shown, visible]);

  // Reads the store afresh: a sibling may have begun to close in this same commit.
  useEffect(() => {
    if (!visible || shown || useClosing.getState().ids.length > 0) return;
    // A sheet makes room only for a keyboard that opens after it.
    Keyboard.dismiss();
    setShown(true);
  }, [visible, shown, waiting]);

  useEffect(() => () => release(id), [id]);

  return { shown, closing, endTurn: () => release(id) };
}
