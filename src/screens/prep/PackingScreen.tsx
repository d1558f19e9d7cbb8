import { shiftDate } from '@topoff/core/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { outingsText, packingGroups } from '../../components/prep/packingGroups';
import { Segments } from '../../components/Segments';
import { firstName } from '../../i18n/firstName';
import { formatDate } from '../../i18n/formatDates';
import type { ScreenProps } from '../../navigation/params';
import { useUser } from '../../state/useAccount';
import { useUnits } from '../../state/usePreferences';
import { useShowsPlate } from '../../state/useShowsPlate';
import { ChecklistView } from './ChecklistView';
import { FillBagActions } from './FillBagActions';
import { useHousehold } from './useHousehold';
import { useMenus } from './useMenus';

// A bag that was begun at night is often finished in the morning.
const DAYS = ['today', 'tomorrow'] as const;
type When = (typeof DAYS)[number];

export function PackingScreen({ route }: ScreenProps<'Packing'>) {
  const { t } = useTranslation();
  const units = useUnits();
  const plate = useShowsPlate(useUser().id);
  const household = useHousehold(route.params?.athleteId);
  const [when, setWhen] = useState<When>('tomorrow');
  const date = shiftDate(household.today, DAYS.indexOf(when));
  const { data, ...loading } = useMenus(household.athletes, date, date);

  const bags = data?.menus.map(menu => {
    const owner = data.menus.length > 1 ? menu.athlete.displayName : undefined;
    const outings = outingsText(menu.day);
    return {
      summary: owner ? t('common.labeled', { label: firstName(owner), value: outings }) : outings,
      groups: packingGroups(data.catalog, menu, { units, plate }).map(group => ({
        ...group,
        owner,
      })),
    };
  });

  return (
    <ChecklistView
      kind="packing"
      title={t(`prep.packing.titles.${when}`)}
      period={formatDate(date, 'long')}
      summary={bags?.map(bag => bag.summary).join('\n')}
      household={household}
      list={{ ...loading, data: bags?.flatMap(bag => bag.groups) }}
      emptyActions={
        household.only && <FillBagActions athleteId={household.only.userId} date={date} />
      }
      controls={
        <Segments<When>
          label={t('prep.packing.day')}
          options={DAYS.map(day => ({ value: day, label: t(`common.${day}`) }))}
          value={when}
          onChange={setWhen}
        />
      }
    />
  );
}
