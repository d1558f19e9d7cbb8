import { resetRequestSchema } from '@topoff/core/schemas/account';
import { useTranslation } from 'react-i18next';
import { credentialInputs } from '../../components/auth/credentialInputs';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/forms/FormFields';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/params';
import { useSessionActions } from '../../state/useSession';

export function ForgotPasswordScreen({ navigation, route }: ScreenProps<'ForgotPassword'>) {
  const { t } = useTranslation();
  const { requestPasswordReset } = useSessionActions();
  const { control, submit, saving } = useSchemaForm({
    schema: resetRequestSchema,
    defaultValues: route.params,
    async onSubmit(request) {
      await requestPasswordReset(request);
      navigation.navigate('ResetPassword', request);
    },
  });
  return (
    <Screen
      gap="lg"
      header={<StackHeader title={t('auth.forgot.title')} onBack={navigation.goBack} />}
      footer={<Button label={t('auth.forgot.send')} busy={saving} onPress={submit} />}
    >
      <Text color="soft">{t('auth.forgot.message')}</Text>
      <FormTextField
        control={control}
        name="email"
        label={t('auth.email')}
        {...credentialInputs.email}
        returnKeyType="send"
        onSubmitEditing={submit}
      />
    </Screen>
  );
}
