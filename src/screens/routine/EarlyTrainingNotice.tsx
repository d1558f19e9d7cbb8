import { useNavigation } from '@react-navigation/native';
import { earlyTrainingNeeds } from '@topoff/core/plan/routine';
import type { Athlete } from '@topoff/core/schemas/profile';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { formatWeekdays } from '../../i18n/formatDates';
import { usePermissions } from '../../state/usePermissions';
import { useComingWeek } from './useComingWeek';

/** Leads to the routine while weekly training starts before its wake time. */
export function EarlyTrainingNotice({ athlete }: { athlete: Athlete }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId: athleteId } = athlete;
  const { can } = usePermissions({ athleteId });
  const { wakeTimes } = earlyTrainingNeeds(athlete, useComingWeek(athleteId));
  if (wakeTimes.length === 0 || !can('editProfile')) return null;
  const days = formatWeekdays(wakeTimes.map(wake => wake.weekday));
  return (
    <ListRow
      icon={AlarmClock}
      color="warning"
      title={t('routine.early.notice')}
      subtitle={t('routine.early.noticeHint', { days })}
      onPress={() => navigation.navigate('Routine', { athleteId })}
    />
  );
}
