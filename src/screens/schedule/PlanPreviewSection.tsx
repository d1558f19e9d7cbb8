import { planWith } from '@topoff/core/journal/workoutDraft';
import type { Athlete } from '@topoff/core/schemas/profile';
import type { Occurrence } from '@topoff/core/schemas/workout';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Loaded } from '../../components/Loaded';
import { PlanChangeCard } from '../../components/schedule/PlanChangeCard';
import { formatTime } from '../../i18n/formatDates';
import { useToday } from '../../state/useAthlete';
import { useDay } from '../../state/useJournal';
import { useShowsPlate } from '../../state/useShowsPlate';

interface Props {
  athlete: Athlete;
  /** The one whose day is shown. */
  first: Occurrence;
  planned: readonly Occurrence[];
}

export function PlanPreviewSection({ athlete, first, planned }: Props) {
  const { t } = useTranslation();
  const today = useToday(athlete.userId);
  const plate = useShowsPlate(athlete.userId);
  return (
    <Loaded from={useDay(athlete.userId, first.date)} heights={[240]}>
      {day => (
        <>
          {first.startTime < day.plan.wakeTime && (
            <Banner
              icon={AlarmClock}
              message={t('schedule.preview.beforeWake', { time: formatTime(day.plan.wakeTime) })}
            />
          )}
          <PlanChangeCard
            before={day.plan}
            after={planWith(athlete, day, planned)}
            today={today}
            plate={plate}
          />
        </>
      )}
    </Loaded>
  );
}
