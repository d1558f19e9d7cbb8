import type { MenuSlot } from '@topoff/core/food/menu';
import { isSchoolDay } from '@topoff/core/food/occasions';
import { packingList } from '@topoff/core/food/packingList';
import { spansOf } from '@topoff/core/plan/schedule';
import type { Catalog } from '@topoff/core/schemas/catalog';
import type { Day } from '@topoff/core/schemas/day';
import type { Athlete } from '@topoff/core/schemas/profile';
import { formatVolume } from '../../i18n/formatAmounts';
import { formatTime } from '../../i18n/formatDates';
import { formatFacts } from '../../i18n/formatLists';
import { t } from '../../i18n/i18n';
import { amountText, type Display } from '../meals/wording';
import { slotName } from '../today/slots';
import type { ChecklistGroup } from './checklist';

export interface MenuOfDay {
  athlete: Athlete;
  day: Day;
  menu: MenuSlot[];
}

/** "School · Swim practice at 16:00" */
export function outingsText(day: Day): string {
  const workouts = spansOf(day.workouts).map(({ workout }) =>
    t('prep.packing.workout', { type: workout.type, time: formatTime(workout.startTime) }),
  );
  const outings = [...(isSchoolDay(day) ? [t('prep.packing.school')] : []), ...workouts];
  return formatFacts(outings) || t('prep.packing.home');
}

export function packingGroups(
  catalog: Catalog,
  { athlete, day, menu }: MenuOfDay,
  display: Display,
): ChecklistGroup[] {
  const { units } = display;
  const { food, icePack, waterMl, bottlesMl, refills } = packingList(
    catalog,
    day,
    menu,
    athlete.bottlesMl,
  );
  const keysOf = (...parts: (string | number)[]) => [
    [athlete.userId, day.date, ...parts].join(' '),
  ];

  const meals = food.map(({ target, helpings }) => ({
    label: t('prep.packing.meal', { time: formatTime(target.time), meal: slotName(target) }),
    lines: helpings.map((helping, index) => ({
      keys: keysOf(target.key, helping.mealId, index),
      title: helping.serving.name,
      subtitle: amountText(helping, display),
    })),
  }));
  const water = {
    label: t('prep.packing.water', { volume: formatVolume(waterMl, units) }),
    lines: bottlesMl.map((ml, index) => {
      const volume = formatVolume(ml, units);
      const refilled = index === 0 && refills > 0;
      return {
        keys: keysOf('bottle', ml, index),
        title: t('prep.packing.bottle'),
        subtitle: refilled ? t('prep.packing.refill', { volume, count: refills }) : volume,
      };
    }),
  };
  const cold = {
    label: t('prep.packing.keepCold'),
    lines: icePack ? [{ keys: keysOf('ice'), title: t('prep.packing.icePack') }] : [],
  };
  return [...meals, cold, water].filter(group => group.lines.length > 0);
}
