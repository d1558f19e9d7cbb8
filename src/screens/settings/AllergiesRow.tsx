import type { Athlete } from '@topoff/core/schemas/profile';
import { profileChanges, restrictionsSchema } from '@topoff/core/schemas/profileForm';
import NutOff from 'lucide-react-native/icons/nut-off';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { FoodFields } from '../../components/profile/ProfileFields';
import { SettingsRow } from '../../components/SettingsRow';
import { Sheet } from '../../components/Sheet';
import { useSheet } from '../../components/useSheet';
import { formatFacts } from '../../i18n/formatLists';
import { useJournalActions } from '../../state/useJournal';

interface SheetProps {
  athlete: Athlete;
  visible: boolean;
  onClose(): void;
}

function AllergiesSheet({ athlete, ...sheet }: SheetProps) {
  const { t } = useTranslation();
  const { editProfile } = useJournalActions(athlete.userId);
  const form = useSchemaForm({
    schema: restrictionsSchema,
    defaultValues: { allergens: athlete.allergens, diets: athlete.diets },
    async onSubmit(restrictions) {
      await editProfile(profileChanges(athlete, restrictions));
      sheet.onClose();
    },
  });
  return (
    <Sheet
      {...sheet}
      title={t('profile.food.title')}
      dirty={form.dirty}
      footer={<Button label={t('common.save')} onPress={form.submit} />}
    >
      <FormProvider {...form}>
        <FoodFields />
      </FormProvider>
    </Sheet>
  );
}

export function AllergiesRow({ athlete }: { athlete: Athlete }) {
  const { t } = useTranslation();
  const sheet = useSheet<Athlete>();
  const chosen = [
    ...athlete.allergens.map(allergen => t(`common.allergens.${allergen}`)),
    ...athlete.diets.map(diet => t(`common.diets.${diet}`)),
  ];
  return (
    <>
      <SettingsRow
        icon={NutOff}
        color="fat"
        title={t('profile.food.title')}
        subtitle={formatFacts(chosen) || t('common.none')}
        onPress={() => sheet.open(athlete)}
      />
      {sheet.subject && <AllergiesSheet key={sheet.key} {...sheet.props} athlete={sheet.subject} />}
    </>
  );
}
