import type { Routine } from '@topoff/core/schemas/profile';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { useTranslation } from 'react-i18next';
import { formatTime, formatWeekdays } from '../../i18n/formatDates';
import { Banner } from '../Banner';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { slotName } from '../today/slots';

interface Props {
  needs: Routine;
  onAccept(): void;
}

export function EarlyTrainingBanner({ needs: { wakeTimes, pins }, onAccept }: Props) {
  const { t } = useTranslation();
  const lineOf = (what: string, time: string, weekdays: number[]) =>
    t('routine.early.line', { what, time: formatTime(time), days: formatWeekdays(weekdays) });
  const daysAt = (time: string) =>
    wakeTimes.filter(wake => wake.time === time).map(wake => wake.weekday);
  const times = [...new Set(wakeTimes.map(wake => wake.time))];
  const lines = [
    ...times.map(time => lineOf(t('routine.early.wake'), time, daysAt(time))),
    ...pins.map(pin => lineOf(slotName(pin), pin.time, pin.weekdays)),
  ];
  if (lines.length === 0) return null;
  return (
    <Banner
      icon={AlarmClock}
      title={t('routine.early.title')}
      message={t('routine.early.message')}
      action={{ label: t('routine.early.accept'), onPress: onAccept }}
    >
      <Stack gap="xs">
        {lines.map(line => (
          <Text key={line} variant="captionStrong">
            {line}
          </Text>
        ))}
      </Stack>
    </Banner>
  );
}
