import type { Athlete } from '@topoff/core/schemas/profile';
import { useMemo } from 'react';
import { useCatalog } from '../../state/useCatalog';
import { useHeldDays } from '../../state/useJournal';
import { menuOf } from '../meals/useMenu';

/** Each athlete's menu for each of these days, from the phone's own copies. */
export function useMenus(athletes: readonly Athlete[], from: string, to: string) {
  const { data: catalog, error, refetch } = useCatalog();
  const days = useHeldDays(
    athletes.map(athlete => athlete.userId),
    { from, to },
  );
  const data = useMemo(() => {
    if (!catalog || !days) return undefined;
    const menus = athletes.flatMap(athlete =>
      days
        .filter(day => day.plan.athleteId === athlete.userId)
        .map(day => ({ athlete, day, menu: menuOf(catalog, athlete, day) })),
    );
    return { catalog, menus };
  }, [athletes, catalog, days]);
  return { data, error, refetch };
}
