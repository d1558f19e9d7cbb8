import { useNavigation } from '@react-navigation/native';
import { earlyTrainingNeeds, routineWith } from '@topoff/core/plan/routine';
import { profileSchema, type Athlete } from '@topoff/core/schemas/profile';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { EarlyTrainingBanner } from '../../components/routine/EarlyTrainingBanner';
import { PinsCard } from '../../components/routine/PinsCard';
import { WakeTimesGroup } from '../../components/routine/WakeTimesGroup';
import { Screen } from '../../components/Screen';
import { useToast } from '../../components/useToast';
import type { ScreenProps } from '../../navigation/params';
import { useUser } from '../../state/useAccount';
import { useJournalActions } from '../../state/useJournal';
import { AthleteGate } from '../athlete/AthleteGate';
import { OfflineBanner } from '../sync/OfflineBanner';
import { useComingWeek } from './useComingWeek';

const schema = profileSchema.pick({ wakeTime: true, routine: true });
const AS_EDIT = { shouldDirty: true };

function RoutineEditor({ athlete, header }: { athlete: Athlete; header: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { editProfile } = useJournalActions(athlete.userId);
  const week = useComingWeek(athlete.userId);
  const { control, setValue, submit, dirty } = useSchemaForm({
    schema,
    defaultValues: { wakeTime: athlete.wakeTime, routine: athlete.routine },
    async onSubmit(values) {
      await editProfile(values);
      toast.show(t('routine.saved'));
      navigation.goBack();
    },
  });
  const [usual, routine] = useWatch({ control, name: ['wakeTime', 'routine'] });
  const { wakeTimes, pins } = routine;
  const needs = earlyTrainingNeeds({ wakeTime: usual, routine }, week);

  return (
    <Screen header={header} footer={<Button label={t('common.save')} onPress={submit} />}>
      <OfflineBanner />
      <EarlyTrainingBanner
        needs={needs}
        onAccept={() => setValue('routine', routineWith(routine, needs), AS_EDIT)}
      />
      <PinsCard pins={pins} onChange={changed => setValue('routine.pins', changed, AS_EDIT)} />
      <WakeTimesGroup
        usual={usual}
        onChangeUsual={time => setValue('wakeTime', time, AS_EDIT)}
        wakeTimes={wakeTimes}
        onChange={changed => setValue('routine.wakeTimes', changed, AS_EDIT)}
        workouts={week}
      />
      <DiscardGuard dirty={dirty} />
    </Screen>
  );
}

export function RoutineScreen({ route }: ScreenProps<'Routine'>) {
  const { t } = useTranslation();
  const { athleteId } = route.params;
  const title = t(useUser().id === athleteId ? 'routine.title' : 'routine.titleForOther');
  return (
    <AthleteGate athleteId={athleteId} title={title} action="editProfile">
      {(athlete, header) => <RoutineEditor athlete={athlete} header={header} />}
    </AthleteGate>
  );
}
