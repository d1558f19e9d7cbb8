import { ALLERGENS, DIETS } from '@topoff/core/schemas/catalog';
import { LEVELS, profileSchema, WEIGHT_KG } from '@topoff/core/schemas/profile';
import type { ProfileFormValues } from '@topoff/core/schemas/profileForm';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../Banner';
import {
  FormHeightField,
  FormMultiPills,
  FormNumberField,
  FormPills,
  FormTextField,
  FormTimeField,
} from '../forms/FormFields';
import { weightIn } from '../forms/measures';
import { Pills } from '../forms/Pills';
import { Stack } from '../Stack';
import { BirthDateField } from './BirthDateField';
import { UnitSegments } from './UnitSegments';

// Each group is a step of the setup and a part of Edit profile, under either's FormProvider.
const useProfileForm = () => useFormContext<ProfileFormValues>();

export function AboutFields({ today }: { today: string }) {
  const { t } = useTranslation();
  const { control } = useProfileForm();
  const sexes = profileSchema.shape.sex.options;
  return (
    <>
      <BirthDateField today={today} />
      <FormPills
        control={control}
        name="sex"
        label={t('profile.sex')}
        hint={t('profile.sexHint')}
        options={sexes.map(value => ({ value, label: t(`profile.sexes.${value}`) }))}
      />
    </>
  );
}

export function BodyFields() {
  const { t } = useTranslation();
  const { control } = useProfileForm();
  const { value: units, onChange } = useController({ control, name: 'units' }).field;
  return (
    <>
      <UnitSegments value={units} onChange={onChange} />
      <FormHeightField
        control={control}
        name="heightCm"
        label={t('profile.height')}
        units={units}
      />
      <FormNumberField
        control={control}
        name="weightKg"
        label={t('profile.weight')}
        range={WEIGHT_KG}
        {...weightIn(units)}
      />
    </>
  );
}

export function SportFields({ quickChoices }: { quickChoices?: boolean }) {
  const { t } = useTranslation();
  const { control, setValue } = useProfileForm();
  const [sport, level] = useWatch({ control, name: ['sport', 'level'] });
  const sports = Object.values<string>(t('profile.sports', { returnObjects: true }));
  return (
    <>
      <Stack>
        <FormTextField
          control={control}
          name="sport"
          label={t('profile.sport')}
          placeholder={quickChoices ? t('profile.sportPlaceholder') : undefined}
          returnKeyType="done"
        />
        {quickChoices && (
          <Pills
            hideLabel
            label={t('profile.commonSports')}
            options={sports.map(label => ({ value: label, label }))}
            value={sport}
            onChange={chosen => setValue('sport', chosen, { shouldDirty: true })}
          />
        )}
      </Stack>
      <FormPills
        control={control}
        name="level"
        label={t('profile.level')}
        hint={level && t(`profile.levelHints.${level}`)}
        options={LEVELS.map(value => ({ value, label: t(`profile.levels.${value}`) }))}
      />
    </>
  );
}

export function WakeTimeField() {
  const { t } = useTranslation();
  const { control } = useProfileForm();
  return <FormTimeField control={control} name="wakeTime" label={t('profile.wakeTime')} />;
}

export function FoodFields() {
  const { t } = useTranslation();
  const { control } = useProfileForm();
  return (
    <>
      <FormMultiPills
        control={control}
        name="allergens"
        label={t('profile.food.allergens')}
        options={ALLERGENS.map(value => ({ value, label: t(`common.allergens.${value}`) }))}
      />
      <FormMultiPills
        control={control}
        name="diets"
        label={t('profile.food.diets')}
        options={DIETS.map(value => ({ value, label: t(`common.diets.${value}`) }))}
      />
      <Banner
        tone="warning"
        title={t('profile.food.packet')}
        message={t('profile.food.packetWhy')}
      />
    </>
  );
}
