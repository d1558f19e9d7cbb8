import { invalidField } from '@topoff/core/refusal';
import { signInSchema } from '@topoff/core/schemas/user';
import { useTranslation } from 'react-i18next';
import { credentialInputs } from '../../components/auth/credentialInputs';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/forms/FormFields';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import type { ScreenProps } from '../../navigation/params';
import { hasCode } from '../../services/api/failures';
import { useSessionActions } from '../../state/useSession';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const { signIn } = useSessionActions();
  const { control, submit, saving, setFocus, getValues } = useSchemaForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: credentials =>
      signIn(credentials).catch(error => {
        // Beside the field it stays in view while the password is typed again.
        throw hasCode(error, 'wrong_credentials')
          ? invalidField('password', error.code, error.message)
          : error;
      }),
  });
  return (
    <Screen
      gap="lg"
      header={<StackHeader title={t('auth.signInTitle')} onBack={navigation.goBack} />}
      footer={<Button label={t('auth.signIn')} busy={saving} onPress={submit} />}
    >
      <FormTextField
        control={control}
        name="email"
        label={t('auth.email')}
        {...credentialInputs.email}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label={t('auth.password')}
        {...credentialInputs.password}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <Button
        variant="quiet"
        label={t('auth.forgot.link')}
        onPress={() => navigation.navigate('ForgotPassword', { email: getValues('email') })}
      />
    </Screen>
  );
}
