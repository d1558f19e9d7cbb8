import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { Profile } from '@topoff/core/schemas/profile';
import {
  answersKeptFrom,
  profileFromSetup,
  profileSetupSchema,
} from '@topoff/core/schemas/profileForm';
import { asTypedDate, typedDateSchema } from '@topoff/core/schemas/typedDate';
import type { Units } from '@topoff/core/units';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { useAdapters } from '../../state/DataProvider';
import { useUser } from '../../state/useAccount';
import { useToday } from '../../state/useAthlete';
import type { SetupDraft } from '../../state/useSetupDraft';
import { setupSteps, type StepParams } from './setupSteps';
import { SetupStepScreen } from './SetupStepScreen';

interface Props {
  /** The ones to offer first. */
  units: Units;
  /** Sits at the top of every step. */
  action?: ReactNode;
  /** Keeps the answers while the app is closed. */
  draft?: SetupDraft;
  onSave(athlete: { displayName: string; profile: Profile }): unknown;
}

// Steps are screens, so that the back swipe and Android's Back go to the one before.
const Steps = createNativeStackNavigator<StepParams>();

/** A first profile, step by step: an athlete's own, or the one that a parent makes for a child. */
export function SetupFlow({ units, action, draft, onSave }: Props) {
  const { clock } = useAdapters();
  const user = useUser();
  const today = useToday();
  const byParent = user.role === 'parent';
  const editor = useMemo(
    () => ({ today, byParent, athleteEmail: byParent ? null : user.email }),
    [today, byParent, user.email],
  );
  const [kept] = useState(() => draft && answersKeptFrom(draft.answers(), editor));
  const form = useSchemaForm({
    schema: useMemo(() => profileSetupSchema(editor), [editor]),
    defaultValues: {
      displayName: byParent ? '' : user.displayName,
      birthDate: asTypedDate(''),
      units,
      sport: '',
      wakeTime: '07:00',
      schoolLunch: null,
      allergens: [],
      diets: [],
      guardianEmail: '',
      consent: false,
      ...kept,
    },
    onSubmit: answers =>
      onSave({
        displayName: answers.displayName,
        profile: profileFromSetup(answers, clock.timeZone(), editor),
      }),
  });
  const { subscribe } = form;
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => draft?.save(values) }),
    [subscribe, draft],
  );
  const steps = setupSteps(editor, typedDateSchema.safeParse(form.watch('birthDate')).data);

  return (
    <FormProvider {...form}>
      <Steps.Navigator screenOptions={{ headerShown: false }}>
        {steps.map(step => (
          <Steps.Screen key={step.name} name={step.name}>
            {({ navigation }) => (
              <SetupStepScreen
                {...{ navigation, step, steps, byParent, action }}
                onFinish={form.submit}
              />
            )}
          </Steps.Screen>
        ))}
      </Steps.Navigator>
      <DiscardGuard dirty={form.dirty} />
    </FormProvider>
  );
}
