import type { OwnServing } from '@topoff/core/schemas/logs';
import { labelSchema } from '@topoff/core/schemas/ownFood';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { FormTextField } from '../forms/FormFields';
import { useBinding } from '../forms/useBinding';
import { useSchemaForm } from '../forms/useSchemaForm';
import { NO_MACROS, NutrientFields } from '../meals/NutrientFields';
import { Sheet } from '../Sheet';
import { ContentsField } from './ContentsField';

interface Props {
  visible: boolean;
  title: string;
  /** The food being edited, or what is known of a new one. */
  serving: Partial<OwnServing>;
  /** Hides the figures, which stay as they were. */
  plate: boolean;
  onSave(serving: OwnServing): Promise<void>;
  onClose(): void;
}

export function LabelSheet({ serving, plate, onSave, ...sheet }: Props) {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: labelSchema,
    defaultValues: { name: '', servingDesc: '', contains: null, ...NO_MACROS, ...serving },
    onSubmit: values => onSave({ foodGroups: [], ...serving, ...values }),
  });
  const { control } = form;
  const contains = useBinding({ control, name: 'contains' });
  return (
    <Sheet
      {...sheet}
      subtitle={t('myFoods.food.subtitle')}
      dirty={form.dirty}
      footer={<Button label={t('common.save')} onPress={form.submit} />}
    >
      <FormTextField control={control} name="name" label={t('myFoods.name')} />
      <FormTextField
        control={control}
        name="servingDesc"
        label={t('myFoods.food.serving')}
        placeholder={t('myFoods.food.servingExample')}
      />
      {!plate && (
        <FormProvider {...form}>
          <NutrientFields />
        </FormProvider>
      )}
      <ContentsField {...contains} value={form.watch('contains')} />
    </Sheet>
  );
}
