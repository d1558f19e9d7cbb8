import { useNavigation } from '@react-navigation/native';
import { listTeams } from '@topoff/core/api/teams';
import { isStaff } from '@topoff/core/permissions';
import type { Workout } from '@topoff/core/schemas/workout';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { DeleteWorkoutSheet } from '../../components/schedule/DeleteWorkoutSheet';
import { WorkoutRow } from '../../components/schedule/WorkoutRow';
import { useSheet } from '../../components/useSheet';
import { useUser } from '../../state/useAccount';
import { useApiQuery } from '../../state/useApi';
import { useToday } from '../../state/useAthlete';
import { useJournalActions } from '../../state/useJournal';
import { useUnsyncedMarks } from '../sync/useUnsyncedMarks';

interface Props {
  athleteId: string;
  workouts: readonly Workout[];
  editable: boolean;
}

export function DayWorkoutsSection({ athleteId, workouts, editable }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday(athleteId);
  const unsynced = useUnsyncedMarks(workouts);
  const { deleteWorkout } = useJournalActions(athleteId);
  const myTeams = useApiQuery(listTeams, undefined, { enabled: isStaff(useUser().role) }).data;
  const { subject: doomed, ...deletion } = useSheet<Workout>();

  function controlsOf(workout: Workout) {
    const { teamId, date, type } = workout;
    if (teamId) {
      return myTeams?.items.some(team => team.id === teamId)
        ? { onPress: () => navigation.navigate('TeamWorkout', { teamId, workoutId: workout.id }) }
        : { note: t('schedule.row.teamOnly') };
    }
    if (!editable) return {};
    return {
      onPress: date < today ? undefined : () => navigation.navigate('EditWorkout', { workout }),
      trailing: (
        <IconButton
          icon={Trash}
          color="secondary"
          label={t('schedule.row.delete', { type })}
          onPress={() => deletion.open(workout)}
        />
      ),
    };
  }

  return (
    <>
      {workouts.map(workout => (
        <WorkoutRow
          key={workout.id}
          workout={workout}
          unsynced={unsynced.has(workout.id)}
          {...controlsOf(workout)}
        />
      ))}
      {doomed && (
        <DeleteWorkoutSheet
          key={deletion.key}
          {...deletion.props}
          workout={doomed}
          onDelete={scope => deleteWorkout(doomed, scope)}
        />
      )}
    </>
  );
}
