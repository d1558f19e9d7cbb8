import { changePassword } from '@topoff/core/api/account';
import { passwordChangeSchema } from '@topoff/core/schemas/account';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { credentialInputs } from '../../components/auth/credentialInputs';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/forms/FormFields';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { SettingsRow } from '../../components/SettingsRow';
import { Sheet } from '../../components/Sheet';
import { useSheet } from '../../components/useSheet';
import { useToast } from '../../components/useToast';
import { useApi } from '../../state/useApi';

const BLANK = { password: '', newPassword: '' };

export function ChangePasswordRow() {
  const { t } = useTranslation();
  const toast = useToast();
  const api = useApi();
  const sheet = useSheet();
  const { control, submit, saving, dirty, setFocus, reset } = useSchemaForm({
    schema: passwordChangeSchema,
    defaultValues: BLANK,
    async onSubmit(body) {
      await api(changePassword, { body });
      sheet.props.onClose();
      toast.show(t('account.password.changed'));
    },
  });
  const title = t('account.password.change');
  return (
    <>
      <SettingsRow icon={KeyRound} color="carbs" title={title} onPress={sheet.open} />
      <Sheet
        {...sheet.props}
        title={title}
        subtitle={t('account.password.note')}
        dirty={dirty}
        onClosed={() => reset(BLANK)}
        footer={<Button label={t('common.save')} busy={saving} onPress={submit} />}
      >
        <FormTextField
          control={control}
          name="password"
          label={t('account.password.current')}
          hint={t('account.password.forgot')}
          {...credentialInputs.password}
          returnKeyType="next"
          onSubmitEditing={() => setFocus('newPassword')}
        />
        <FormTextField
          control={control}
          name="newPassword"
          label={t('auth.newPassword')}
          hint={t('auth.passwordHint')}
          {...credentialInputs.newPassword}
          returnKeyType="done"
          onSubmitEditing={submit}
        />
      </Sheet>
    </>
  );
}
