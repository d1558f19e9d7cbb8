import { nextMeal } from '@topoff/core/progress/nextMeal';
import { Button } from '../../components/Button';
import { Handover } from '../../components/Handover';
import { RecapCard } from '../../components/today/RecapCard';
import { t } from '../../i18n/i18n';
import type { ShownDay } from './LoadedDay';
import { NextMealSection } from './NextMealSection';

interface Props extends ShownDay {
  plate?: boolean;
  readOnly?: boolean;
  onShowDate?(date: string): void;
}

export function LeadSection({
  athlete,
  day,
  now,
  yesterday,
  plate = false,
  readOnly = false,
  onShowDate,
}: Props) {
  const isToday = day.date === now.date;
  const next = isToday ? nextMeal(day, now.minute, yesterday) : null;

  const recap = (
    <RecapCard day={day} today={now.date} readOnly={readOnly} awaitedMeal={next?.meal}>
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
  const oneTapLeft = !readOnly && next?.meal === day.plan.meals.at(-1);
  return isToday ? <Handover from={meal} to={recap} soon={oneTapLeft} /> : recap;
}
