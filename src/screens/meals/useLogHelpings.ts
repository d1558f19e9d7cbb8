import { sumBy } from '@topoff/core/numbers';
import { waterIn } from '@topoff/core/nutrients';
import type { MealSlot } from '@topoff/core/schemas/day';
import type { Helping } from '@topoff/core/schemas/logs';
import type { Units } from '@topoff/core/units';
import { slotName } from '../../components/today/slots';
import { useHaptics } from '../../components/UiAdaptersProvider';
import { useToast } from '../../components/useToast';
import { formatVolume } from '../../i18n/formatAmounts';
import { t } from '../../i18n/i18n';
import { useJournalActions } from '../../state/useJournal';
import { useUnits } from '../../state/usePreferences';

function loggedText(meal: MealSlot, helpings: readonly Helping[], units: Units) {
  const [first, ...more] = helpings;
  const name = first && more.length === 0 ? first.serving.name : slotName(meal);
  const logged = t('meals.logged', { name });
  const waterMl = sumBy(helpings, helping => waterIn(helping) ?? 0);
  if (waterMl === 0) return logged;
  return `${logged} · ${t('meals.addsWater', { amount: formatVolume(waterMl, units) })}`;
}

/** Logs helpings in a slot, all or none, and offers Undo. */
export function useLogHelpings(athleteId: string, date: string) {
  const actions = useJournalActions(athleteId);
  const haptics = useHaptics();
  const toast = useToast();
  const units = useUnits();

  return async (meal: MealSlot, helpings: readonly Helping[]) => {
    const onUndo = await actions.logFood(
      ...helpings.map(helping => ({ ...helping, date, slot: meal.slot, slotKey: meal.key })),
    );
    haptics.saved();
    toast.show(() => loggedText(meal, helpings, units), { onUndo });
  };
}
