import { shiftDate } from '@topoff/core/dates';
import type { Occurrence } from '@topoff/core/schemas/workout';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDate, formatWeekday, WEEKDAYS } from '../../i18n/formatDates';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { CalendarCell } from './CalendarCell';
import { monthOf, weeksOf } from './months';

interface Props {
  /** The chosen day, whose month is shown. */
  date: string;
  today: string;
  workouts: readonly Pick<Occurrence, 'date' | 'game'>[];
  onChange(date: string): void;
}

export function MonthCalendar({ date, today, workouts, onChange }: Props) {
  const { t } = useTranslation();
  const month = monthOf(date);
  const thisMonth = monthOf(today);

  function turnTo(dayInMonth: string) {
    const { from } = monthOf(dayInMonth);
    onChange(from === thisMonth.from ? today : from);
  }

  function cellOf(day: string) {
    if (day < month.from || day > month.to) return <Stack key={day} grow />;
    const own = workouts.filter(workout => workout.date === day);
    return (
      <CalendarCell
        key={day}
        date={day}
        today={today}
        chosen={day === date}
        workoutCount={own.length}
        game={own.some(workout => workout.game)}
        onChoose={onChange}
      />
    );
  }

  return (
    <Stack gap="xs">
      <Row gap="none" wrap>
        <Text variant="heading" role="heading" aria-live="polite">
          {formatDate(date, 'month')}
        </Text>
        <Row gap="none" style={styles.controls}>
          {month.from !== thisMonth.from && (
            <Button
              small
              variant="quiet"
              label={t('common.today')}
              aria-label={t('schedule.calendar.back')}
              onPress={() => onChange(today)}
            />
          )}
          <IconButton
            icon={ChevronLeft}
            label={t('schedule.calendar.previous')}
            onPress={() => turnTo(shiftDate(month.from, -1))}
          />
          <IconButton
            icon={ChevronRight}
            label={t('schedule.calendar.next')}
            onPress={() => turnTo(shiftDate(month.to, 1))}
          />
        </Row>
      </Row>
      <Stack role="radiogroup" aria-label={formatDate(date, 'month')} style={styles.grid}>
        <Row aria-hidden gap="none">
          {WEEKDAYS.map(weekday => (
            <Text key={weekday} capped grow variant="small" color="secondary" align="center">
              {formatWeekday(weekday, 'short')}
            </Text>
          ))}
        </Row>
        {weeksOf(month).map(week => (
          <Row key={week[0]} gap="none">
            {week.map(cellOf)}
          </Row>
        ))}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  controls: { marginLeft: 'auto' },
  // Reaches into the gutter, so that seven thumb-sized cells fit the narrowest phone.
  grid: { gap: 2, marginHorizontal: -10 },
});
