import { useCallback, useState } from 'react';
import { useHaptics } from '../UiAdaptersProvider';

export type Selection = ReturnType<typeof useSelection>;

export function useSelection() {
  const haptics = useHaptics();
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);

  const toggle = useCallback(
    (id: string) => {
      haptics.step();
      setIds(before => {
        const after = new Set(before);
        if (!after.delete(id)) after.add(id);
        return after;
      });
    },
    [haptics],
  );

  return {
    /** Null unless selecting. */
    ids,
    toggle,
    add: (more: readonly string[]) => setIds(before => new Set([...(before ?? []), ...more])),
    startOver: () => setIds(new Set()),
    stop: () => setIds(null),
  };
}
