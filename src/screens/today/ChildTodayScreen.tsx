import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { DaySwitcher } from '../../components/today/DaySwitcher';
import { firstName } from '../../i18n/firstName';
import type { ScreenProps } from '../../navigation/params';
import { useAthlete } from '../../state/useAthlete';
import { usePermissions } from '../../state/usePermissions';
import { PullToRefresh } from '../sync/PullToRefresh';
import { SyncNotices } from '../sync/SyncNotices';
import { OwnDay } from './OwnDay';
import { ReadOnlyDay } from './ReadOnlyDay';
import { useShownDate } from './useShownDate';

export function ChildTodayScreen({ navigation, route }: ScreenProps<'ChildToday'>) {
  const { t } = useTranslation();
  const { athleteId } = route.params;
  const { today, date, showDate } = useShownDate(athleteId, route.params);
  const name = useAthlete(athleteId).data?.displayName;
  // The profile can become the child's own account while this screen is open.
  const logs = usePermissions({ athleteId }).can('log');

  return (
    <Screen
      glow
      refreshControl={<PullToRefresh />}
      header={
        <StackHeader
          title={name ? t('today.child.title', { name: firstName(name) }) : t('common.today')}
          subtitle={logs ? t('today.child.logging') : undefined}
          onBack={navigation.goBack}
          action={
            <IconButton
              icon={CalendarDays}
              variant="raised"
              label={t('today.child.schedule')}
              onPress={() => navigation.navigate('AthleteSchedule', { athleteId })}
            />
          }
        />
      }
    >
      <DaySwitcher date={date} today={today} onChange={showDate} />
      <SyncNotices />
      {logs ? (
        <OwnDay athleteId={athleteId} date={date} onShowDate={showDate} />
      ) : (
        <ReadOnlyDay athleteId={athleteId} date={date} />
      )}
    </Screen>
  );
}
