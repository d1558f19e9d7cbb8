import { REMINDER_KINDS } from '@topoff/core/reminders/dayReminders';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Droplet from 'lucide-react-native/icons/droplet';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/RowGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { SwitchRow } from '../../components/SwitchRow';
import { SLOT_ICONS } from '../../components/today/slots';
import { useToast } from '../../components/useToast';
import { errorText } from '../../i18n/errorText';
import { useNotificationPermission } from '../../state/useNotificationPermission';
import { usePreference } from '../../state/usePreferences';
import { useRemindedAthletes } from './useRemindedAthletes';

const LOOKS = {
  meals: { icon: SLOT_ICONS.dinner, color: 'fat' },
  snack: { icon: SLOT_ICONS.snack, color: 'carbs' },
  recovery: { icon: SLOT_ICONS.recovery, color: 'protein' },
  water: { icon: Droplet, color: 'water' },
} as const;

export function RemindersSection() {
  const { t } = useTranslation();
  const toast = useToast();
  const [first] = useRemindedAthletes();
  const [toggles, changeToggles] = usePreference('reminders');
  const { permission, request, openSystemSettings } = useNotificationPermission();
  if (!first) return null;

  return (
    <RowGroup
      label={t('reminders.title')}
      note={t(first.managed ? 'reminders.noteForParent' : 'reminders.note')}
    >
      {permission === 'unasked' && (
        <SettingsRow
          icon={BellRing}
          title={t('reminders.unasked.title')}
          subtitle={t('reminders.unasked.message')}
          onPress={request}
        />
      )}
      {permission === 'denied' && (
        <SettingsRow
          icon={BellOff}
          color="warning"
          title={t('reminders.denied.title')}
          subtitle={t('reminders.denied.message')}
          onPress={openSystemSettings}
        />
      )}
      {REMINDER_KINDS.map(kind => (
        <SwitchRow
          key={kind}
          {...LOOKS[kind]}
          title={t(`reminders.kinds.${kind}`)}
          value={toggles[kind]}
          onChange={on =>
            changeToggles(before => ({ ...before, [kind]: on })).catch(error =>
              toast.error(errorText(error)),
            )
          }
        />
      ))}
    </RowGroup>
  );
}
