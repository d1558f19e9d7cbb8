import { quickHelping } from '@topoff/core/food/quickAdd';
import type { Helping } from '@topoff/core/schemas/logs';
import { quickAddSchema } from '@topoff/core/schemas/ownFood';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { FormTextField } from '../forms/FormFields';
import { useSchemaForm } from '../forms/useSchemaForm';
import { Sheet } from '../Sheet';
import { NO_MACROS, NutrientFields } from './NutrientFields';

export interface QuickAddProps {
  visible: boolean;
  /** What was searched for, to start with. */
  name: string;
  onLog(helping: Helping): Promise<void>;
  onClose(): void;
  /** A note under the fields. */
  children?: ReactNode;
}

export function QuickAddSheet({ name, onLog, children, ...sheet }: QuickAddProps) {
  const { t } = useTranslation();
  const title = t('meals.quickAdd.title');
  const form = useSchemaForm({
    schema: quickAddSchema,
    defaultValues: { name, ...NO_MACROS },
    onSubmit: values => onLog(quickHelping({ ...values, name: values.name || title })),
  });
  return (
    <Sheet
      {...sheet}
      title={title}
      dirty={form.dirty}
      footer={<Button label={t('meals.menu.log')} onPress={form.submit} />}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('meals.quickAdd.name')}
        placeholder={t('common.optional')}
      />
      <FormProvider {...form}>
        <NutrientFields />
      </FormProvider>
      {children}
    </Sheet>
  );
}
