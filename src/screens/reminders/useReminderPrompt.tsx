import type { Athlete } from '@topoff/core/schemas/profile';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { useToast } from '../../components/useToast';
import { firstName } from '../../i18n/firstName';
import { useNotificationPermission } from '../../state/useNotificationPermission';
import { usePreference } from '../../state/usePreferences';

/** The system asks only once, so this waits for a first log and says what notifications are for. */
export function useReminderPrompt(athlete: Athlete, hasLogged: boolean) {
  const { t } = useTranslation();
  const toast = useToast();
  const { permission, request } = useNotificationPermission();
  const [dismissed, setDismissed] = usePreference('reminderPromptDismissed');
  if (permission !== 'unasked' || dismissed || !hasLogged) return null;

  async function turnOn() {
    toast.show(
      t((await request()) === 'granted' ? 'reminders.prompt.on' : 'reminders.prompt.later'),
    );
  }

  async function dismiss() {
    await setDismissed(() => true);
    toast.show(t('reminders.prompt.later'));
  }

  return (
    <Banner
      tone="success"
      icon={BellRing}
      title={t('reminders.prompt.title')}
      message={
        athlete.managed
          ? t('reminders.prompt.forChild', { name: firstName(athlete.displayName) })
          : t('reminders.prompt.message')
      }
    >
      <Row wrap>
        <Button small label={t('reminders.prompt.turnOn')} onPress={turnOn} />
        <Button small variant="quiet" label={t('common.notNow')} onPress={dismiss} />
      </Row>
    </Banner>
  );
}
