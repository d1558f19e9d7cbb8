import { deletionSchema } from '@topoff/core/schemas/account';
import { useTranslation } from 'react-i18next';
import { credentialInputs } from '../auth/credentialInputs';
import { Button } from '../Button';
import { FormTextField } from '../forms/FormFields';
import { useSchemaForm } from '../forms/useSchemaForm';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

interface Props {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  /** The sheet closes when this has succeeded. If it fails, the sheet stays and says why. */
  onConfirm(password: string): unknown;
  onClose(): void;
  onClosed?(): void;
}

const BLANK = { password: '' };

/** Asks for the user's own password before something that can't be undone. */
export function PasswordSheet({ message, confirmLabel, onConfirm, onClosed, ...sheet }: Props) {
  const { t } = useTranslation();
  const { control, submit, saving, reset } = useSchemaForm({
    schema: deletionSchema,
    defaultValues: BLANK,
    async onSubmit({ password }) {
      await onConfirm(password);
      sheet.onClose();
    },
  });
  return (
    <Sheet
      {...sheet}
      onClosed={() => {
        reset(BLANK);
        onClosed?.();
      }}
      footer={<Button variant="danger" label={confirmLabel} busy={saving} onPress={submit} />}
    >
      <Text color="soft">{message}</Text>
      <FormTextField
        control={control}
        name="password"
        label={t('account.yourPassword')}
        {...credentialInputs.password}
      />
    </Sheet>
  );
}
