import { nameOfSaved } from '@topoff/core/food/savedFoods';
import type { SavedFood } from '@topoff/core/schemas/logs';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/useToast';
import { useJournalActions } from '../../state/useJournal';

/** Saves to My foods and says so. */
export function useSaveFood(athleteId: string) {
  const { t } = useTranslation();
  const actions = useJournalActions(athleteId);
  const toast = useToast();
  return async (food: SavedFood) => {
    await actions.saveFood(food);
    toast.show(t('myFoods.saved', { name: nameOfSaved(food) }));
  };
}
