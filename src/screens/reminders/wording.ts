import type { Reminder } from '@topoff/core/reminders/dayReminders';
import { GLASS_ML } from '@topoff/core/units';
import { slotName } from '../../components/today/slots';
import { formatGlasses } from '../../i18n/formatAmounts';
import { formatTime } from '../../i18n/formatDates';
import { t } from '../../i18n/i18n';

/**
 * No food is named, since a closed app can't take that back when an allergy is added elsewhere.
 * No figure is given, which suits plate view too.
 */
export function reminderWords({ meal, workout, waterMl }: Reminder): {
  title: string;
  body: string;
} {
  const glasses = formatGlasses(waterMl / GLASS_ML);
  if (!meal)
    return { title: t('reminders.water.title'), body: t('reminders.water.body', { glasses }) };
  const sentences = [
    workout &&
      meal.purpose !== 'recovery' &&
      t('reminders.startsAt', { time: formatTime(workout.startTime) }),
    waterMl > 0 ? t('reminders.seeMenuWithWater', { glasses }) : t('reminders.seeMenu'),
  ];
  return {
    title: t(`reminders.titles.${meal.purpose}`, {
      meal: slotName(meal),
      workout: workout?.type ?? '',
    }),
    body: sentences.filter(Boolean).join(' '),
  };
}
