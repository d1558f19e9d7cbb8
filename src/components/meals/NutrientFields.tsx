import { MACROS, type Nutrients } from '@topoff/core/nutrients';
import { SERVING_GRAMS, SERVING_KCAL } from '@topoff/core/schemas/logs';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '../forms/FieldRow';
import { FormNumberField } from '../forms/FormFields';
import { Stack } from '../Stack';
import { Text } from '../Text';

export const NO_MACROS = { carbG: null, proteinG: null, fatG: null };

/** Energy and the optional macros, for the form of the FormProvider above. */
export function NutrientFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<Nutrients>();
  return (
    <>
      <FormNumberField
        control={control}
        name="kcal"
        label={t('common.nutrients.kcal')}
        suffix={t('units.symbols.kcal')}
        range={SERVING_KCAL}
      />
      <Stack gap="sm">
        <FieldRow>
          {MACROS.map(macro => (
            <FormNumberField
              key={macro}
              control={control}
              name={macro}
              label={t(`common.nutrients.${macro}`)}
              suffix={t('units.symbols.g')}
              range={SERVING_GRAMS}
              grow
            />
          ))}
        </FieldRow>
        <Text variant="caption" color="secondary">
          {t('meals.macrosOptional')}
        </Text>
      </Stack>
    </>
  );
}
