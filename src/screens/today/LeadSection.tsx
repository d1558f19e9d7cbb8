import { shiftDate } from '@topoff/core/dates';
import { nextMeal } from '@topoff/core/progress/nextMeal';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Handover } from '../../components/Handover';
import { RecapCard } from '../../components/today/RecapCard';
import { useDay } from '../../state/useJournal';
import type { ShownDay } from './LoadedDay';
import { NextMealSection } from './NextMealSection';

interface Props extends ShownDay {
  plate?: boolean;
  readOnly?: boolean;
  onShowDate?(date: string): void;
}

/** By now even the longest late workout has had its recovery meal, so yesterday needn't be read. */
const LAST_NIGHT_ENDS = 7 * 60;

export function LeadSection({
  athlete,
  day,
  now,
  plate = false,
  readOnly = false,
  onShowDate,
}: Props) {
  const { t } = useTranslation();
  const isToday = day.date === now.date;
  const smallHours = isToday && now.minute < LAST_NIGHT_ENDS;
  const other = useDay(athlete.userId, smallHours ? shiftDate(day.date, -1) : day.date).data;
  const yesterday = smallHours ? other : undefined;
  const next = isToday ? nextMeal(day, now.minute, yesterday) : null;

  const recap = (
    <RecapCard day={day} today={now.date} readOnly={readOnly}>
      {onShowDate && !isToday && (
        <Button
          pill
          variant="secondary"
          label={t('today.switcher.back')}
          onPress={() => onShowDate(now.date)}
        />
      )}
    </RecapCard>
  );
  const meal = next && (
    <NextMealSection
      athlete={athlete}
      plate={plate}
      readOnly={readOnly}
      day={next.date === yesterday?.date ? yesterday : day}
      next={next}
    />
  );
  return isToday ? <Handover from={meal} to={recap} /> : recap;
}
