import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { BrandMark } from '../../components/BrandMark';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { SignOutButton } from './SignOutButton';

/** Continues the launch screen until the session is known. */
export function StartingScreen({ offline }: { offline: boolean }) {
  const { t } = useTranslation();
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
            <SignOutButton />
          </EmptyState>
        ) : (
          <BrandMark size={96} />
        )}
      </Stack>
    </Screen>
  );
}
