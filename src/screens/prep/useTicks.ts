import { shiftDate } from '@topoff/core/dates';
import { SHOPPING_DAYS } from '@topoff/core/food/shoppingList';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ticks } from '../../components/prep/checklist';
import { useToast } from '../../components/useToast';
import { errorText } from '../../i18n/errorText';
import { useToday } from '../../state/useAthlete';
import { usePreference } from '../../state/usePreferences';

export type ListKind = 'packing' | 'shopping';

/** What was bought a week ago has been eaten. */
function freshOn(today: string, ticks: Ticks, without: readonly string[] = []): Ticks {
  const lapsed = shiftDate(today, -SHOPPING_DAYS);
  return Object.fromEntries(
    Object.entries(ticks).filter(([key, date]) => date > lapsed && !without.includes(key)),
  );
}

/** What has been checked off a list on this phone, each with the date on which it was. */
export function useTicks(kind: ListKind) {
  const { t } = useTranslation();
  const toast = useToast();
  const today = useToday();
  const [stored, change] = usePreference(`${kind}Ticks`);
  const ticks = freshOn(today, stored);

  const check = useCallback(
    (keys: readonly string[], checked: boolean) =>
      change(old => ({
        ...freshOn(today, old, keys),
        ...Object.fromEntries(checked ? keys.map(key => [key, today]) : []),
      })).catch(error => toast.error(errorText(error))),
    [change, today, toast],
  );

  async function clear(keys: readonly string[]) {
    await change(old => freshOn(today, old, keys));
    toast.show(t('prep.cleared'), { onUndo: () => change(old => ({ ...ticks, ...old })) });
  }

  return { ticks, today, check, clear };
}
