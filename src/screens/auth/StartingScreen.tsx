import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { BrandMark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { useSessionActions } from '../../state/useSession';

/** Continues the launch screen until the session is known. */
export function StartingScreen({ offline }: { offline: boolean }) {
  const { t } = useTranslation();
  const { signOut } = useSessionActions();
  return (
    <Screen>
      <Stack grow align="center" justify="center">
        {offline ? (
          <EmptyState
            icon={CloudOff}
            color="soft"
            title={t('auth.starting.title')}
            message={t('auth.starting.message')}
          >
            <Button variant="quiet" label={t('auth.signOut')} onPress={signOut} />
          </EmptyState>
        ) : (
          <BrandMark size={96} />
        )}
      </Stack>
    </Screen>
  );
}
