import { MACROS, type Nutrients } from '@topoff/core/nutrients';
import { SERVING_GRAMS, SERVING_KCAL } from '@topoff/core/schemas/logs';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '../forms/FieldRow';
import { FormNumberField } from '../forms/FormFields';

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
      <FieldRow>
        {MACROS.map(macro => (
          <FormNumberField
            key={macro}
            control={control}
            name={macro}
            label={t(`common.nutrients.${macro}`)}
            placeholder={t('common.optional')}
            suffix={t('units.symbols.g')}
            range={SERVING_GRAMS}
            grow
          />
        ))}
      </FieldRow>
    </>
  );
}
