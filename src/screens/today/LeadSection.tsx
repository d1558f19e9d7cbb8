import { shiftDate } from '@topoff/core/dates';
import { nextMeal, type NextMeal } from '@topoff/core/progress/nextMeal';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Loaded } from '../../components/Loaded';
import { NextMealCard } from '../../components/today/NextMealCard';
import { RecapCard } from '../../components/today/RecapCard';
import { useWallClock } from '../../state/useAthlete';
import { useCatalog } from '../../state/useCatalog';
import { useDay } from '../../state/useJournal';
import { useMenu } from '../meals/useMenu';
import type { AthleteDay } from './LoadedDay';
import { MealActions } from './MealActions';

interface Props extends AthleteDay {
  plate?: boolean;
  readOnly?: boolean;
  onShowDate?(date: string): void;
}

/** By now even the longest late workout has had its recovery meal, so yesterday needn't be read. */
const LAST_NIGHT_ENDS = 7 * 60;
const CARD_HEIGHT = [190];

function NextMealSection({
  athlete,
  day,
  next,
  plate = false,
  readOnly,
}: Props & { next: NextMeal }) {
  const catalog = useCatalog();
  const data = useMenu(athlete, day)?.find(({ target }) => target.key === next.meal.key);
  return (
    <Loaded from={{ ...catalog, data }} heights={CARD_HEIGHT}>
      {slot => (
        <NextMealCard
          slot={slot}
          minutesUntil={next.minutesUntil}
          assignedBy={day.assignment?.assignedByName}
        >
          {!readOnly && <MealActions athlete={athlete} day={day} slot={slot} plate={plate} />}
        </NextMealCard>
      )}
    </Loaded>
  );
}

export function LeadSection(props: Props) {
  const { athlete, day, readOnly = false, onShowDate } = props;
  const { t } = useTranslation();
  const now = useWallClock(athlete.userId);
  const isToday = day.date === now.date;
  const smallHours = isToday && now.minute < LAST_NIGHT_ENDS;
  const other = useDay(athlete.userId, smallHours ? shiftDate(day.date, -1) : day.date).data;
  const yesterday = smallHours ? other : undefined;
  const next = isToday ? nextMeal(day, now.minute, yesterday) : null;

  if (next) {
    return (
      <NextMealSection
        {...props}
        day={next.date === yesterday?.date ? yesterday : day}
        next={next}
      />
    );
  }
  return (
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
}
