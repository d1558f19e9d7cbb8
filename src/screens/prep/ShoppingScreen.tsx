import { shiftDate } from '@topoff/core/dates';
import { SHOPPING_DAYS } from '@topoff/core/food/shoppingList';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { packetWarning, shoppingGroups } from '../../components/prep/shoppingGroups';
import { formatDateRange } from '../../i18n/formatDates';
import type { ScreenProps } from '../../navigation/params';
import { useUser } from '../../state/useAccount';
import { useUnits } from '../../state/usePreferences';
import { useShowsPlate } from '../../state/useShowsPlate';
import { ChecklistView } from './ChecklistView';
import { useHousehold } from './useHousehold';
import { useMenus } from './useMenus';

export function ShoppingScreen({ route }: ScreenProps<'Shopping'>) {
  const { t } = useTranslation();
  const units = useUnits();
  const plate = useShowsPlate(useUser().id);
  const household = useHousehold(route.params?.athleteId);
  const { athletes, today } = household;
  const lastDay = shiftDate(today, SHOPPING_DAYS - 1);
  const { data, ...loading } = useMenus(athletes, today, lastDay);

  const groups = useMemo(() => {
    if (!data) return undefined;
    const weeks = athletes.map(athlete => ({
      athlete,
      slots: data.menus.flatMap(day => (day.athlete === athlete ? day.menu : [])),
    }));
    return shoppingGroups(data.catalog, weeks, { units, plate });
  }, [athletes, data, units, plate]);

  return (
    <ChecklistView
      kind="shopping"
      title={t('prep.shopping.title')}
      period={formatDateRange(today, lastDay)}
      summary={
        data && t('prep.shopping.about', { meals: data.menus.flatMap(day => day.menu).length })
      }
      household={household}
      list={{ ...loading, data: groups }}
      warning={packetWarning(athletes)}
    />
  );
}
