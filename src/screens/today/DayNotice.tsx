import { useNavigation } from '@react-navigation/native';
import { comingWeek } from '@topoff/core/plan/routine';
import { spansOf } from '@topoff/core/plan/schedule';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useSheet } from '../../components/useSheet';
import { formatTime } from '../../i18n/formatDates';
import type { ScheduledDay } from '../../state/useJournal';
import { useReminderPrompt } from '../reminders/useReminderPrompt';
import { WakeTimeSheet } from '../routine/WakeTimeSheet';
import type { ShownDay } from './LoadedDay';

type Props = ScheduledDay & Pick<ShownDay, 'athlete'> & { today: string; hasLogged: boolean };

// Takes no logs, so that only the day's first one renders it.
const Notice = memo(function ({ athlete, today, hasLogged, ...day }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wakeSheet = useSheet();
  const reminderPrompt = useReminderPrompt(athlete, hasLogged);
  const { wakeTime } = day.plan;
  const first = spansOf(day.workouts)[0]?.workout;

  function changeWake() {
    // A weekly practice is settled once, in the routine, rather than date by date.
    const weekly = first?.seriesId && !day.wakeTime && day.date <= comingWeek(today).to;
    if (weekly) navigation.navigate('Routine', { athleteId: athlete.userId });
    else wakeSheet.open();
  }

  const earlyStart = first && first.startTime < wakeTime && day.date >= today && (
    <Banner
      icon={AlarmClock}
      title={t('today.earlyStart.title', { type: first.type })}
      message={t('today.earlyStart.message', {
        start: formatTime(first.startTime),
        wake: formatTime(wakeTime),
      })}
      action={{ label: t('today.earlyStart.action'), onPress: changeWake }}
    />
  );

  return (
    <>
      {athlete.status === 'active' && (earlyStart || reminderPrompt)}
      <WakeTimeSheet athlete={athlete} day={day} {...wakeSheet.props} />
    </>
  );
});

/** Only the most pressing of the day's questions, and none while the account is locked. */
export function DayNotice({ athlete, day, now }: ShownDay) {
  const { date, wakeTime, workouts, plan, foodLogs, drinkLogs } = day;
  return (
    <Notice
      {...{ athlete, date, wakeTime, workouts, plan }}
      today={now.date}
      hasLogged={foodLogs.length + drinkLogs.length > 0}
    />
  );
}
