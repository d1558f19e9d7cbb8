import { Refusal } from '@topoff/core/refusal';
import { handOverSchema, type HandOver } from '@topoff/core/schemas/account';
import { CONSENT_AGE } from '@topoff/core/schemas/profile';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { credentialInputs } from '../auth/credentialInputs';
import { Button } from '../Button';
import { FormTextField } from '../forms/FormFields';
import { useSchemaForm } from '../forms/useSchemaForm';
import { PointList } from '../links/PointList';
import { Row } from '../Row';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { EmailLine } from './EmailLine';

interface Props {
  visible: boolean;
  name: string;
  /** The parent goes on approving staff and teams. */
  staysGuardian: boolean;
  onHandOver(signIn: HandOver): unknown;
  onClose(): void;
}

export function HandOverSheet({ name, staysGuardian, onHandOver, ...sheet }: Props) {
  const { t } = useTranslation();
  // Read back before it is sent, since a mistyped address can't be changed afterward.
  const [signIn, setSignIn] = useState<HandOver>();
  const { control, submit, dirty, getValues, setError, setFocus } = useSchemaForm({
    schema: handOverSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: setSignIn,
  });
  const title = t('family.handOver.title', { name });

  async function handOver(values: HandOver) {
    try {
      await onHandOver(values);
      sheet.onClose();
    } catch (error) {
      if (!(error instanceof Refusal && error.fields?.email)) throw error;
      setSignIn(undefined);
      setError('email', { message: error.fields.email });
    }
  }

  if (signIn) {
    return (
      <Sheet
        {...sheet}
        title={title}
        dirty
        footer={<Button label={t('family.handOver.confirm')} onPress={() => handOver(signIn)} />}
      >
        <Row justify="space-between" wrap>
          <EmailLine label={t('family.handOver.signsIn')} email={signIn.email} />
          <Button
            small
            variant="quiet"
            label={t('common.edit')}
            onPress={() => setSignIn(undefined)}
          />
        </Row>
        <PointList
          icon={Check}
          color="mint"
          points={[
            t('family.handOver.keeps'),
            t('family.handOver.logs', { name }),
            t(staysGuardian ? 'family.handOver.guardian' : 'family.child.follower.message', {
              name,
              age: CONSENT_AGE,
            }),
          ]}
        />
        <Text variant="caption" color="secondary">
          {t('family.handOver.final')}
        </Text>
      </Sheet>
    );
  }

  return (
    <Sheet
      {...sheet}
      title={title}
      dirty={dirty || getValues('email') !== ''}
      footer={<Button label={t('common.continue')} onPress={submit} />}
    >
      <Text color="soft">{t('family.handOver.message')}</Text>
      <FormTextField
        control={control}
        name="email"
        label={t('family.handOver.email')}
        {...credentialInputs.email}
        autoComplete="off"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label={t('family.handOver.password')}
        hint={t('auth.passwordHint')}
        {...credentialInputs.newPassword}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
