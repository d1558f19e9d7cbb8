import { useNavigation } from '@react-navigation/native';
import { daysBetween } from '@topoff/core/dates';
import { TEAM_HISTORY_DAYS, type TeamDetail } from '@topoff/core/schemas/team';
import { useTranslation } from 'react-i18next';
import { LeadCard } from '../../components/LeadCard';
import { MonthCalendar } from '../../components/schedule/MonthCalendar';
import { WorkoutRow } from '../../components/schedule/WorkoutRow';
import { formatDay } from '../../i18n/formatDates';
import { useToday } from '../../state/useAthlete';

interface Props {
  team: TeamDetail;
  date: string;
  onChange(date: string): void;
}

export function CalendarSection({ team, date, onChange }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const workouts = team.workouts.filter(workout => workout.date === date);
  const longAgo = daysBetween(date, today) > TEAM_HISTORY_DAYS;
  const nothing = t(longAgo ? 'teams.schedule.past' : 'teams.schedule.free');
  return (
    <>
      <MonthCalendar date={date} today={today} workouts={team.workouts} onChange={onChange} />
      <LeadCard
        eyebrow={formatDay(date, today, 'long')}
        message={workouts.length === 0 ? nothing : undefined}
      >
        {workouts.map(workout => (
          <WorkoutRow
            key={workout.id}
            workout={workout}
            onPress={() =>
              navigation.navigate('TeamWorkout', { teamId: team.id, workoutId: workout.id })
            }
          />
        ))}
      </LeadCard>
    </>
  );
}
