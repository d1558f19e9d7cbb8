import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useSession, useSessionActions } from '../../state/useSession';

/** The way out when the app can't go on. It drops the phone's copies and keeps unsynced entries. */
export function SignOutButton({ onDone }: { onDone?(): void }) {
  const { t } = useTranslation();
  const { signOut } = useSessionActions();
  if (useSession().status === 'signedOut') return null;
  return (
    <Button variant="quiet" label={t('auth.signOut')} onPress={() => signOut().then(onDone)} />
  );
}
