import type { MealSlot } from '@topoff/core/schemas/day';
import type { Helping } from '@topoff/core/schemas/logs';
import { useTranslation } from 'react-i18next';
import { useHaptics } from '../../components/UiAdaptersProvider';
import { useToast } from '../../components/useToast';
import { useJournalActions } from '../../state/useJournal';

/** Logs helpings in a slot, all or none, and offers Undo. */
export function useLogHelpings(athleteId: string, date: string) {
  const { t } = useTranslation();
  const actions = useJournalActions(athleteId);
  const haptics = useHaptics();
  const toast = useToast();

  return async ({ slot, key }: MealSlot, helpings: readonly Helping[]) => {
    const onUndo = await actions.logFood(
      ...helpings.map(helping => ({ ...helping, date, slot, slotKey: key })),
    );
    haptics.saved();
    const name = helpings[0]?.serving.name ?? '';
    toast.show(t('meals.logged', { count: helpings.length, name }), { onUndo });
  };
}
