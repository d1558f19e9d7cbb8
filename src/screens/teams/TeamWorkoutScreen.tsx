import { cancelTeamWorkout, getTeamWorkout, setExcused } from '@topoff/core/api/teamWorkouts';
import type { Attendance } from '@topoff/core/schemas/team';
import type { Occurrence, WorkoutScope } from '@topoff/core/schemas/workout';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Loaded } from '../../components/Loaded';
import { DeleteWorkoutSheet } from '../../components/schedule/DeleteWorkoutSheet';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { AthleteList } from '../../components/teams/AthleteList';
import { AttendeeRow } from '../../components/teams/AttendeeRow';
import { WorkoutCard } from '../../components/teams/WorkoutCard';
import { useSheet } from '../../components/useSheet';
import { formatDay } from '../../i18n/formatDates';
import type { ScreenProps } from '../../navigation/params';
import { hasCode } from '../../services/api/failures';
import { useApiMutation, useApiQuery } from '../../state/useApi';
import { useToday } from '../../state/useAthlete';
import { usePermissions } from '../../state/usePermissions';
import { TeamGate } from '../store/TeamGate';
import { OfflineBanner } from '../sync/OfflineBanner';
import { TeamHeader } from './TeamHeader';

export function TeamWorkoutScreen({ navigation, route }: ScreenProps<'TeamWorkout'>) {
  const { t } = useTranslation();
  const { teamId, workoutId } = route.params;
  const params = { id: teamId, itemId: workoutId };
  const today = useToday();
  const entitled = usePermissions({ teamIds: [teamId] }).can('runTeams');
  const attendance = useApiQuery(getTeamWorkout, { params });
  const excusal = useApiMutation(setExcused);
  const cancellation = useApiMutation(cancelTeamWorkout);
  const deletion = useSheet<Occurrence>();
  const [canceled, setCanceled] = useState(false);
  const workout = attendance.data?.workout;

  async function cancel(scope: WorkoutScope) {
    await cancellation.run({ params, query: { scope } });
    setCanceled(true);
  }

  const excuse = (athleteId: string, excused: boolean) =>
    excusal.run({ params: { ...params, athleteId }, body: { excused } });

  function renderAttendance({ workout: shown, members }: Attendance) {
    const going = members.filter(({ status }) => status === 'going').length;
    return (
      <AthleteList
        athletes={members}
        lead={
          <>
            {!entitled && <TeamGate feature="readOnly" compact />}
            <WorkoutCard workout={shown} eyebrow={formatDay(shown.date, today, 'long')} />
            {members.length > 0 && (
              <SectionLabel>
                {t('teams.workout.going', { going, total: members.length })}
              </SectionLabel>
            )}
          </>
        }
        renderRow={member => (
          <AttendeeRow
            member={member}
            onExcuse={entitled ? excused => excuse(member.id, excused) : undefined}
          />
        )}
      />
    );
  }

  const remove = workout && (
    <IconButton
      icon={Trash}
      color="danger"
      label={t('schedule.row.delete', { type: workout.type })}
      onPress={() => deletion.open(workout)}
    />
  );
  const edit = workout && entitled && workout.date >= today && (
    <Button
      icon={Pencil}
      label={t('schedule.edit')}
      onPress={() =>
        navigation.navigate('TeamWorkoutForm', { teamId, date: workout.date, editing: workout })
      }
    />
  );
  return (
    <Screen
      scroll={false}
      header={<TeamHeader teamId={teamId} title={t('teams.workout.title')} action={remove} />}
      footer={edit}
    >
      <OfflineBanner />
      {hasCode(attendance.error, 'not_found') ? (
        <EmptyState icon={CalendarX} color="soft" title={t('teams.workout.gone')} />
      ) : (
        <Loaded from={attendance}>{renderAttendance}</Loaded>
      )}
      {deletion.subject && (
        <DeleteWorkoutSheet
          key={deletion.key}
          {...deletion.props}
          workout={deletion.subject}
          note={t('teams.workout.forEveryone')}
          onDelete={cancel}
          onClosed={() => canceled && navigation.goBack()}
        />
      )}
    </Screen>
  );
}
