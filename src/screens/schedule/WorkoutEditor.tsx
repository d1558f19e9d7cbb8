import { useNavigation } from '@react-navigation/native';
import { patchOf } from '@topoff/core/journal/workoutDraft';
import type { Athlete } from '@topoff/core/schemas/profile';
import { workoutFormSchema, type Workout, type WorkoutDraft } from '@topoff/core/schemas/workout';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { ClashBanner } from '../../components/schedule/ClashBanner';
import { WorkoutFields } from '../../components/schedule/WorkoutFields';
import { formValuesOf, newWorkoutOn, useWorkoutDraft } from '../../components/schedule/workoutForm';
import { Screen } from '../../components/Screen';
import { useHaptics } from '../../components/UiAdaptersProvider';
import { useToast } from '../../components/useToast';
import { formatDate, formatTimeRange } from '../../i18n/formatDates';
import { useToday } from '../../state/useAthlete';
import { useJournalActions, useWorkouts } from '../../state/useJournal';
import { OfflineBanner } from '../sync/OfflineBanner';
import { PlanPreviewSection } from './PlanPreviewSection';
import { usePlannedWorkouts } from './usePlannedWorkouts';
import { useTypeChoices } from './useTypeChoices';

interface Props {
  athlete: Athlete;
  header: ReactNode;
  editing?: Workout;
  /** Of a new workout. Today if left out. */
  date?: string;
}

export function WorkoutEditor({ athlete, header, editing, date }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const haptics = useHaptics();
  const today = useToday(athlete.userId);
  const { addWorkout, editWorkout } = useJournalActions(athlete.userId);
  const choices = useTypeChoices(athlete);
  const opensOn = date ?? today;
  const booked = useWorkouts(athlete.userId, { from: opensOn, to: opensOn }).data;
  const form = useSchemaForm({
    schema: workoutFormSchema,
    defaultValues: formValuesOf(editing ?? newWorkoutOn(opensOn, athlete.sport, booked)),
    onSubmit: save,
  });
  const { id, others, fitting, dropped, clashes, skipDates } = usePlannedWorkouts(
    athlete.userId,
    useWorkoutDraft(form),
    editing,
  );
  const [first] = fitting;
  const count = Math.max(1, fitting.length);

  async function save(draft: WorkoutDraft): Promise<void> {
    const { details, repeat } = draft;
    if (editing) {
      await editWorkout(editing, { ...patchOf(editing, draft, id), skipDates });
    } else {
      await addWorkout({ ...details, repeat: repeat && { ...repeat, skipDates } }, id);
    }
    haptics.saved();
    toast.show(
      t('schedule.form.saved', {
        count,
        type: details.type,
        date: formatDate((first ?? details).date),
      }),
    );
    navigation.goBack();
  }

  const skipping = skipDates.length > 0;
  const blocked = clashes.length > 0 && !skipping;
  const label = skipping
    ? t('schedule.form.skipAndSave', { count: skipDates.length })
    : t('schedule.form.save', { count: blocked ? 1 : count });
  const clashLines = clashes.map(({ planned, existing }) =>
    t('schedule.clashes.line', {
      date: formatDate(planned.date),
      type: existing.type,
      times: formatTimeRange(existing.startTime, existing.durationMin),
    }),
  );

  return (
    <Screen header={header} gap="lg" footer={<Button label={label} onPress={form.submit} />}>
      <OfflineBanner />
      <WorkoutFields
        form={form}
        today={today}
        choices={choices}
        editing={editing}
        others={others}
        dropped={dropped}
      />
      <ClashBanner lines={clashLines} skippable={skipping} />
      {first && !blocked && (
        <PlanPreviewSection athlete={athlete} first={first} planned={fitting} />
      )}
      <DiscardGuard dirty={form.dirty} />
    </Screen>
  );
}
