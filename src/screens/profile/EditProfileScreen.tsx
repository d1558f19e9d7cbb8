import type { Athlete } from '@topoff/core/schemas/profile';
import {
  profileChanges,
  profileFormSchema,
  profileFormValuesOf,
} from '@topoff/core/schemas/profileForm';
import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import {
  AboutFields,
  BodyFields,
  FoodFields,
  SportFields,
  WakeTimeField,
} from '../../components/profile/ProfileFields';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useToast } from '../../components/useToast';
import type { ScreenProps } from '../../navigation/params';
import { useUser } from '../../state/useAccount';
import { useToday } from '../../state/useAthlete';
import { useJournalActions } from '../../state/useJournal';
import { useUnits } from '../../state/usePreferences';
import { AthleteGate } from '../athlete/AthleteGate';
import { OfflineBanner } from '../sync/OfflineBanner';

interface FormProps {
  athlete: Athlete;
  header: ReactNode;
  onSaved(): void;
}

function EditProfileForm({ athlete, header, onSaved }: FormProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const own = useUser().id === athlete.userId;
  const today = useToday(athlete.userId);
  const { editProfile } = useJournalActions(athlete.userId);
  const [opened] = useState({ ...athlete, units: useUnits() });
  const form = useSchemaForm({
    schema: profileFormSchema,
    defaultValues: profileFormValuesOf(opened),
    async onSubmit({ units, ...answers }) {
      // The units that a parent types in are not the child's to live with.
      const changes = profileChanges(opened, own ? { ...answers, units } : answers);
      if (Object.keys(changes).length > 0) {
        await editProfile(changes);
        toast.show(t('profile.saved'));
      }
      onSaved();
    },
  });

  return (
    <Screen header={header} footer={<Button label={t('common.save')} onPress={form.submit} />}>
      <OfflineBanner />
      <Text variant="caption" color="soft">
        {t('profile.fromToday')}
      </Text>
      <FormProvider {...form}>
        <Card gap="lg" label={t('profile.sections.about')}>
          <AboutFields today={today} />
        </Card>
        <Card gap="lg" label={t('profile.sections.body')}>
          <BodyFields />
        </Card>
        <Card gap="lg" label={t('profile.sections.sport')}>
          <SportFields />
          <WakeTimeField />
        </Card>
        <Card gap="lg" label={t('profile.food.title')}>
          <FoodFields />
        </Card>
      </FormProvider>
      <DiscardGuard dirty={form.dirty} />
    </Screen>
  );
}

export function EditProfileScreen({ navigation, route }: ScreenProps<'EditProfile'>) {
  const { t } = useTranslation();
  return (
    <AthleteGate athleteId={route.params.athleteId} title={t('profile.edit')} action="editProfile">
      {(athlete, header) => (
        <EditProfileForm athlete={athlete} header={header} onSaved={navigation.goBack} />
      )}
    </AthleteGate>
  );
}
