import { assignMeals, clearMeals } from '@topoff/core/api/mealPlans';
import { followTargets } from '@topoff/core/food/followTargets';
import type { AssignedMeal } from '@topoff/core/schemas/day';
import { placeMeals } from '@topoff/core/staff/draftDay';
import { useState } from 'react';
import { useApiMutation } from '../../state/useApi';
import { useToday } from '../../state/useAthlete';
import { useCatalog } from '../../state/useCatalog';
import { useDay } from '../../state/useJournal';

interface Draft {
  date: string;
  meals: AssignedMeal[];
}

const without = (drafts: Draft[], date: string) => drafts.filter(draft => draft.date !== date);

/** The day on show, and the unsaved meals of every day, so that moving between days loses nothing. */
export function useDayDrafts(athleteId: string, openAt: string) {
  const today = useToday(athleteId);
  const [date, showDate] = useState(openAt);
  const [edited, setEdited] = useState<Draft[]>([]);
  const assign = useApiMutation(assignMeals);
  const clear = useApiMutation(clearMeals);
  const day = useDay(athleteId, date);
  const catalog = useCatalog().data;

  // A day that ends while it is being edited can't be saved, and must not hold up the others.
  const drafts = edited.filter(draft => draft.date >= today);
  const placed = (some: AssignedMeal[]) => (day.data ? placeMeals(day.data.plan, some) : some);
  const saved = day.data?.assignment?.meals ?? [];
  const sized = day.data && catalog ? followTargets(catalog, day.data.plan, saved) : saved;
  const assigned = placed(sized);
  const edits = drafts.find(draft => draft.date === date)?.meals;
  const meals = edits ? placed(edits) : assigned;
  const resized = !edits && sized.some(meal => !saved.includes(meal));

  function change(next: AssignedMeal[]) {
    const differs = JSON.stringify(placed(next)) !== JSON.stringify(assigned);
    setEdited(old => [...without(old, date), ...(differs ? [{ date, meals: next }] : [])]);
  }

  function send(draft: Draft) {
    const params = { id: athleteId, date: draft.date };
    // Those on show have followed any change to the day's workouts.
    const body = { meals: draft.date === date ? meals : draft.meals };
    return body.meals.length > 0 ? assign.run({ params, body }) : clear.run({ params });
  }

  /** Stops at a day that is refused, and shows it. */
  async function save() {
    for (const draft of drafts) {
      try {
        await send(draft);
      } catch (error) {
        showDate(draft.date);
        throw error;
      }
      setEdited(old => without(old, draft.date));
    }
  }

  return { today, date, showDate, day, meals, resized, change, drafts, save };
}
