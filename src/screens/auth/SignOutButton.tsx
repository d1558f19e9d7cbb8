import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useSession, useSessionActions } from '../../state/useSession';
import { UnsyncedBanner } from '../account/UnsyncedBanner';

/** The way out when the app can't go on. It drops the phone's copies and keeps unsynced entries. */
export function SignOutButton({ onDone }: { onDone?(): void }) {
  const { t } = useTranslation();
  const { signOut } = useSessionActions();
  const { status } = useSession();
  if (status === 'signedOut') return null;
  return (
    <>
      {status === 'signedIn' && <UnsyncedBanner />}
      <Button variant="quiet" label={t('auth.signOut')} onPress={() => signOut().then(onDone)} />
    </>
  );
}
