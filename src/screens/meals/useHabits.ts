import { frequentFoods, recentFoods } from '@topoff/core/food/recents';
import type { Catalog } from '@topoff/core/schemas/catalog';
import { useMemo } from 'react';
import { useSavedFoods } from '../../state/useJournal';
import { useRecentFoodLogs } from '../../state/useRecentLogs';
import type { OpenMeal } from './openMeal';

/** The athlete's own foods, and those they have had lately and often. */
export function useHabits({ athlete, day: { date }, meal }: OpenMeal, catalog: Catalog) {
  const logs = useRecentFoodLogs(athlete.userId);
  const savedFoods = useSavedFoods(athlete.userId);
  return useMemo(() => {
    const pantry = { catalog, savedFoods };
    // Without this meal's own logs, the rows stay under the thumb as they are added.
    const others = logs.filter(log => log.date !== date || log.slotKey !== meal.key);
    return {
      pantry,
      recent: recentFoods(others, pantry, athlete, meal.slot),
      frequent: frequentFoods(others, pantry, athlete),
    };
  }, [catalog, savedFoods, logs, athlete, date, meal]);
}
