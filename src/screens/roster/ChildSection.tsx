import { useNavigation } from '@react-navigation/native';
import { shiftDate, toMinute } from '@topoff/core/dates';
import { isLongPast, nextMeal } from '@topoff/core/progress/nextMeal';
import type { Athlete } from '@topoff/core/schemas/profile';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Trophy from 'lucide-react-native/icons/trophy';
import { Button } from '../../components/Button';
import { Loading } from '../../components/Loading';
import { ChildCard, type ComingUp } from '../../components/roster/ChildCard';
import { aboutText } from '../../components/roster/wording';
import { SLOT_ICONS, slotName } from '../../components/today/slots';
import { firstName } from '../../i18n/firstName';
import { formatAgo, formatDay, formatTime } from '../../i18n/formatDates';
import { t } from '../../i18n/i18n';
import { useNow, useWallClock } from '../../state/useAthlete';
import { useDay } from '../../state/useJournal';
import { useStanding } from '../../state/useStanding';

interface Props {
  athlete: Athlete;
  lastSyncedLogAt: string | null | undefined;
  highlighted: boolean;
  onOpen(): void;
}

type Standing = NonNullable<ReturnType<typeof useStanding>>;

const CARD_HEIGHT = [240];

/** The next meal and the next workout, the sooner first. */
function comingUpOf({ day, nextWorkout: workout }: Standing, minute: number): ComingUp[] {
  const next = nextMeal(day, minute);
  const meal = next && !isLongPast(next.minutesUntil) ? next.meal : undefined;
  const meals = meal
    ? [{ icon: SLOT_ICONS[meal.slot], what: slotName(meal), when: formatTime(meal.time) }]
    : [];
  if (!workout) return meals;

  const isToday = workout.date === day.date;
  const time = formatTime(workout.startTime);
  const training = {
    icon: workout.game ? Trophy : Dumbbell,
    what: workout.type,
    when: isToday
      ? time
      : t('roster.family.when', { day: formatDay(workout.date, day.date), time }),
  };
  const trainsFirst = isToday && meal && toMinute(workout.startTime) < meal.minute;
  return trainsFirst ? [training, ...meals] : [...meals, training];
}

export function ChildSection({ athlete, lastSyncedLogAt, highlighted, onOpen }: Props) {
  const navigation = useNavigation();
  const { userId: athleteId, displayName: name } = athlete;
  const now = useNow();
  const { date, minute } = useWallClock(athleteId);
  const standing = useStanding(athleteId, useDay(athleteId, shiftDate(date, 1)).data);
  if (!standing) return <Loading heights={CARD_HEIGHT} />;

  const { foodLogs, drinkLogs } = standing.day;
  const logTimes = [...foodLogs, ...drinkLogs].map(log => log.loggedAt);
  const lastLogAt = [lastSyncedLogAt ?? '', ...logTimes].sort().pop();
  return (
    <ChildCard
      name={name}
      about={aboutText(athlete, date)}
      standing={standing}
      lastLog={lastLogAt && t('roster.lastLog', { ago: formatAgo(lastLogAt, now) })}
      comingUp={comingUpOf(standing, minute)}
      highlighted={highlighted}
      onOpen={onOpen}
    >
      {athlete.managed && (
        <Button
          label={t('roster.family.logFor', { name: firstName(name) })}
          onPress={() => navigation.navigate('ChildToday', { athleteId })}
        />
      )}
    </ChildCard>
  );
}
