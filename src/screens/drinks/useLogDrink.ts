import type { Beverage } from '@topoff/core/schemas/catalog';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useHaptics } from '../../components/UiAdaptersProvider';
import { useToast } from '../../components/useToast';
import { formatVolume } from '../../i18n/formatAmounts';
import { useJournalActions } from '../../state/useJournal';
import { useUnits } from '../../state/usePreferences';

/** Logs a drink and says so, with Undo. */
export function useLogDrink(athleteId: string, date: string) {
  const { t } = useTranslation();
  const { logDrink } = useJournalActions(athleteId);
  const haptics = useHaptics();
  const toast = useToast();
  const units = useUnits();
  return useCallback(
    async (beverage: Beverage, volumeMl: number) => {
      const onUndo = await logDrink({ date, beverageId: beverage.id, beverage, volumeMl });
      haptics.saved();
      const logged = () =>
        t('drinks.logged', { name: beverage.name, volume: formatVolume(volumeMl, units) });
      toast.show(logged, { onUndo });
    },
    [logDrink, date, haptics, toast, t, units],
  );
}
