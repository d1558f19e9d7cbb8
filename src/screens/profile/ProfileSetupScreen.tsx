import { saveProfile } from '@topoff/core/api/profile';
import { usualUnitsIn } from '@topoff/core/units';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import type { ScreenProps } from '../../navigation/params';
import { useAdapters } from '../../state/DataProvider';
import { useUser } from '../../state/useAccount';
import { useApiMutation } from '../../state/useApi';
import { useSetupDraft } from '../../state/useSetupDraft';
import { SetupFlow } from './SetupFlow';

export function ProfileSetupScreen({ navigation }: ScreenProps<'ProfileSetup'>) {
  const { t } = useTranslation();
  const { clock } = useAdapters();
  const { id } = useUser();
  const { run } = useApiMutation(saveProfile);
  const draft = useSetupDraft();
  return (
    <SetupFlow
      units={usualUnitsIn(clock.timeZone())}
      draft={draft}
      action={
        <Button
          small
          variant="quiet"
          label={t('account.title')}
          onPress={() => navigation.navigate('Account')}
        />
      }
      onSave={({ profile }) => run({ params: { id }, body: profile }).then(draft.remove)}
    />
  );
}
