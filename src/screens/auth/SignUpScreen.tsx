import { usePreventRemove } from '@react-navigation/native';
import { signUpSchema } from '@topoff/core/schemas/user';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { credentialInputs } from '../../components/auth/credentialInputs';
import { RoleCards } from '../../components/auth/RoleCards';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { FormTextField } from '../../components/forms/FormFields';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/params';
import { useSessionActions } from '../../state/useSession';
import { PrivacyButton } from '../account/PrivacyButton';

const DETAILS = ['displayName', 'email', 'password'] as const;

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>) {
  const { t } = useTranslation();
  const { signUp } = useSessionActions();
  const [choosingRole, setChoosingRole] = useState(false);
  const { control, submit, dirty, trigger, setFocus, setValue, watch } = useSchemaForm({
    schema: signUpSchema,
    defaultValues: { displayName: '', email: '', password: '' },
    onSubmit: values =>
      signUp(values).catch(error => {
        // The refused field, such as a taken address, is on the first step.
        if (error.fields) setChoosingRole(false);
        throw error;
      }),
  });
  const role = watch('role');
  usePreventRemove(choosingRole, () => setChoosingRole(false));

  async function chooseRole() {
    if (await trigger(DETAILS, { shouldFocus: true })) {
      Keyboard.dismiss();
      setChoosingRole(true);
    }
  }

  return (
    <Screen
      gap="lg"
      header={
        <StackHeader
          title={t(choosingRole ? 'auth.roleTitle' : 'auth.signUpTitle')}
          onBack={navigation.goBack}
        />
      }
      footer={
        choosingRole ? (
          <Button key="create" label={t('auth.createAccount')} disabled={!role} onPress={submit} />
        ) : (
          <Button label={t('common.continue')} onPress={chooseRole} />
        )
      }
    >
      {/* Stays mounted, so that a password manager can save what was typed. */}
      <Stack gap="lg" style={choosingRole && styles.hidden}>
        <FormTextField
          control={control}
          name="displayName"
          label={t('auth.name')}
          hint={t('auth.nameHint')}
          {...credentialInputs.name}
          returnKeyType="next"
          onSubmitEditing={() => setFocus('email')}
        />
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
          hint={t('auth.passwordHint')}
          {...credentialInputs.newPassword}
          returnKeyType="next"
          onSubmitEditing={chooseRole}
        />
        <PrivacyButton />
      </Stack>
      {choosingRole && <RoleCards value={role} onChange={chosen => setValue('role', chosen)} />}
      {choosingRole && role && role !== 'athlete' && (
        <Text variant="caption" color="soft" align="center">
          {t('auth.adultsOnly')}
        </Text>
      )}
      <DiscardGuard dirty={dirty && !choosingRole} />
    </Screen>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
