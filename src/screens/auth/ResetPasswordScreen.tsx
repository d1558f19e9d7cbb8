import { passwordResetSchema } from '@topoff/core/schemas/account';
import { useTranslation } from 'react-i18next';
import { credentialInputs } from '../../components/auth/credentialInputs';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/forms/FormFields';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { useToast } from '../../components/useToast';
import type { ScreenProps } from '../../navigation/params';
import { useSessionActions } from '../../state/useSession';

export function ResetPasswordScreen({ navigation, route }: ScreenProps<'ResetPassword'>) {
  const { t } = useTranslation();
  const { email } = route.params;
  const toast = useToast();
  const { requestPasswordReset, resetPassword } = useSessionActions();
  const { control, submit, saving, setFocus } = useSchemaForm({
    schema: passwordResetSchema,
    defaultValues: { email, code: '', newPassword: '' },
    onSubmit: resetPassword,
  });

  async function resend() {
    await requestPasswordReset({ email });
    toast.show(t('auth.forgot.resent'));
  }

  return (
    <Screen
      gap="lg"
      header={<StackHeader title={t('auth.forgot.sentTitle')} onBack={navigation.goBack} />}
      footer={<Button label={t('auth.forgot.save')} busy={saving} onPress={submit} />}
    >
      <Text color="soft">{t('auth.forgot.sent', { email })}</Text>
      <FormTextField
        control={control}
        name="code"
        label={t('auth.forgot.code')}
        {...credentialInputs.code}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <FormTextField
        control={control}
        name="newPassword"
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint')}
        {...credentialInputs.newPassword}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <Button variant="quiet" label={t('auth.forgot.resend')} onPress={resend} />
    </Screen>
  );
}
