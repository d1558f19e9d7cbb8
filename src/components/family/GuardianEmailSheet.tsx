import { consentMailSchema } from '@topoff/core/schemas/account';
import { useTranslation } from 'react-i18next';
import { credentialInputs } from '../auth/credentialInputs';
import { Button } from '../Button';
import { FormTextField } from '../forms/FormFields';
import { useSchemaForm } from '../forms/useSchemaForm';
import { Sheet } from '../Sheet';

interface Props {
  visible: boolean;
  email: string;
  onSend(address: { guardianEmail: string }): unknown;
  onClose(): void;
}

const addressSchema = consentMailSchema.required();

export function GuardianEmailSheet({ email, onSend, ...sheet }: Props) {
  const { t } = useTranslation();
  const { control, submit, saving, dirty } = useSchemaForm({
    schema: addressSchema,
    defaultValues: { guardianEmail: email },
    async onSubmit(address) {
      await onSend(address);
      sheet.onClose();
    },
  });
  return (
    <Sheet
      {...sheet}
      title={t('family.wait.addressTitle')}
      dirty={dirty}
      footer={<Button label={t('family.wait.send')} busy={saving} onPress={submit} />}
    >
      <FormTextField
        control={control}
        name="guardianEmail"
        label={t('family.wait.address')}
        hint={t('family.wait.addressHint')}
        {...credentialInputs.email}
        autoComplete="off"
        returnKeyType="send"
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
