import { PIN_STARTS } from '@topoff/core/plan/routine';
import type { SetupValues } from '@topoff/core/schemas/profileForm';
import Eye from 'lucide-react-native/icons/eye';
import KeyRound from 'lucide-react-native/icons/key-round';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import School from 'lucide-react-native/icons/school';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { credentialInputs } from '../auth/credentialInputs';
import { Card } from '../Card';
import { CheckRow } from '../CheckRow';
import { Field } from '../forms/Field';
import { FormTextField } from '../forms/FormFields';
import { TimeField } from '../forms/TimeField';
import { useBinding } from '../forms/useBinding';
import { IconTile } from '../icons/IconTile';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { SwitchRow } from '../SwitchRow';
import { Text } from '../Text';

const CONSENT_POINTS = [
  { key: 'kept', icon: NotebookText, color: 'carbs' },
  { key: 'seen', icon: Eye, color: 'water' },
  { key: 'yours', icon: KeyRound, color: 'mint' },
] as const;

export function ChildNameField() {
  const { t } = useTranslation();
  const { control } = useFormContext<SetupValues>();
  return (
    <FormTextField
      control={control}
      name="displayName"
      label={t('profile.childName')}
      autoCapitalize="words"
      autoComplete="off"
    />
  );
}

export function SchoolLunchFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<Pick<SetupValues, 'schoolLunch'>>();
  const lunch = useBinding({ control, name: 'schoolLunch' });
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon={School}
          color="carbs"
          title={t('profile.lunch.title')}
          subtitle={t('profile.lunch.hint')}
          value={lunch.value !== null}
          onChange={on => lunch.onChange(on ? PIN_STARTS.schoolLunch.time : null)}
        />
      </RowGroup>
      {lunch.value !== null && <TimeField {...lunch} label={t('profile.lunch.time')} />}
    </>
  );
}

export function GuardianField() {
  const { t } = useTranslation();
  const { control } = useFormContext<SetupValues>();
  return (
    <FormTextField
      control={control}
      name="guardianEmail"
      label={t('profile.guardian.email')}
      hint={t('profile.guardian.hint')}
      {...credentialInputs.email}
      autoComplete="off"
    />
  );
}

export function ConsentFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<Pick<SetupValues, 'consent'>>();
  const { error, ...consent } = useBinding({ control, name: 'consent' });
  return (
    <>
      <Card gap="lg">
        {CONSENT_POINTS.map(({ key, ...tile }) => (
          <Row key={key} gap="md" align="flex-start">
            <IconTile {...tile} />
            <Text color="soft" grow>
              {t(`profile.consent.points.${key}`)}
            </Text>
          </Row>
        ))}
      </Card>
      <Field hideLabel label={t('profile.consent.label')} error={error}>
        <RowGroup>
          <CheckRow {...consent} title={t('profile.consent.agree')} />
        </RowGroup>
      </Field>
    </>
  );
}
