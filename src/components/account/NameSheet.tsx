import { nameChangeSchema } from '@topoff/core/schemas/account';
import { useTranslation } from 'react-i18next';
import { credentialInputs } from '../auth/credentialInputs';
import { Button } from '../Button';
import { FormTextField } from '../forms/FormFields';
import { useSchemaForm } from '../forms/useSchemaForm';
import { Sheet } from '../Sheet';

interface Props {
  visible: boolean;
  name: string;
  onSave(change: { displayName: string }): unknown;
  onClose(): void;
}

export function NameSheet({ name, onSave, ...sheet }: Props) {
  const { t } = useTranslation();
  const { control, submit, saving, dirty } = useSchemaForm({
    schema: nameChangeSchema,
    defaultValues: { displayName: name },
    async onSubmit(change) {
      await onSave(change);
      sheet.onClose();
    },
  });
  return (
    <Sheet
      {...sheet}
      title={t('account.name.change')}
      dirty={dirty}
      footer={<Button label={t('common.save')} busy={saving} onPress={submit} />}
    >
      <FormTextField
        control={control}
        name="displayName"
        label={t('account.name.label')}
        {...credentialInputs.name}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
