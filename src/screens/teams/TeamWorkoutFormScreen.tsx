import type { TeamSchedulePreview } from '@topoff/core/schemas/team';
import { workoutFormSchema, type WorkoutDraft } from '@topoff/core/schemas/workout';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { WorkoutFields } from '../../components/schedule/WorkoutFields';
import {
  formValuesOf,
  newWorkoutOn,
  typeChoices,
  useWorkoutDraft,
} from '../../components/schedule/workoutForm';
import { Screen } from '../../components/Screen';
import { ClashSheet } from '../../components/teams/ClashSheet';
import { useHaptics } from '../../components/UiAdaptersProvider';
import { useSheet } from '../../components/useSheet';
import { useToast } from '../../components/useToast';
import { formatDate } from '../../i18n/formatDates';
import type { ScreenProps } from '../../navigation/params';
import { useToday } from '../../state/useAthlete';
import { TeamGate } from '../store/TeamGate';
import { OfflineBanner } from '../sync/OfflineBanner';
import { TeamHeader } from './TeamHeader';
import { useTeam } from './useTeam';
import { useTeamScheduling } from './useTeamScheduling';

export function TeamWorkoutFormScreen({ navigation, route }: ScreenProps<'TeamWorkoutForm'>) {
  const { t } = useTranslation();
  const { teamId, date, editing } = route.params;
  const toast = useToast();
  const haptics = useHaptics();
  const today = useToday();
  const team = useTeam(teamId).data;
  const scheduling = useTeamScheduling(teamId, editing);
  const { subject: held, ...review } = useSheet<{
    draft: WorkoutDraft;
    preview: TeamSchedulePreview;
  }>();
  const [savedDate, setSavedDate] = useState<string>();
  const practice = newWorkoutOn(date, t('teams.workout.practice'));
  const form = useSchemaForm({
    schema: workoutFormSchema,
    defaultValues: formValuesOf(editing ?? practice),
    onSubmit: checkAndSave,
  });
  const { saved, dropped } = scheduling.outline(useWorkoutDraft(form));
  const count = Math.max(1, saved.length);

  async function save(draft: WorkoutDraft, skipDates?: string[]) {
    const { workouts } = await scheduling.save(draft, skipDates);
    const first = workouts[0] ?? draft.details;
    setSavedDate(first.date);
    haptics.saved();
    toast.show(
      t('schedule.form.saved', {
        count: workouts.length,
        type: first.type,
        date: formatDate(first.date),
      }),
    );
    return first.date;
  }

  function showDay(day: string) {
    // An athlete's schedule leads here too, with no team underneath.
    if (navigation.getState().routes.some(({ name }) => name === 'Team')) {
      navigation.popTo('Team', { teamId, segment: 'schedule', date: day });
    } else {
      navigation.goBack();
    }
  }

  async function checkAndSave(draft: WorkoutDraft): Promise<void> {
    const preview = await scheduling.preview(draft);
    const { workouts, clashes, teamClashDates } = preview;
    // With no date left there is nothing to decide, and the refusal names the workout in the way.
    const someFit = workouts.some(workout => !teamClashDates.includes(workout.date));
    if (someFit && clashes.length + teamClashDates.length > 0) review.open({ draft, preview });
    else showDay(await save(draft));
  }

  return (
    <Screen
      gap="lg"
      header={<TeamHeader teamId={teamId} title={t(editing ? 'schedule.edit' : 'schedule.add')} />}
      footer={<Button label={t('schedule.form.save', { count })} onPress={form.submit} />}
    >
      <OfflineBanner />
      {team?.entitled === false && <TeamGate feature="teams" compact />}
      <WorkoutFields
        form={form}
        today={today}
        choices={typeChoices([practice, ...(team?.workouts ?? [])])}
        editing={editing}
        others={team?.workouts}
        dropped={dropped}
      />
      {held && (
        <ClashSheet
          {...review.props}
          preview={held.preview}
          onConfirm={() => save(held.draft, held.preview.teamClashDates)}
          onClosed={() => savedDate && showDay(savedDate)}
        />
      )}
      {/* A draft that was held for review counts as submitted, but it isn't saved. */}
      <DiscardGuard dirty={!savedDate && (form.dirty || !!held)} />
    </Screen>
  );
}
